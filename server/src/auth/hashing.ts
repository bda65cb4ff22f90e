import { createHash, createHmac } from 'node:crypto';

/** For values few enough to enumerate, such as codes and addresses. */
export function hashWithSecret(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}

/** A token has 256 random bits and needs no key, so sessions survive a change of `AUTH_SECRET`. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
