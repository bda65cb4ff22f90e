import { escape as escapeHtml } from 'html-escaper';

import type { ApiErrorCode } from '@arzi/core/api/errors';
import type { Language, Localized } from '@arzi/core/language';

import { type Page, UNAVAILABLE_MESSAGES } from '../http/page';

const ENGLISH_WORDING = {
  title: 'Delete your Arzi account',
  consequences:
    'This deletes your email address, course progress and certificates from our server. Your certificates can no longer be verified. You cannot undo this.',
  localData: 'Your cases are kept only on your phone and are not affected.',
  emailLabel: 'Email address you sign in with',
  sendCode: 'Email me a code',
  codeSent: 'We sent a 6-digit code to:',
  codeLabel: 'Code from the email',
  deleteAccount: 'Delete my account',
  restart: 'Get a new code',
  deletedTitle: 'Account deleted',
  deleted: 'Arzi no longer holds an account for this email address.',
  errors: {
    invalidRequest: 'Enter an email address such as name@example.com.',
    invalidCode: 'That code is wrong or has expired. Check it, or get a new code.',
    rateLimited: 'Too many requests. Try again in an hour.',
    tooManyWrongCodes: 'Too many wrong codes. Try again in an hour.',
  },
};

const WORDING: Localized<typeof ENGLISH_WORDING> = {
  en: ENGLISH_WORDING,
  hi: {
    title: 'अपना अर्ज़ी खाता हटाएँ',
    consequences:
      'इससे आपका ईमेल पता, कोर्स की प्रगति और प्रमाणपत्र हमारे सर्वर से हट जाएँगे। आपके प्रमाणपत्रों का सत्यापन नहीं हो सकेगा। हटाया गया खाता वापस नहीं मिलेगा।',
    localData: 'आपके मामले केवल आपके फ़ोन में रहते हैं, उन पर कोई असर नहीं होगा।',
    emailLabel: 'साइन इन वाला ईमेल पता',
    sendCode: 'ईमेल पर कोड भेजें',
    codeSent: 'हमने 6 अंकों का कोड इस पते पर भेजा है:',
    codeLabel: 'ईमेल में मिला कोड',
    deleteAccount: 'मेरा खाता हटाएँ',
    restart: 'नया कोड पाएँ',
    deletedTitle: 'खाता हटा दिया गया',
    deleted: 'अर्ज़ी के पास अब इस ईमेल पते का कोई खाता नहीं है।',
    errors: {
      invalidRequest: 'ईमेल पता इस तरह लिखें: name@example.com',
      invalidCode: 'यह कोड गलत है या इसका समय बीत चुका है। कोड जाँचें या नया कोड पाएँ।',
      rateLimited: 'बहुत ज़्यादा अनुरोध हो गए। एक घंटे बाद फिर कोशिश करें।',
      tooManyWrongCodes: 'कई बार गलत कोड डाला गया। एक घंटे बाद फिर कोशिश करें।',
    },
  },
};

export interface FormState {
  language: Language;
  email: string;
  errorCode?: ApiErrorCode;
}

function renderField(
  label: string,
  attributes: string,
  { language, errorCode }: FormState,
): string {
  const fieldStart = `<label for="field">${label}</label><input id="field" required ${attributes}`;
  if (!errorCode) return `${fieldStart}>`;
  const messages: Partial<Record<ApiErrorCode, string>> = WORDING[language].errors;
  return `${fieldStart} aria-invalid="true" aria-describedby="error">
<p id="error" role="alert">${messages[errorCode] ?? UNAVAILABLE_MESSAGES[language]}</p>`;
}

export function createEmailPage(state: FormState): Page {
  const { language, email } = state;
  const wording = WORDING[language];
  const attributes = `name="email" type="email" autocomplete="email" value="${escapeHtml(email)}"`;
  const bodyHtml = `<p>${wording.consequences}</p><p>${wording.localData}</p>
<form method="post" action="?lang=${language}">
${renderField(wording.emailLabel, attributes, state)}
<button>${wording.sendCode}</button>
</form>`;
  return { language, title: wording.title, bodyHtml };
}

export function createCodePage(state: FormState): Page {
  const { language, email } = state;
  const wording = WORDING[language];
  const attributes = 'name="code" inputmode="numeric" autocomplete="one-time-code"';
  const bodyHtml = `<p>${wording.codeSent} <strong>${escapeHtml(email)}</strong></p>
<form method="post" action="?lang=${language}">
<input type="hidden" name="email" value="${escapeHtml(email)}">
${renderField(wording.codeLabel, attributes, state)}
<p>${wording.consequences}</p>
<button class="destructive">${wording.deleteAccount}</button>
</form>
<a href="?lang=${language}">${wording.restart}</a>`;
  return { language, title: wording.title, bodyHtml };
}

export function createDeletedPage(language: Language): Page {
  const { deletedTitle, deleted, localData } = WORDING[language];
  return { language, title: deletedTitle, bodyHtml: `<p>${deleted}</p><p>${localData}</p>` };
}
