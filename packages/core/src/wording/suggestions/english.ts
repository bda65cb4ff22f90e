import { REMEDY_NOUN_OR_VERB, REMEDY_PARTICIPLE, REMEDY_VERB } from '../faults/remedies';
import { matchAny } from '../matching/pattern';
import { containsPattern, type Rewriters } from './rewriter';

const COURTESY =
  /^(?:(?:sir|madam|so|please|kindly|pls|plz|arrange to|i request you to|you are requested to),? ){1,4}/i;
const ASKING =
  /^(?:(?:explain|tell|state|inform|clarify|confirm|justify|let me know|i (?:want|would like|wish) to know|may i know)(?: me| us)?(?: as to)?,? )/i;
const URGENCY =
  /,? ?\b(?:immediately|urgently|forthwith|asap|at once|right (?:now|away)|at the earliest|as soon as possible|without (?:any )?(?:further )?delay|within \w+ (?:days|hours|weeks?))\b/gi;

const AUXILIARY = /^(?:is|are|was|were|am|has|have|had|did|does|do)$/i;
/** A word that can only begin the predicate of an inverted question. */
const PREDICATE_START = /^(?:not|been|being|still|never)$/i;
const PARTICIPLE =
  /^(?!dated$)(?:\w{2,}[^e]ed|paid|given|taken|made|sent|kept|cut|built|withheld|withdrawn|done|pending|frozen)$/i;
const SECOND_CLAUSE =
  /,(?!\d)|\b(?:who|whom|what|how|why|whether|otherwise|else|but|please|kindly|should|must|will|be)\b|\band (?:when|where|give|provide|tell|send|show|state)\b/i;
const REMEDY = matchAny(REMEDY_VERB, REMEDY_NOUN_OR_VERB).atClauseStart();

function lowercaseLeadingWord(phrase: string): string {
  return phrase.replace(/^(?:The|A|An|My|Our|All|This|That|These|Those|Strict|Action)\b/, (word) =>
    word.toLowerCase(),
  );
}

/** Turns "has my claim not been settled" into "my claim has not been settled". */
function restoreStatementOrder(clause: string): string | null {
  const [first = '', ...words] = clause.split(' ');
  if (!AUXILIARY.test(first)) {
    const isStatement =
      /^(?:the|my|our|no|i|we|you|your|this)$/i.test(first) &&
      words.some((word) => AUXILIARY.test(word));
    return isStatement || /^(?:the|you|your) \D+ed (?:my|the|our) /i.test(clause) ? clause : null;
  }
  const index = words.findIndex((word) => PREDICATE_START.test(word) || PARTICIPLE.test(word));
  const subject = words.slice(0, index);
  const predicate = words.slice(index);
  if (
    index < 1 ||
    subject.some((word) => AUXILIARY.test(word) || /^(?:which|when|so|there|though)$/i.test(word))
  )
    return null;
  if (!PREDICATE_START.test(predicate[0] ?? '')) {
    // A participle may instead modify the subject: "the application submitted in May rejected".
    const isAmbiguous = predicate
      .slice(1)
      .some((word) => PARTICIPLE.test(word) || PREDICATE_START.test(word));
    if (isAmbiguous || /^d/i.test(first) || /^(?:the|my|our|an?)$/i.test(subject[index - 1] ?? ''))
      return null;
  }
  return [...subject, first.toLowerCase(), ...predicate].join(' ');
}

function rewriteOpinion(sentence: string): string | null {
  const request = sentence.replace(COURTESY, '').replace(ASKING, '');
  if (SECOND_CLAUSE.test(request.replace(/^\w+/, ''))) return null;
  const clause = /^why (.+)/i.exec(request)?.[1];
  const statement = clause && restoreStatementOrder(clause);
  if (statement)
    return `Provide copies of the file notings that record the reasons why ${statement}.`;
  const event =
    /^(?:what (?:is|are|was|were) |(?:give|provide|furnish) (?:me )?)?(?:the )?(?:reasons?|justification|rationale|logic) (?:for|behind) (.+)/i.exec(
      request,
    )?.[1];
  if (event) return `Provide copies of the file notings that record the reasons for ${event}.`;
  const term = /^(?:what is )?(?:the meaning of|meant by) (.+)/i.exec(request)?.[1];
  return term ? `Provide a copy of any order or circular that defines ${term}.` : null;
}

function rewriteHypothetical(sentence: string): string | null {
  const condition =
    /^(?:if|suppose|supposing|assuming|in case)(?: that| if)? (?!of )([^,]+?)(?:,? then|,) (?:what|who|how|will|would|can|shall|whether)\b/i.exec(
      sentence,
    )?.[1] ?? /^what (?:will |would )?happens? if ([^,]+)$/i.exec(sentence)?.[1];
  if (!condition || /\b(?:had|were)\b/i.test(condition)) return null;
  return `Provide a copy of the rules or orders that apply if ${condition}.`;
}

function rewriteDemand(sentence: string): string | null {
  const demand = sentence.replace(URGENCY, '').trim().replace(COURTESY, '');
  const [, subject = '', participle = '', rest = ''] =
    /^(.+?) (?:should|must|may|shall) (?:kindly |please )?be (\w+)(.*)$/i.exec(demand) ?? [];
  const isPassive = containsPattern(participle, REMEDY_PARTICIPLE);
  if (!isPassive && !containsPattern(demand, REMEDY)) return null;
  const action = isPassive
    ? `have ${lowercaseLeadingWord(subject)} ${participle}${rest}`
    : demand.replace(/^\w+/, (verb) => verb.toLowerCase());
  if (SECOND_CLAUSE.test(action) || /\b(?:I|we|is|are|has|that)\b/i.test(action)) return null;
  const target = /^take [\w ]*?action (against .+|on .+)/.exec(action)?.[1];
  if (!target && /\baction\b/i.test(action)) return null;
  return `Provide copies of the records of any action taken ${target ?? `to ${action}`}.`;
}

function rewriteCompilation(sentence: string): string | null {
  const request = sentence
    .replace(COURTESY, '')
    .replace(
      /,? and (?:then )?(?:give|show|tell|provide|prepare|rank|send|state|find|calculate|point|identify|list|compare|indicate|mention|highlight|say|work out|make|inform|furnish|supply|explain|suggest|report|draw|arrange|sort|share|let|compute|determine|present)\b.*/i,
      '',
    );
  const subject =
    /^(?:prepare|make|create|compile|draw up) (?:[\w-]+ ){0,4}?(?:table|chart|statement|summary|list|report|graph|analysis|sheet|spreadsheet) (?:of|on|showing) (.+)/i.exec(
      request,
    )?.[1] ??
    /^(?:analy[sz]e|study|compare|tabulate|summari[sz]e|collate|go through) (.+)/i.exec(
      request,
    )?.[1];
  if (
    !subject ||
    SECOND_CLAUSE.test(subject) ||
    /\b(?:with|into|for me|in (?:a|one|two))\b/i.test(subject)
  )
    return null;
  return `Provide copies of the existing records of ${subject}, in the form in which they are held.`;
}

export const ENGLISH_REWRITERS: Rewriters = {
  seeksOpinion: rewriteOpinion,
  hypothetical: rewriteHypothetical,
  demandsAction: rewriteDemand,
  requiresCompilation: rewriteCompilation,
};
