import type { Language, Localized } from '../language';
import { APPEAL_WORDING, type Appeal } from './appealParts';
import { joinSentences } from './blocks';
import { checkCaseFeeDemand } from './feeCheck';
import { formatRupees } from './formatRupees';
import { GROUND_RULES } from './groundRules';
import type { Optional } from './letter';
import { PRECEDENTS, type PrecedentId } from './precedents';
import { isRefusal, type GroundOption } from './selectGrounds';
import { groundsEn, type GroundsWording } from './wording/grounds.en';
import { groundsHi } from './wording/grounds.hi';

const WORDING: Localized<GroundsWording> = { en: groundsEn, hi: groundsHi };

/** The name and citation stay in English, the language in which a reader looks them up. */
export function formatCitation(precedentId: PrecedentId, language: Language): string {
  const { caseName, citation, court } = PRECEDENTS[precedentId];
  return `${caseName}, ${citation} (${WORDING[language].courts[court]})`;
}

function argueGround({ ground, questionNumbers }: GroundOption, language: Language): string {
  const wording = WORDING[language];
  const { precedentId } = GROUND_RULES[ground];
  return joinSentences(
    questionNumbers.length > 0 && wording.questionLabel(questionNumbers),
    wording.grounds[ground],
    precedentId && wording.cite(formatCitation(precedentId, language)),
  );
}

/** Why no fee is payable and, if `isFeeDisputed`, why the amount demanded is wrong. */
export function listFeeArguments(
  appeal: Omit<Appeal, 'form' | 'grounds'>,
  language: Language,
  isFeeDisputed: boolean,
): Optional<string>[] {
  const { record, feeDemand, isFree, isFeeDemandLate } = appeal;
  const wording = WORDING[language];
  const { bplFee, lateFee, freeInformation } = APPEAL_WORDING[language];
  const faults = feeDemand ? checkCaseFeeDemand(record, feeDemand, appeal.jurisdiction).faults : [];
  const lateness = faults.find((fault) => fault.kind === 'late');
  const excess = faults.find((fault) => fault.kind === 'excessive');
  const details = joinSentences(
    excess &&
      wording.feeCalculation({
        pageCount: excess.pageCount,
        feePerPage: formatRupees(excess.feePerPage),
        otherCharges: feeDemand?.otherChargesInr ? formatRupees(feeDemand.otherChargesInr) : '',
        allowedAmount: formatRupees(excess.allowedAmount),
        excessAmount: formatRupees(excess.excessAmount),
      }),
    feeDemand?.hasUnlistedCharges && wording.unlistedCharges,
  );
  // When no fee is payable, its amount is argued only in the alternative.
  const isAmountDisputed = isFeeDisputed && (!isFree || details !== '');
  return [
    record.draft.bpl && bplFee,
    (appeal.isTimeLimitMissed || isFeeDemandLate) &&
      joinSentences(
        isFeeDemandLate && lateFee,
        lateness && wording.feeDelay(lateness.daysLate),
        freeInformation,
      ),
    isAmountDisputed &&
      joinSentences(isFree && wording.alternativeLabel, wording.grounds.fee, details),
  ];
}

/** The numbered grounds against the Public Information Officer's handling of the request. */
export function listArguments(appeal: Appeal): Optional<string>[] {
  const { record, grounds, form } = appeal;
  // Under Thalappalam, the applicant must prove that government owns, controls or finances a body.
  const isBurdenOnOfficer = grounds.some(
    ({ ground }) => isRefusal(ground) && ground !== 'notPublicAuthority',
  );
  return [
    ...grounds
      .filter(({ ground }) => ground !== 'fee')
      .map((option) => argueGround(option, form.language)),
    isBurdenOnOfficer && WORDING[form.language].burdenOfProof,
    ...listFeeArguments(
      appeal,
      form.language,
      grounds.some(({ ground }) => ground === 'fee'),
    ),
    record.lifeOrLiberty && APPEAL_WORDING[form.language].lifeOrLiberty,
    form.additionalGrounds,
  ];
}
