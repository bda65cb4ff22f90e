import { randomInt } from 'node:crypto';

import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

import { SIGN_IN_CODE_LENGTH, signInCodeSchema, type VerifyRequest } from '@arzi/core/api/auth';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { getRequestLanguage } from '../http/language';
import { consumeLimit, type RateLimit, runWithinLimit } from '../limits/rateLimit';
import { HOUR_MS } from '../time';
import { type CodePurpose, createCodeMail } from './codeMail';
import { consumeCode, findLockoutEnd, saveCode } from './codeRepository';
import { hashWithSecret } from './hashing';

const ADDRESS_LIMIT: RateLimit = { name: 'codes per address', maxCount: 5, windowMs: HOUR_MS };

/** An IPv6 client counts by its /64 prefix, within which it can choose any address. */
async function consumeIpLimit(dependencies: Dependencies, request: FastifyRequest): Promise<void> {
  const maxCount = dependencies.config.SIGN_IN_IP_HOURLY_LIMIT;
  const limit = { name: 'sign-in requests per IP address', maxCount, windowMs: HOUR_MS };
  await consumeLimit(dependencies, limit, normalizeIP(request.ip));
}

async function assertNoLockout(dependencies: Dependencies, emailHash: string): Promise<void> {
  const now = dependencies.getCurrentTime();
  const lockoutEnd = await findLockoutEnd(dependencies.database, emailHash, now);
  if (!lockoutEnd) return;
  throw new ApiError('tooManyWrongCodes', 'Too many wrong codes for this address', {
    retryAfterMs: lockoutEnd.getTime() - now.getTime(),
  });
}

/** Never reads `users`, so neither the response nor its timing reveals an account. */
export async function sendEmailCode(
  dependencies: Dependencies,
  request: FastifyRequest,
  email: string,
  purpose: CodePurpose,
): Promise<void> {
  const { config, database, mailer, getCurrentTime } = dependencies;
  const emailHash = hashWithSecret(config.AUTH_SECRET, email);
  await consumeIpLimit(dependencies, request);
  await assertNoLockout(dependencies, emailHash);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const codeHash = hashWithSecret(config.AUTH_SECRET, purpose, email, code);
  await runWithinLimit(dependencies, ADDRESS_LIMIT, email, async () => {
    await saveCode(database, { emailHash, codeHash }, getCurrentTime());
    await mailer.sendMail(createCodeMail(email, code, purpose, getRequestLanguage(request)));
  });
}

/** Resolves only for the address's current code, sent for `purpose`, and only once. */
export async function verifyEmailCode(
  dependencies: Dependencies,
  request: FastifyRequest,
  { email, code: unparsedCode }: VerifyRequest,
  purpose: CodePurpose,
): Promise<void> {
  const { config, database, getCurrentTime } = dependencies;
  const code = signInCodeSchema.safeParse(unparsedCode).data;
  if (!code) throw new ApiError('invalidCode', `code must have ${SIGN_IN_CODE_LENGTH} digits`);
  await consumeIpLimit(dependencies, request);

  const emailHash = hashWithSecret(config.AUTH_SECRET, email);
  const codeHash = hashWithSecret(config.AUTH_SECRET, purpose, email, code);
  await assertNoLockout(dependencies, emailHash);
  if (!(await consumeCode(database, { emailHash, codeHash }, getCurrentTime()))) {
    throw new ApiError('invalidCode', 'Wrong or expired code');
  }
}
