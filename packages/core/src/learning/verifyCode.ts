import { normalizeTypedCode, normalizeTypedText } from '../api/typedText';

/** Crockford's Base32 omits I, L, O and U, which are misread as other symbols. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Symbols in a code. Each carries 5 random bits. */
export const VERIFY_CODE_LENGTH = 12;

const SYMBOLS_PATTERN = new RegExp(`^[${ALPHABET}]{${VERIFY_CODE_LENGTH}}$`);
const VERIFY_URL_PATTERN = new RegExp(`/certificates/(\\w{${VERIFY_CODE_LENGTH}})`, 'i');
const GROUPED_CODE_PATTERN = /\b\w{4}(?:\p{Pd}\s?\w{4}){2}\b/u;

function groupSymbols(symbols: string): string {
  return symbols.replace(/.{4}(?=.)/g, '$&-');
}

/** Builds a code such as `7K2M-9QXD-41TB` from `VERIFY_CODE_LENGTH` random bytes. */
export function createVerifyCode(randomBytes: Uint8Array): string {
  return groupSymbols(Array.from(randomBytes, (byte) => ALPHABET[byte % ALPHABET.length]).join(''));
}

/** The canonical form of a code typed in any letter case and grouping, or null if it is not one. */
export function parseVerifyCode(input: string): string | null {
  const symbols = normalizeTypedCode(input)
    .toUpperCase()
    .replace(/\p{P}/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return SYMBOLS_PATTERN.test(symbols) ? groupSymbols(symbols) : null;
}

/** As `parseVerifyCode`, but `input` may also be text that contains a `verifyUrl` or a grouped code. */
export function extractVerifyCode(input: string): string | null {
  const urlCode = VERIFY_URL_PATTERN.exec(normalizeTypedCode(input))?.[1];
  const groupedCode = GROUPED_CODE_PATTERN.exec(normalizeTypedText(input))?.[0];
  return parseVerifyCode(urlCode ?? groupedCode ?? input);
}
