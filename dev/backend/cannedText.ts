import type { AiTool } from '@arzi/core/api/ai';
import type { Localized } from '@arzi/core/language';

export const CANNED_TRANSCRIPT =
  'I applied for a ration card six months ago and have heard nothing since.';

export const CANNED_DOCUMENT_TEXT =
  'The information sought is personal information and is exempt under section 8(1)(j) of the RTI Act, 2005. A first appeal may be filed within 30 days.';

export const CANNED_ANSWERS: Localized<Record<AiTool, string>> = {
  en: {
    draft: `1. Provide a certified copy of the work order for the repair of [road name] issued between [start date] and [end date].
2. Provide a certified copy of the measurement book entries for that work.
3. Provide certified copies of the bills paid for that work.`,
    voice: `1. Provide the daily progress recorded on my ration card application [number] dated [date].
2. Provide certified copies of all file notings on that application.
3. Provide a copy of the order that sets the time limit for issuing a ration card.`,
    explain:
      'The Public Information Officer must normally reply within 30 days of receiving your request. If no reply comes, the request counts as refused under section 7(2), and you can file a first appeal under section 19(1).',
    translate: 'Please provide a certified copy of the action taken on my application.',
    check:
      'Question 1 names no period, so the officer may call it too broad. Add a start date and an end date, and name the record that you want, such as the file notings.',
    photo:
      'This is a reply from the Public Information Officer. It refuses the request as personal information under section 8(1)(j). You can file a first appeal within 30 days of receiving it.',
  },
  hi: {
    draft: `1. [सड़क का नाम] की मरम्मत के लिए [आरंभ तिथि] से [अंतिम तिथि] के बीच जारी कार्य आदेश की प्रमाणित प्रति दें।
2. उस कार्य की माप पुस्तिका की प्रविष्टियों की प्रमाणित प्रति दें।
3. उस कार्य के लिए चुकाए गए बिलों की प्रमाणित प्रतियाँ दें।`,
    voice: `1. मेरे राशन कार्ड आवेदन [संख्या], दिनांक [तारीख] पर दर्ज दैनिक प्रगति दें।
2. उस आवेदन की सभी फ़ाइल नोटिंग की प्रमाणित प्रतियाँ दें।
3. राशन कार्ड जारी करने की समय-सीमा तय करने वाले आदेश की प्रति दें।`,
    explain:
      'लोक सूचना अधिकारी को आम तौर पर आवेदन मिलने के 30 दिन के भीतर जवाब देना होता है। जवाब न मिले तो धारा 7(2) के तहत आवेदन नामंज़ूर माना जाता है और आप धारा 19(1) के तहत प्रथम अपील कर सकते हैं।',
    translate: 'कृपया मेरे आवेदन पर की गई कार्रवाई की प्रमाणित प्रति दें।',
    check:
      'प्रश्न 1 में कोई अवधि नहीं है, इसलिए अधिकारी इसे बहुत व्यापक कह सकते हैं। शुरू और अंत की तारीख जोड़ें और उस रिकॉर्ड का नाम लिखें जो आपको चाहिए, जैसे फ़ाइल नोटिंग।',
    photo:
      'यह लोक सूचना अधिकारी का जवाब है। इसमें धारा 8(1)(j) के तहत निजी सूचना बताकर आवेदन नामंज़ूर किया गया है। जवाब मिलने के 30 दिन के भीतर आप प्रथम अपील कर सकते हैं।',
  },
};
