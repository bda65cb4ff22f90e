import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@arzi/core/api/auth';
import type { Language, Localized } from '@arzi/core/language';

import type { Mail } from '../mail/mailer';

export type CodePurpose = 'signIn' | 'deleteAccount';

interface CodeMailWording extends Record<CodePurpose, { subject: string; instruction: string }> {
  caution: string;
}

const WORDING: Localized<CodeMailWording> = {
  en: {
    signIn: {
      subject: 'Your Arzi sign-in code',
      instruction: 'Enter this code in Arzi to sign in:',
    },
    deleteAccount: {
      subject: 'Code to delete your Arzi account',
      instruction:
        'Enter this code on the deletion page to delete your Arzi account, course progress and certificates for good:',
    },
    caution: `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone. If you did not ask for it, ignore this email.`,
  },
  hi: {
    signIn: {
      subject: 'आपका अर्ज़ी साइन-इन कोड',
      instruction: 'साइन इन करने के लिए अर्ज़ी ऐप में यह कोड डालें:',
    },
    deleteAccount: {
      subject: 'आपका अर्ज़ी खाता हटाने का कोड',
      instruction:
        'अपना अर्ज़ी खाता, कोर्स की प्रगति और प्रमाणपत्र हमेशा के लिए हटाने हों, तो खाता हटाने वाले पेज पर यह कोड डालें:',
    },
    caution: `यह कोड ${SIGN_IN_CODE_LIFETIME_MINUTES} मिनट तक, केवल एक बार चलेगा। इसे किसी को न बताएँ। अगर आपने कोड नहीं माँगा था, तो इस ईमेल को अनदेखा करें।`,
  },
};

export function createCodeMail(
  to: string,
  code: string,
  purpose: CodePurpose,
  language: Language,
): Mail {
  const { subject, instruction } = WORDING[language][purpose];
  return { to, subject, text: [instruction, code, WORDING[language].caution].join('\n\n') };
}
