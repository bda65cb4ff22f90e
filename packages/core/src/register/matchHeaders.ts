import { type ColumnTarget, REGISTER_FIELDS } from './fields';
import { createWordPattern, toComparisonKey } from './parseChoice';
import { REGISTER_WORDING } from './wording';

const MAX_HEADER_LENGTH = 120;

const DATE = 'date|dated|dt|on|when|तारीख|दिनांक|तिथि';
const NUMBER = 'no|number|num|id|संख्या|सं|क्रमांक|नंबर|नं';
const REPLY =
  'reply|replied|response|responded|answer|answered|disposal|disposed|supplied|furnished|provided|जवाब|उत्तर|निस्तारण|निपटान|निराकरण|देने';
const APPEAL = 'appeal|appealed|fa|faa|अपील';
const SECOND_APPEAL = '(?:second|2 nd|ii|iind) appeal|cic|sic|commission|द्वितीय|दूसरी अपील|आयोग';
const ORDER =
  'order|decision|decided|disposal|disposed|allowed|dismissed|rejected|reply|(?:appeal|fa|faa) response|आदेश|निर्णय|फैसला|फैसले|निस्तारण|निराकरण|खारिज|अपील (?:का|के) (?:उत्तर|जवाब)';
const REFUSAL = 'rejection|rejected|refusal|refused|denial|अस्वीकृति|अस्वीकृत|अस्वीकार|खारिज';
const TRANSFER = 'transfer|transferred|अंतरण|अंतरित|हस्तांतरण';
const FEE = 'fee|fees|charges|शुल्क';
const PAYMENT = 'paid|payment|deposit|deposited|भुगतान|जमा';
const RECEIPT = 'received|receipt|प्राप्ति|प्राप्त|मिलने';
const INFORMATION = 'information|info|documents|copies|सूचना';
const DISPATCH = 'sent|d[ie]spatched|भेजने|प्रेषण';
const ACKNOWLEDGEMENT = 'acknowledge?ment|ad card|पावती';
const UNIT = 'section|branch|division|dealing (?:hand|assistant)|deemed [cs]?pio';
const APPLICANT = 'applicant|applicants|requester|client|आवेदक|आवेदनकर्ता|प्रार्थी';
const REQUEST = 'application|request|rti|आवेदन|आरटीआई';

/**
 * A header matches a rule if it has a word of each group. The first matching rule decides, and of
 * two columns with one target the earlier rule wins. `^` and `$` anchor a word to the whole header.
 */
const KEYWORD_RULES: [ColumnTarget, ...string[]][] = [
  ['ignored', '^(?:s|sl|sr|serial) ?(?:n|no|number)?$|^no$|^क्रम? ?(?:सं|स|संख्या)?$|^क्रमांक$'],
  ['lifeOrLiberty', '^life (?:or |and )?liberty$|^जीवन (?:या|और|एवं) स्वतंत्रता$'],
  ['viaApio', '^(?:received |filed )?(?:through|via) (?:an )?apio$'],
  ['thirdParty', '^third party$|^(?:तीसरा|तृतीय) पक्ष$'],
  ['replyOn', `^अंतिम (?:${REPLY})(?: की)? (?:${DATE})$`],
  ['feeDemandedOn', '^date of (?:notice|demand|intimation)', FEE, 'to be'],
  // A planned date, read as an event, would end the deadline that it names.
  [
    'remarks',
    'due|deadline|last date|expected|days|reminder|follow ?up|नियत|अंतिम|देय|सीमा|स्मरण|अनुस्मारक',
  ],
  [
    'remarks',
    'target|tentative|probable|prescribed|stipulated|scheduled|proposed|extended|eligible|awaited|(?:to|can) be|by which|by date|on or before|निर्धारित|संभावित|प्रस्तावित|अपेक्षित(?! सूचना)',
    `${DATE}|by$`,
  ],
  // These steps share a word with an event, but neither stop nor restart a clock.
  [
    'remarks',
    `interim|third party|compliance|clarification|penalty|refund|(?:from|to)(?: the)?(?: concerned)? (?:${UNIT})|अंतरिम|(?:तीसरे|तृतीय) पक्ष|अनुपालन|स्पष्टीकरण|(?:शाखा|अनुभाग) (?:से|को)`,
    DATE,
  ],
  [
    'remarks',
    'draft (?:reply|appeal|application)|drafted|prepared|put up|approved|प्रारूप|तैयार|अनुमोदन',
    DATE,
  ],
  [
    'remarks',
    `(?:${ACKNOWLEDGEMENT}) (?:${RECEIPT}|${DISPATCH})|receipt of (?:${ACKNOWLEDGEMENT})`,
    DATE,
  ],
  ['remarks', `(?:${REQUEST}|${APPEAL}) (?:forwarded|returned|withdrawn|heard)`, DATE],
  [
    'remarks',
    TRANSFER,
    `part|partial|from(?! this| our)|(?:${RECEIPT}) (?:on|by)(?: way of)? transfer|आंशिक|से`,
    DATE,
  ],
  ['remarks', `${APPEAL}|${SECOND_APPEAL}`, 'notice|comments|written submissions?|नोटिस'],
  ['feeDemandedOn', FEE, `(?:notice|demand|intimation) (?:for|to) (?:pay|${PAYMENT})`, DATE],
  ['feePaidOn', 'further|additional|addl|copying|अतिरिक्त', FEE, PAYMENT, DATE],
  ['remarks', `(?:${REQUEST}|initial) (?:${FEE})`, `${PAYMENT}|${RECEIPT}|${DISPATCH}|remitted`],
  ['feePaidOn', FEE, PAYMENT, DATE],
  ['feeDemandedOn', FEE, 'notice|demand|demanded|intimation|intimated|माँग', DATE],
  [
    'feePaidOn',
    `(?:${FEE}) (?:received|sent|remitted|प्राप्ति|प्राप्त|भेजने)|receipt of (?:[^ ]+ )?(?:${FEE})`,
    DATE,
  ],
  ['feePaidOn', `^(?:date of )?(?:payment|paid|भुगतान)(?: की)?(?: (?:${DATE}))?$`, DATE],
  [
    'hearingOn',
    `^(?:next )?hearing(?: date| on)?$|^date of (?:next )?hearing$|^(?:अगली )?सुनवाई(?: की)?(?: (?:${DATE}))?$`,
  ],
  [
    'remarks',
    'hearing|fee|fees|ipo|postal|tracking|address|phone|mobile|email|birth|सुनवाई|शुल्क|पता|फोन|मोबाइल',
  ],
  ['secondOrderOn', SECOND_APPEAL, ORDER, DATE],
  [
    'complaintOn',
    '(?:cic|sic) complaint|complaint (?:to|in|with)(?: the)? (?:cic|sic|commission)',
    DATE,
  ],
  ['secondAppealOn', SECOND_APPEAL, `${DATE}|filed|^(?:second|2 nd) appeal sent$|appeal$|अपील$`],
  ['firstOrderOn', APPEAL, ORDER, DATE],
  [
    'firstAppealOn',
    APPEAL,
    `${DATE}|filed|^(?:first |1 st )?appeal sent$|^first appeal$|^प्रथम अपील$`,
  ],
  ['remarks', `${APPEAL}|appellate|अपीलीय`],
  ['remarks', 'complaint|शिकायत', DATE],
  ['clauses', REFUSAL, 'reason|reasons|ground|grounds|कारण|आधार'],
  // The row's decision tells a transfer from a reply.
  ['replyOn', `(?:${REPLY}) (?:or )?(?:${TRANSFER})|(?:${TRANSFER}) (?:or )?(?:${REPLY})`, DATE],
  ['transferredOn', TRANSFER, DATE],
  ['transferredTo', TRANSFER, 'to|को|किसे'],
  ['filedOn', `(?:${REQUEST}) देने`, DATE],
  ['replyOn', REPLY, DATE],
  ['refusedOn', REFUSAL, DATE],
  ['replyOn', '^replied$|^reply (?:received|sent)$'],
  [
    'replyOn',
    `^(?:date (?:of |on which )?|आवेदक को )?(?:${INFORMATION}) (?:${RECEIPT}|${DISPATCH}|given|उपलब्ध|प्रदान)(?: (?:to|the|applicant|होने|करने|कराने|की|का|${DATE}))*$`,
    DATE,
  ],
  [
    'replyOn',
    `^date of (?:receipt|sending|d[ie]spatch) of (?:${INFORMATION})(?: to(?: the)? applicant)?$`,
  ],
  // Outranks the receipt by an APIO, which is empty in most rows.
  ['receivedOn', RECEIPT, 'by(?: the)? [cs]?pio', DATE],
  ['receivedOn', `${RECEIPT}|delivered|delivery`, `${DATE}|^received$`],
  [
    'filedOn',
    'filed|filing|submitted|submission|applied|दाखिल|जमा|दायर',
    `${DATE}|^filed$|^submitted$`,
  ],
  ['filedOn', `${REQUEST}|sent|posted|posting|registration|भेजने`, DATE],
  ['filedOn', `^(?:${DATE})(?: [dmy]+)*$`],
  ['remarks', 'date|तारीख|दिनांक|तिथि'],
  ['referenceNumber', 'registration|regn|reg|reference|ref|पंजीकरण|पंजीयन|संदर्भ|रजिस्ट्रेशन'],
  ['referenceNumber', `${REQUEST}|diary|file|case|receipt|acknowledgement|डायरी|फाइल`, NUMBER],
  ['clauses', 'section|sections|clause|clauses|exemption|exemptions|धारा'],
  ['status', 'status|स्थिति'],
  [
    'outcome',
    'outcome|result|decision|action taken|(?:mode|nature|manner) of disposal|कार्यवाही|कार्रवाई|परिणाम|नतीजा|निर्णय',
  ],
  ['remarks', 'remark|remarks|note|notes|comment|comments|टिप्पणी|टिप्पणियाँ|अभ्युक्ति|कैफियत'],
  ['applicantName', APPLICANT],
  ['authorityName', 'authority|प्राधिकरण|प्राधिकारी'],
  [
    'authorityName',
    'department|dept|office|ministry|organisation|organization|विभाग|कार्यालय|मंत्रालय',
  ],
  ['title', 'subject|title|topic|विषय|शीर्षक'],
  ['title', `matter|description|particulars|details|sought|विवरण|माँगी|वांछित|^(?:${REQUEST}|case)$`],
  ['applicantName', '^name$|^नाम$'],
  ['level', 'level|jurisdiction|central state|स्तर'],
];

const EXPORT_RULES = Object.values(REGISTER_WORDING).flatMap(({ header }) =>
  REGISTER_FIELDS.map((field): [ColumnTarget, string] => [
    field === 'nextDeadline' ? 'ignored' : field,
    `^${toComparisonKey(header[field])}$`,
  ]),
);

/** Official registers have one column for both, which the rule for addresses would take. */
const NAME_AND_ADDRESS_RULES: typeof KEYWORD_RULES = [
  ['applicantName', APPLICANT, 'name|नाम', 'address|पता'],
  ['authorityName', 'public authority|office|प्राधिकरण|कार्यालय', 'name|नाम', 'address|पता'],
];

const RULES = [...EXPORT_RULES, ...NAME_AND_ADDRESS_RULES, ...KEYWORD_RULES].map(
  ([target, ...groups]) => ({
    target,
    patterns: groups.map(createWordPattern),
  }),
);

function findRuleIndex(header: string): number {
  if (!header || header.length > MAX_HEADER_LENGTH) return -1;
  const keys = [header, header.replace(/([a-z])([A-Z])/g, '$1 $2')].map(toComparisonKey);
  return RULES.findIndex(({ patterns }) =>
    keys.some((key) => patterns.every((pattern) => pattern.test(key))),
  );
}

/** The target of each header: undefined if it is unknown or another header fits its target better. */
export function matchHeaders(headers: readonly string[]): (ColumnTarget | undefined)[] {
  const targets: (ColumnTarget | undefined)[] = headers.map(() => undefined);
  const matches = headers
    .map((header, columnIndex) => ({ columnIndex, ruleIndex: findRuleIndex(header) }))
    .sort(
      (left, right) => left.ruleIndex - right.ruleIndex || left.columnIndex - right.columnIndex,
    );
  for (const { columnIndex, ruleIndex } of matches) {
    const target = RULES[ruleIndex]?.target;
    if (target && (isRepeatableTarget(target) || !targets.includes(target))) {
      targets[columnIndex] = target;
    }
  }
  // Without a fee notice, a payment is that of the application fee, which does not pause the clock.
  const hasFeeNotice = targets.includes('feeDemandedOn');
  return targets.map((target) => (target === 'feePaidOn' && !hasFeeNotice ? 'remarks' : target));
}

export function isRepeatableTarget(target: ColumnTarget): boolean {
  return target === 'remarks' || target === 'ignored';
}
