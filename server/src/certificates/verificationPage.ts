import { escape as escapeHtml } from 'html-escaper';

import type { VerifiedCertificate } from '@arzi/core/api/certificates';
import type { ApiErrorCode } from '@arzi/core/api/errors';
import { formatDate } from '@arzi/core/dates/formatDate';
import type { Language, Localized } from '@arzi/core/language';
import { getIssueDate } from '@arzi/core/learning/issueDate';

import { type Page, UNAVAILABLE_MESSAGES } from '../http/page';

const ENGLISH_WORDING = {
  validTitle: 'This certificate is valid',
  holderName: 'Name',
  course: 'Course',
  issuedOn: 'Issued on',
  code: 'Certificate code',
  disclaimer:
    'Arzi issued it for passing the course assessment, in the name that the learner typed. It is not a government certificate.',
  notFoundTitle: 'No certificate has this code',
  notFound:
    'Check the code on the certificate and try again. A certificate is also removed when its holder deletes their account.',
  failureTitle: 'Could not check the certificate',
};

const WORDING: Localized<typeof ENGLISH_WORDING> = {
  en: ENGLISH_WORDING,
  hi: {
    validTitle: 'यह प्रमाणपत्र मान्य है',
    holderName: 'नाम',
    course: 'कोर्स',
    issuedOn: 'जारी होने की तारीख',
    code: 'प्रमाणपत्र का कोड',
    disclaimer:
      'अर्ज़ी ऐप ने इसे कोर्स की परीक्षा पास करने पर, सीखने वाले के लिखे नाम से जारी किया है। यह सरकारी प्रमाणपत्र नहीं है।',
    notFoundTitle: 'इस कोड का कोई प्रमाणपत्र नहीं है',
    notFound: 'प्रमाणपत्र पर लिखा कोड जाँचकर फिर कोशिश करें। खाता हटाने पर उसके प्रमाणपत्र भी हट जाते हैं।',
    failureTitle: 'प्रमाणपत्र की जाँच नहीं हो सकी',
  },
};

export function createVerificationPage(certificate: VerifiedCertificate, language: Language): Page {
  const wording = WORDING[language];
  const bodyHtml = `<dl>
<dt>${wording.holderName}</dt><dd>${escapeHtml(certificate.holderName)}</dd>
<dt>${wording.course}</dt><dd>${escapeHtml(certificate.courseTitle)}</dd>
<dt>${wording.issuedOn}</dt><dd>${formatDate(getIssueDate(certificate.issuedAt), language)}</dd>
<dt>${wording.code}</dt><dd>${escapeHtml(certificate.verifyCode)}</dd>
</dl>
<p>${wording.disclaimer}</p>`;
  return { language, title: wording.validTitle, bodyHtml };
}

export function createVerificationErrorPage(errorCode: ApiErrorCode, language: Language): Page {
  const { notFoundTitle, notFound, failureTitle } = WORDING[language];
  return errorCode === 'notFound'
    ? { language, title: notFoundTitle, bodyHtml: `<p>${notFound}</p>` }
    : { language, title: failureTitle, bodyHtml: `<p>${UNAVAILABLE_MESSAGES[language]}</p>` };
}
