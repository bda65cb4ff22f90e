export const requestEn = {
  subject: 'Request for information under section 6(1) of the Right to Information Act, 2005',
  urgentSubjectSuffix: '(life or liberty: reply due in 48 hours)',
  introduction:
    'I am a citizen of India. Under section 6(1) of the Right to Information Act, 2005, I request the following information.',
  questionsHeading: 'Information sought:',
  lifeOrLiberty:
    'This information concerns the life or liberty of a person. Please provide it within 48 hours of receiving this request, as the proviso to section 7(1) requires.',
  urgencyLabel: 'Reason for urgency:',
  feeName: 'The application fee',
  bplExemption:
    'I am below the poverty line and claim exemption from fees under the proviso to section 7(5). Proof is attached.',
  otherExemption: 'I claim exemption from the application fee under the applicable rules.',
  transfer:
    'If any of this information is held by another public authority, please transfer the request, or that part of it, within five days under section 6(3), and inform me.',
  reply:
    'Please send the information to the address below, with the name and address of the First Appellate Authority.',
};

export type RequestWording = typeof requestEn;
