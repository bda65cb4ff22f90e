import { describe, expect, it } from 'vitest';

import { checkWording } from '../../src/wording/checkWording';

const listSuggestions = (text: string) => checkWording(text).map((hint) => hint.suggestion);

describe('suggested wording', () => {
  it.each([
    [
      'Why has my claim not been settled yet?',
      'Provide copies of the file notings that record the reasons why my claim has not been settled yet.',
    ],
    [
      'I applied on 4.2.2025. Why was my form rejected? Please explain.',
      'I applied on 4.2.2025. Provide copies of the file notings that record the reasons why my form was rejected.',
    ],
    [
      'If I resign now, will I get gratuity?',
      'Provide a copy of the rules or orders that apply if I resign now.',
    ],
    [
      'Kindly repair the drain in Ward 4 immediately.',
      'Provide copies of the records of any action taken to repair the drain in Ward 4.',
    ],
    [
      'The deposit must be refunded with interest.',
      'Provide copies of the records of any action taken to have the deposit refunded with interest.',
    ],
    [
      'Prepare a table of the fines collected in 2024.',
      'Provide copies of the existing records of the fines collected in 2024, in the form in which they are held.',
    ],
    [
      'Give the report that your lazy and corrupt staff wrote.',
      'Give the report that your staff wrote.',
    ],
    ['You are all thieves, give the cash book of May 2025.', 'Give the cash book of May 2025.'],
    ['Status of UID 2341 2341 2346.', 'Status of UID XXXX XXXX 2346.'],
    [
      'कृपया बताएं कि मेरी पेंशन क्यों रोकी गई?',
      'मेरी पेंशन रोकी गई। इसके दर्ज कारणों वाली फ़ाइल नोटिंग की प्रति दें।',
    ],
    ['मेरी पेंशन तुरंत चालू करने की कृपा करें।', 'मेरी पेंशन चालू करने के संबंध में हुई कार्रवाई के रिकॉर्ड की प्रति दें।'],
    ['मेरा बिल ठीक किया जाए।', 'मेरा बिल ठीक करने के संबंध में हुई कार्रवाई के रिकॉर्ड की प्रति दें।'],
    [
      'अगर परीक्षा रद्द हो जाए तो क्या फीस मिलेगी?',
      'अगर परीक्षा रद्द हो जाए तो ऐसी स्थिति में लागू होने वाले नियमों या आदेशों की प्रति दें।',
    ],
    ['दोनों वार्डों के खर्च की तुलना करके बताएं।', 'दोनों वार्डों के खर्च से संबंधित उपलब्ध रिकॉर्ड की प्रति दें।'],
    [
      'mera passport kyu nahi bana',
      'mera passport nahi bana. Iske darj karan wali file noting ki copy dijiye.',
    ],
    [
      'gaon ki sadak banwai jaye',
      'gaon ki sadak banwane ke sambandh me hui karyavahi ke record ki copy dijiye.',
    ],
  ])('rewrites "%s"', (text, expected) => {
    expect(listSuggestions(text)).toEqual([expected]);
  });

  it.each([
    ['an ambiguous subject', 'Why was the form submitted in May rejected?'],
    ['a second question in the sentence', 'Why was my form rejected and who signed it?'],
    ['a result above the length limit', `Why was my ${'very '.repeat(92)}old form rejected?`],
    ['a limit that only the user knows', 'Send all records of the Board.'],
    ['a pronoun that would lose its referent', 'Which idiot approved this? Give his name.'],
    ['no request beside the insult', 'तुम सब निकम्मे हो'],
  ])('offers none for %s', (_description, text) => {
    expect(listSuggestions(text)).toEqual([null]);
  });
});
