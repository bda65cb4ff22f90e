import { countWords } from '../../jurisdictions/wordLimit';
import { DO_REQUEST, GIVE_REQUEST, HINDI_QUESTION_WORD, PASSIVE_REQUEST } from '../faults/grammar';
import { matchAny } from '../matching/pattern';
import { containsPattern, type Rewriters } from './rewriter';

/** The sentence forms and replacement wording of Hindi in one script. */
interface HindiForms {
  opening: RegExp;
  closing: RegExp;
  urgency: RegExp;
  why: RegExp;
  finiteVerbEnding: RegExp;
  /** Captures the condition, up to and including तो, unless it is counterfactual. */
  condition: RegExp;
  /** Captures the object and verb stem of a sentence-final request. */
  demand: RegExp;
  /** The irregular passive of करना, and its regular replacement. */
  passiveDo: [RegExp, string];
  /** Captures the noun phrase that is to be analysed. */
  analysis: RegExp;
  reasonsRequest: string;
  rulesRequest: string;
  /** Starts with the oblique infinitive ending, which joins the verb stem. */
  actionRequest: string;
  recordsRequest: string;
}

const DEVANAGARI_FORMS: HindiForms = {
  opening:
    /^(?:(?:अतः|महोदय|श्रीमान|सर|जी|कृपया|कृपा करके|आपसे|से),? ){0,4}(?:(?:मुझे )?(?:यह )?(?:बता\S+(?: जा\S+)?|स्पष्ट करें|प्रार्थना है|निवेदन है|अनुरोध है) (?:कि|की) )?/,
  closing: /,? (?:कृपया )?(?:इसका )?(?:कारण |जवाब )?(?:बता(?:एं|एँ|यें|इए|इये|ओ)|बताया जा\S+|स्पष्ट करें|दें)$/,
  urgency: /(?:जल्द से जल्द|जल्दी से|तुरंत|तुरन्त|तत्काल|अतिशीघ्र|यथाशीघ्र|शीघ्र|अविलंब|फौरन|जल्दी|जल्द) /g,
  why: /(?:आखिर )?(?:क्यों|क्यो|क्यूं|क्यूँ|किस ?लिए|किस कारण से|किस कारण|किस आधार पर) /,
  finiteVerbEnding:
    / (?:गया|गई|गयी|गए|गये|है|हैं|था|थी|थे|हुआ|हुई|हुए|मिला|मिली|मिले|आया|आई|बना|बनी|किया|दिया|दी)$/,
  condition: /^((?:यदि|अगर) .+? तो)(?<!त[ाीे] तो) /,
  demand:
    /^(.+? (?!सेवा|दावा)(?:\S{2,}वा|करा|हटा|लगा|दिला|बना|बढ़ा|लौटा|चला|कर))(?:एं|एँ|यें|इए|इये|ओ|ें|ो|ने (?:की कृपा|का कष्ट) करें?|(?:या|ई|यी|ए|ये| दिया| दी) (?:जाए|जाये|जाएं|जावे|जाय)| (?:दें|दो|दीजिए|दीजिये))$/,
  passiveDo: [/ (?:(?:किया|की|किए|किये|कर दिया|कर दी) (?:जाए|जाये|जाएं|जावे|जाय)|कीजिए|कीजिये)$/, ' करें'],
  analysis:
    /^(.+) (?:का|की) (?:एक )?(?:तुलनात्मक )?(?:तुलना|विश्लेषण|अध्ययन|औसत|तालिका|सारणी|चार्ट|ग्राफ|सारांश|गणना) /,
  reasonsRequest: '। इसके दर्ज कारणों वाली फ़ाइल नोटिंग की प्रति दें।',
  rulesRequest: ' ऐसी स्थिति में लागू होने वाले नियमों या आदेशों की प्रति दें।',
  actionRequest: 'ने के संबंध में हुई कार्रवाई के रिकॉर्ड की प्रति दें।',
  recordsRequest: ' से संबंधित उपलब्ध रिकॉर्ड की प्रति दें।',
};

const ROMAN_FORMS: HindiForms = {
  opening:
    /^(?:(?:sir|ji|mahoday|kripya|kripaya|please|plz|pls),? ){0,4}(?:(?:mujhe )?(?:ye |yah )?(?:bata\w+(?: ja\w+)?|nivedan hai) ki )?/i,
  closing:
    /,? (?:iska )?(?:karan |reason |jawab )?(?:bata(?:i?yen?|o)|bataya jaye|spasht karen?|do|de)$/i,
  urgency: /\b(?:jald se jald|jaldi se|turant|tatkal|jaldi?|fauran) /gi,
  why: /\b(?:aa?khir )?(?:ky[uo]o?n?|kis ?liye|kis karan se|kis aa?dhaa?r par) /i,
  finiteVerbEnding:
    / (?:ga?y[aei]|gai|hai|hain|h|th[aei]|hu[aei]|mil[aei]|aa?y[aei]|ban[ai]|kiya|diya|di)$/i,
  condition: /^((?:agar|yadi) .+? toh?)(?<!t[aie] toh?) /i,
  demand:
    /^(.+? (?:\w{3,}[wv]a|kara|hata|laga|dila|bana|badha|lauta|chala|kar))(?:i?yen?|o|en?|ne ki kripa karen?|(?:y[aei]|i| diya| di) jaa?ye?| (?:de|do|dijiye))$/i,
  passiveDo: [/ (?:(?:kiya|ki|kiye|kar diya|kar di) jaa?ye?|kijiye)$/i, ' kare'],
  analysis:
    /^(.+) k[ai] (?:ek )?(?:tulna|vishleshan|analysis|comparison|average|ausat|table|chart|graph|summary) /i,
  reasonsRequest: '. Iske darj karan wali file noting ki copy dijiye.',
  rulesRequest: ' aisi sthiti me lagu hone wale niyam ya aadesh ki copy dijiye.',
  actionRequest: 'ne ke sambandh me hui karyavahi ke record ki copy dijiye.',
  recordsRequest: ' se sambandhit uplabdh record ki copy dijiye.',
};

/** Any of these left in the kept words means that the sentence asked for more than one thing. */
const OTHER_REQUEST = matchAny(HINDI_QUESTION_WORD, DO_REQUEST, GIVE_REQUEST, PASSIVE_REQUEST);

function appendRequest(subject: string | undefined, request: string): string | null {
  return subject && countWords(subject) > 1 && !containsPattern(subject, OTHER_REQUEST)
    ? subject + request
    : null;
}

function createRewriters(forms: HindiForms): Rewriters {
  const removeOpening = (sentence: string): string => sentence.replace(forms.opening, '');
  return {
    seeksOpinion(sentence) {
      const question = removeOpening(sentence).replace(forms.closing, '');
      const statement = question.replace(forms.why, '');
      const isComplete =
        statement !== question &&
        countWords(statement) > 3 &&
        forms.finiteVerbEnding.test(statement);
      return isComplete ? appendRequest(statement, forms.reasonsRequest) : null;
    },
    hypothetical(sentence) {
      const condition = forms.condition.exec(removeOpening(sentence))?.[1];
      return condition ? condition + forms.rulesRequest : null;
    },
    demandsAction(sentence) {
      const demand = removeOpening(sentence)
        .replace(forms.urgency, '')
        .replace(...forms.passiveDo);
      return appendRequest(forms.demand.exec(demand)?.[1], forms.actionRequest);
    },
    requiresCompilation: (sentence) =>
      appendRequest(forms.analysis.exec(removeOpening(sentence))?.[1], forms.recordsRequest),
  };
}

export const HINDI_REWRITERS = createRewriters(DEVANAGARI_FORMS);
export const ROMAN_HINDI_REWRITERS = createRewriters(ROMAN_FORMS);
