import type { EventValues, HistoryWording } from './history.en';

export function citeNumber({ referenceNumber }: EventValues): string {
  return referenceNumber && ` (संदर्भ संख्या ${referenceNumber})`;
}

export function citeLetter(name: string, values: EventValues): string {
  return `${values.letterDate && `दिनांक ${values.letterDate} का `}${name}${citeNumber(values)}`;
}

export const historyHi: HistoryWording = {
  events: {
    filed: (values) =>
      `मैंने दिनांक ${values.date} को लोक सूचना अधिकारी, ${values.officeName} को धारा 6(1) के अंतर्गत आवेदन${citeNumber(values)} प्रस्तुत किया था।`,
    received: (values) =>
      `मेरा आवेदन${citeNumber(values)} लोक प्राधिकरण को दिनांक ${values.date} को प्राप्त हुआ।`,
    transferred: (values) =>
      `दिनांक ${values.date} को आवेदन धारा 6(3) के अंतर्गत ${values.officeName || 'अन्य लोक प्राधिकरण'} को अंतरित किया गया${citeNumber(values)}।`,
    partlyTransferred: (values) =>
      `दिनांक ${values.date} को आवेदन का एक भाग धारा 6(3) के अंतर्गत ${values.officeName || 'अन्य लोक प्राधिकरण'} को अंतरित किया गया${citeNumber(values)}।`,
    feeDemanded: (values) =>
      `लोक सूचना अधिकारी का ${citeLetter('पत्र', values)} मुझे दिनांक ${values.date} को प्राप्त हुआ, जिसमें ${values.amount && `${values.amount} का `}अतिरिक्त शुल्क माँगा गया।`,
    feePaid: (values) =>
      `मैंने दिनांक ${values.date} को ${values.amount && `${values.amount} का `}अतिरिक्त शुल्क जमा कर दिया${citeNumber(values)}।`,
    interimReplied: (values) =>
      `लोक सूचना अधिकारी का ${citeLetter('अंतरिम पत्र', values)} मुझे दिनांक ${values.date} को प्राप्त हुआ, जिसमें न सूचना दी गई और न आवेदन पर कोई निर्णय दिया गया।`,
    replied: (values) =>
      `लोक सूचना अधिकारी का ${citeLetter('उत्तर', values)} मुझे दिनांक ${values.date} को प्राप्त हुआ।`,
  },
  citedClauses: (clauses) => `इनकार के लिए धारा ${clauses.join(', ')} का हवाला दिया गया है।`,
  replyOutcomes: {
    supplied: '',
    partlySupplied: 'उसमें केवल आंशिक सूचना दी गई।',
    refused: 'उसमें सूचना देने से इनकार किया गया।',
    returned: 'उसके साथ आवेदन बिना सूचना दिए लौटा दिया गया।',
  },
};
