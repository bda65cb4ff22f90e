import { type Localized, mapLanguages } from '../language';
import type { Jurisdiction } from './jurisdiction';

/** Null means not known: the letter leaves a blank for the user to fill. */
export interface LetterFees {
  applicationFeeInr: number | null;
  firstAppealFeeInr: number | null;
  payee: Localized | null;
}

const UNNAMED_AUTHORITY: Localized = { en: 'the public authority', hi: 'संबंधित लोक प्राधिकरण' };

/** The text that follows "payable to". Without `authorityName`, it names the authority generically. */
export function formatPayee(
  jurisdiction: Jurisdiction | undefined,
  authorityName = '',
): Localized | null {
  const pattern = jurisdiction?.payee.value;
  if (!pattern) return null;
  return mapLanguages((language) =>
    pattern[language].replace(
      '{authority}',
      () => authorityName.trim() || UNNAMED_AUTHORITY[language],
    ),
  );
}

export function getLetterFees(
  jurisdiction: Jurisdiction | undefined,
  authorityName: string,
): LetterFees {
  return {
    applicationFeeInr: jurisdiction?.applicationFee.value ?? null,
    firstAppealFeeInr: jurisdiction?.firstAppealFee.value ?? null,
    payee: formatPayee(jurisdiction, authorityName),
  };
}
