import { createTransport, type SMTPTransportOptions } from 'nodemailer';

import { ApiError } from '../http/apiError';

const SMTP_TIMEOUT_MS = 10_000;
const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|::1)$/i;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects with a 503 `ApiError` unless the mail server accepts the message. */
  sendMail: (mail: Mail) => Promise<void>;
}

/** Ignores the query of `smtpUrl`, through which nodemailer would let TLS be turned off. */
export function createSmtpOptions(smtpUrl: string): SMTPTransportOptions {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const host = hostname.replace(/^\[|\]$/g, '');
  const isLoopback = LOOPBACK_HOST_PATTERN.test(host);
  return {
    host,
    port: port ? Number(port) : undefined,
    secure: protocol === 'smtps:' || port === '465',
    requireTLS: !isLoopback,
    // A local relay's certificate is not issued for a loopback name.
    ignoreTLS: isLoopback,
    auth: username
      ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
      : undefined,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
}

export function createMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(createSmtpOptions(smtpUrl), { from });
  return {
    async sendMail(mail) {
      await transport.sendMail(mail).catch((cause: unknown) => {
        throw new ApiError('unavailable', 'Mail server unavailable', { cause });
      });
    },
  };
}
