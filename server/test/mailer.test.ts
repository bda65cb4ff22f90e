import { once } from 'node:events';

import { createTransport } from 'nodemailer';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createSmtpOptions } from '../src/mail/mailer';

/** A loopback SMTP server, with the self-signed certificate that smtp-server includes. */
async function startSmtpServer(serverOptions) {
  const logins = [];
  const server = new SMTPServer({
    ...serverOptions,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, { secure }, done) {
      logins.push({ username, password, secure });
      done(null, { user: username });
    },
  });
  // A client that refuses the certificate resets the connection.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));

  /** Uses the options of a remote host, with only the address replaced. */
  const sendMail = (scheme, clientOptions) =>
    createTransport({
      ...createSmtpOptions(`${scheme}://arzi:secret@mail.test`),
      host: '127.0.0.1',
      port: listener.address().port,
      ...clientOptions,
    }).sendMail({ from: 'mail@arzi.test', to: 'asha@example.org', text: 'Text' });
  return { logins, sendMail };
}

it.each([
  ['smtp://localhost:25', { requireTLS: false, secure: false }],
  ['smtp://[::1]:25', { requireTLS: false, host: '::1' }],
  ['smtp://127.0.0.1.mail.test', { requireTLS: true }],
  ['smtp://mail.test?requireTLS=false&ignoreTLS=true', { requireTLS: true, ignoreTLS: false }],
  ['smtp://mail.test:465', { secure: true }],
  ['smtps://a%40b:p%2Fw@mail.test', { secure: true, auth: { user: 'a@b', pass: 'p/w' } }],
])('derives the SMTP options of %s', (smtpUrl, expected) => {
  expect(createSmtpOptions(smtpUrl)).toMatchObject(expected);
});

describe.each([
  ['smtp', { secure: false }],
  ['smtps', { secure: true }],
])('%s:// to a remote host', (scheme, serverOptions) => {
  it('authenticates and sends over TLS', async () => {
    const { logins, sendMail } = await startSmtpServer(serverOptions);
    const { accepted } = await sendMail(scheme, { tls: { rejectUnauthorized: false } });
    expect(accepted).toEqual(['asha@example.org']);
    expect(logins).toEqual([{ username: 'arzi', password: 'secret', secure: true }]);
  });

  it('sends no credentials to a server with an untrusted certificate', async () => {
    const { logins, sendMail } = await startSmtpServer(serverOptions);
    await expect(sendMail(scheme)).rejects.toThrow(/certificate/);
    expect(logins).toEqual([]);
  });
});

it('sends no credentials to a remote host that lacks STARTTLS', async () => {
  const { logins, sendMail } = await startSmtpServer({ disabledCommands: ['STARTTLS'] });
  await expect(sendMail('smtp')).rejects.toMatchObject({ code: 'ETLS' });
  expect(logins).toEqual([]);
});
