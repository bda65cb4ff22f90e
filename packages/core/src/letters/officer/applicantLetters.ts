import { getQuestions } from '../../cases/caseFacts';
import { formatQuestionNumbers } from '../../cases/formatQuestionNumbers';
import { filterEvents, findFirstEvent } from '../../cases/timeline';
import { formatDate } from '../../dates/formatDate';
import {
  createNumberedSection,
  createParagraph,
  createSection,
  fillBlank,
  joinSentences,
  toLines,
} from '../blocks';
import { formatRupees } from '../formatRupees';
import { BLANK, type LetterBlock, type Optional } from '../letter';
import { calculateFurtherFee, findFeeWaiver, findStatedWaiver } from './furtherFee';
import { describeExemptions, type LetterBody, type OfficerLetterInput } from './letterFrame';
import { type DecisionItem, listDecisions, listHeldQuestions } from './officerForm';

type Blocks = Optional<LetterBlock>[];

/** Addresses `blocks` to the applicant, and accounts for the questions that were transferred. */
function createBody({ record, wording, language }: OfficerLetterInput, blocks: Blocks): LetterBody {
  const transfers = filterEvents(record, 'transferred').map(({ questionIds, date, officeName }) => {
    const numbers = formatQuestionNumbers(
      getQuestions(record).filter(({ id }) => questionIds?.includes(id)),
    );
    return (
      numbers &&
      wording.transferredEarlier(numbers, fillBlank(officeName), formatDate(date, language))
    );
  });
  return {
    addressee: [fillBlank(record.draft.applicantName), fillBlank(record.draft.address)],
    blocks: [createParagraph(...transfers), ...blocks],
  };
}

function describeDecision(
  { access, clauses, text }: DecisionItem,
  { wording }: OfficerLetterInput,
): string[] {
  if (access === 'supplied') return [`${wording.answerLabel} ${fillBlank(text)}`];
  return [
    wording.access[access](describeExemptions(clauses, wording)),
    `${wording.reasonsLabel} ${fillBlank(text)}`,
  ];
}

function createDecisionBlocks(
  input: OfficerLetterInput,
  decisions: DecisionItem[],
  heading: string,
): Blocks {
  const [first] = decisions;
  if (first && !first.question)
    return [{ type: 'heading', text: heading }, createParagraph(...describeDecision(first, input))];
  return createNumberedSection(
    heading,
    decisions.flatMap((decision) => {
      const { question } = decision;
      return question
        ? {
            ...question,
            text: toLines(question.text, ...describeDecision(decision, input)).join('\n'),
          }
        : [];
    }),
  );
}

function describeRepresentation({ record, wording }: OfficerLetterInput): Optional<string> {
  return findFirstEvent(record, 'representationReceived') && wording.representationConsidered;
}

function createFeeCalculation({
  form,
  wording: { fee: wording },
  fees,
  language,
}: OfficerLetterInput): Blocks {
  const { pageCount, feePerPage, copyCharges, otherCharges, total } = calculateFurtherFee(form);
  const payee = fees.payee?.[language];
  return [
    ...createSection(wording.heading, [
      copyCharges > 0 &&
        wording.copies(pageCount, formatRupees(feePerPage), formatRupees(copyCharges)),
      otherCharges > 0 &&
        `${fillBlank(form.otherChargesCalculation)} = ${formatRupees(otherCharges)}`,
    ]),
    createParagraph(
      wording.total(total > 0 ? formatRupees(total) : `₹${BLANK}`),
      form.paymentInstructions.trim() || (payee && wording.payee(payee)),
    ),
  ];
}

export function buildReplyBody(input: OfficerLetterInput): LetterBody {
  const { record, now, wording } = input;
  const waiver = findStatedWaiver(record, now);
  return createBody(input, [
    createParagraph(
      joinSentences(
        wording.reply,
        describeRepresentation(input),
        waiver && wording.fee.waivers[waiver],
      ),
    ),
    ...createDecisionBlocks(input, listDecisions(record, 'reply'), wording.informationHeading),
  ]);
}

export function buildRefusalBody(input: OfficerLetterInput): LetterBody {
  const { record, wording } = input;
  return createBody(input, [
    createParagraph(joinSentences(wording.refusal, describeRepresentation(input))),
    ...createNumberedSection(wording.questionsHeading, listHeldQuestions(record)),
    ...createDecisionBlocks(input, listDecisions(record, 'refusal'), wording.decisionHeading),
  ]);
}

export function buildPartialSupplyBody(input: OfficerLetterInput): LetterBody {
  const { record, now, form, wording } = input;
  const waiver = findStatedWaiver(record, now);
  const isFeeDue = !findFeeWaiver(record, now) && calculateFurtherFee(form).total !== 0;
  return createBody(input, [
    createParagraph(joinSentences(wording.partialSupply, describeRepresentation(input))),
    ...createDecisionBlocks(input, listDecisions(record, 'partialSupply'), wording.decisionHeading),
    createParagraph(
      wording.decidedBy(
        fillBlank(form.office.officerName),
        fillBlank(form.office.officerDesignation),
      ),
    ),
    ...(isFeeDue
      ? createFeeCalculation(input)
      : [createParagraph(waiver ? wording.fee.waivers[waiver] : wording.fee.none)]),
  ]);
}

export function buildFeeNoticeBody(input: OfficerLetterInput): LetterBody {
  const { fee } = input.wording;
  return createBody(input, [
    createParagraph(fee.introduction),
    ...createFeeCalculation(input),
    createParagraph(fee.excludedPeriod),
  ]);
}
