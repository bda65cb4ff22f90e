import { expect, test } from 'vitest';

import { formatDate } from '../../src/dates/formatDate';
import { matchHeaders } from '../../src/register/matchHeaders';
import { parseClauses } from '../../src/register/parseClauses';
import { parseDate } from '../../src/register/parseDate';

test.each(
  `04/03/2026|4/3/26|04-03-2026|4.3.2026|04 03 2026|04032026|20260304|2026-03-04|2026/3/4|'04/03/2026
04-Mar-26|4 MARCH 2026|4th March, 2026|4th of March 2026|March 4th, 2026|Mar. 4 '26|04Mar2026|Wed, 4 Mar 2026
4 मार्च 2026|०४/०३/२०२६|बुधवार, ४ मार्च २०२६|दिनांक 04.03.2026|4 मार्च 2026, शाम 5 बजे
04/03/2026 23:59|4/3/2026 12:00:00 AM|4 Mar 2026 at 10.30 a.m.|2026-03-04T00:00:00|2026-03-04 10:15:00 IST
2026-03-03T18:30:00.000Z|2026-03-04T00:00:00Z|2026-03-04T23:50:00+05:30`.split(/[|\n]/),
)('reads %s as 4 March 2026', (cell) => {
  expect(parseDate(cell)).toEqual({ kind: 'date', date: '2026-03-04' });
});

test.each(['en', 'hi'])(
  'reads every month name and abbreviation that the app prints in %s',
  (language) => {
    for (let month = 1; month <= 12; month += 1) {
      const date = `2026-${String(month).padStart(2, '0')}-15`;
      for (const style of ['long', 'medium'])
        expect(parseDate(formatDate(date, language, style)).date).toBe(date);
    }
  },
);

test.each([
  ['blank', '|-|—|NA|n/a|Nil|Pending|No reply|not received|लंबित|लम्बित|प्राप्त नहीं'],
  ['monthFirst', '03/28/2026|3-28-26|12/31/2026 10:00'],
  [
    'invalid',
    '31/04/2026|29/02/2026|13/13/2026|4/3|March 2026|46085|4/3/202|4 Ju 2026|2026-28-03|2026-02-30T00:00:00Z|4/3/26 or 5/3/26',
  ],
  ['date', '29/02/2024|1 सितम्बर 2026|1 Sept 2026|1 अक्तूबर 26'],
])('classifies cells as %s', (kind, cells) => {
  expect(cells.split('|').filter((cell) => parseDate(cell).kind !== kind)).toEqual([]);
});

test.each([
  ['title', 'SUBJECT|Information sought|विषय|माँगी गई सूचना'],
  ['authorityName', 'public_authority|Department / Office|authorityName|विभाग का नाम'],
  ['applicantName', "Applicant's name|Name and address of the applicant|आवेदक का नाम व पता"],
  [
    'referenceNumber',
    'Registration no.|Ref|RTI No|Application number|पंजीकरण संख्या|आवेदन क्रमांक|सन्दर्भ',
  ],
  [
    'filedOn',
    'Date|Date (dd-mm-yy)|filedOn|Date of application|Filing date (DD/MM/YYYY)|Registration date|दिनांक|आवेदन तिथि',
  ],
  ['receivedOn', 'Date of receipt|Received on|Date of receipt of application|प्राप्ति दिनांक'],
  [
    'replyOn',
    'Reply received on|Date of disposal|Date information supplied|उत्तर की तिथि|जवाब मिलने की तारीख़',
  ],
  ['firstAppealOn', 'Date of 1st appeal|1st appeal sent|First appeal|प्रथम अपील दिनांक'],
  ['firstOrderOn', 'FAA order date|अपील के निर्णय की तिथि'],
  ['secondAppealOn', '2nd appeal filed on|2nd appeal sent|द्वितीय अपील'],
  [
    'remarks',
    'Reply due date|Last date for appeal|Fee paid on|Appeal no.|First appellate authority|Postal order no.|Order date|टिप्पणी',
  ],
  [
    'replyOn',
    'Final reply date|अंतिम उत्तर की तिथि|Information received on|Date of receipt of information|Information sent on|सूचना प्राप्ति दिनांक|सूचना भेजने की तिथि',
  ],
  ['receivedOn', 'Date of receipt of information request|सूचना आवेदन प्राप्ति दिनांक'],
  ['secondAppealOn', 'Date of IInd appeal|II appeal date|Date of second appeal / complaint'],
  ['complaintOn', 'Date of CIC complaint|Complaint to the SIC on'],
  [
    'feeDemandedOn',
    'Date of intimation to deposit additional fee|Date of receipt of fee notice|RTI fee demand date',
  ],
  ['transferredOn', 'Date of transfer to other authority|Date of transfer under section 6(3)'],
  [
    'remarks',
    'Target date of reply|Date by which reply is to be sent|Appeal to be filed by|Prescribed date of disposal|निस्तारण की निर्धारित तिथि|उत्तर की अंतिम तिथि|Follow-up sent on',
  ],
  [
    'remarks',
    'Date of interim reply|अंतरिम उत्तर की तिथि|Date of third party reply|Date of reply from concerned section|Date of CIC notice|Date of compliance of FAA order|Complaint filed on',
  ],
  [
    'remarks',
    'Date of receipt on transfer|Date of transfer from other authority|Date of partial transfer|Date of transfer to section',
  ],
  [
    'remarks',
    'Draft reply put up on|Reply approved on|1st appeal drafted on|उत्तर का प्रारूप तैयार करने की तिथि|Scheduled date of disposal|Appeal can be filed on|स्मरण पत्र भेजने की तारीख',
  ],
  [
    'remarks',
    'Acknowledgement received on|पावती प्राप्ति दिनांक|Clarification received on|Date of reply from deemed PIO|अनुभाग से उत्तर प्राप्ति की तिथि|Application forwarded on',
  ],
  [
    'remarks',
    'Appeal heard on|Second appeal returned on|Date of comments sent to FAA|CIC penalty date',
  ],
  [
    'firstOrderOn',
    'Appeal disposed on|Appeal rejected on|FAA response date|अपील निस्तारण दिनांक|अपील का उत्तर मिलने की तिथि',
  ],
  ['secondOrderOn', 'CIC disposed on|Second appeal dismissed on'],
  [
    'replyOn',
    'Date information sent to applicant|Date information received|आवेदक को सूचना भेजने की तिथि|सूचना प्राप्त होने की तिथि|अपेक्षित सूचना देने की तिथि|Date of reply / transfer',
  ],
  ['filedOn', 'आवेदन देने की तिथि|सूचना हेतु आवेदन देने की तिथि'],
  ['receivedOn', 'Date of delivery as per AD card|Date of receipt by APIO'],
  ['feeDemandedOn', 'Date of intimation of fee to be paid|Demand for fee sent on'],
  ['transferredOn', 'Date of transfer from this office'],
  ['ignored', 'S. No.|Sl No|क्र. सं.|Next deadline'],
])('maps headers to %s', (target, headers) => {
  expect(headers.split('|').filter((header) => matchHeaders([header])[0] !== target)).toEqual([]);
});

test.each([
  [
    'feePaidOn',
    'Additional RTI fee paid on|Date of payment of fee|Date fee paid|Payment date|Date of receipt of additional fee|Fee received on|Fee sent on|शुल्क भेजने की तिथि|अतिरिक्त शुल्क प्राप्ति दिनांक|भुगतान की तिथि',
  ],
  [
    'remarks',
    'Application fee paid on|Application fee sent on|Date of refund of fee paid|Date of receipt of application with fee|Date of payment of RTI fee|आवेदन शुल्क जमा करने की तिथि',
  ],
])('beside a column of fee notices, maps headers to %s', (target, headers) => {
  const getTarget = (header) => matchHeaders([header, 'Fee notice date'])[0];
  expect(headers.split('|').filter((header) => getTarget(header) !== target)).toEqual([]);
});

test('the more specific of two headers takes the target, in either order', () => {
  expect(matchHeaders(['Date', 'Date of filing'])).toEqual([undefined, 'filedOn']);
  expect(matchHeaders(['Date of filing', 'Date'])).toEqual(['filedOn', undefined]);
  const receiptHeaders = ['Date of receipt by APIO', 'Date of receipt by PIO'];
  expect(matchHeaders(receiptHeaders)).toEqual([undefined, 'receivedOn']);
});

test.each([
  ['u/s 8(1)(J), 8(d) and 11', ['8(1)(d)', '8(1)(j)', '11']],
  ['7(9)', ['7(9)']],
  ['Section 19, letter of 24/11/2026', []],
])('reads the clauses of %s', (cell, expected) => {
  expect(parseClauses(cell)).toEqual(expected);
});
