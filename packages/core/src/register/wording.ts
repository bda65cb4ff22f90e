import type { CaseStatus } from '../cases/caseFacts';
import type { AuthorityLevel, CaseDirection } from '../cases/caseSchema';
import type { ReplyOutcome } from '../cases/eventSchema';
import type { Localized } from '../language';
import type { RegisterField } from './fields';

/** The fields whose cells hold one of a fixed set of values. */
export interface Choices {
  status: CaseStatus;
  outcome: ReplyOutcome;
  level: AuthorityLevel;
  direction: CaseDirection;
  flag: 'yes' | 'no';
}

type RegisterWording = { header: Record<RegisterField | 'refusedOn', string> } & {
  [Field in keyof Choices]: Record<Choices[Field], string>;
};

/** The text of an exported file. The importer reads it back in every language. */
export const REGISTER_WORDING: Localized<RegisterWording> = {
  en: {
    header: {
      title: 'Subject',
      authorityName: 'Public authority',
      applicantName: 'Applicant',
      referenceNumber: 'Reference number',
      status: 'Status',
      nextDeadline: 'Next deadline',
      filedOn: 'Date filed',
      receivedOn: 'Date the office received it',
      transferredOn: 'Transfer date',
      transferredTo: 'Transferred to',
      feeDemandedOn: 'Further fee notice date',
      feePaidOn: 'Further fee payment date',
      replyOn: 'Reply date',
      refusedOn: 'Refusal date',
      outcome: 'Reply outcome',
      clauses: 'Sections cited for refusal',
      firstAppealOn: 'First appeal date',
      firstOrderOn: 'First appeal order date',
      secondAppealOn: 'Second appeal date',
      complaintOn: 'Complaint date',
      hearingOn: 'Hearing date',
      secondOrderOn: 'Commission order date',
      closedOn: 'Date closed',
      lifeOrLiberty: 'Life or liberty (48 hours)',
      viaApio: 'Filed through an APIO',
      thirdParty: 'Third party involved',
      level: 'Central or State',
      direction: 'Sent or incoming',
      remarks: 'Notes',
      caseId: 'Arzi ID',
      deadlineDetails: 'Arzi data (do not edit)',
    },
    status: {
      draft: 'Draft',
      filed: 'Filed',
      replied: 'Replied',
      firstAppeal: 'First appeal',
      secondAppeal: 'Second appeal',
      closed: 'Closed',
    },
    outcome: {
      supplied: 'All information given',
      partlySupplied: 'Only part given',
      refused: 'Refused',
      returned: 'Request sent back',
    },
    level: { central: 'Central', state: 'State' },
    direction: { outgoing: 'Sent', incoming: 'Incoming' },
    flag: { yes: 'Yes', no: 'No' },
  },
  hi: {
    header: {
      title: 'विषय',
      authorityName: 'लोक प्राधिकरण',
      applicantName: 'आवेदक',
      referenceNumber: 'संदर्भ संख्या',
      status: 'स्थिति',
      nextDeadline: 'अगली समय-सीमा',
      filedOn: 'आवेदन की तारीख',
      receivedOn: 'कार्यालय को मिलने की तारीख',
      transferredOn: 'अंतरण की तारीख',
      transferredTo: 'किसे अंतरित किया',
      feeDemandedOn: 'अतिरिक्त शुल्क की माँग की तारीख',
      feePaidOn: 'अतिरिक्त शुल्क के भुगतान की तारीख',
      replyOn: 'जवाब की तारीख',
      refusedOn: 'अस्वीकृति की तारीख',
      outcome: 'जवाब का नतीजा',
      clauses: 'अस्वीकृति की धाराएँ',
      firstAppealOn: 'प्रथम अपील की तारीख',
      firstOrderOn: 'प्रथम अपील के आदेश की तारीख',
      secondAppealOn: 'द्वितीय अपील की तारीख',
      complaintOn: 'शिकायत की तारीख',
      hearingOn: 'सुनवाई की तारीख',
      secondOrderOn: 'आयोग के आदेश की तारीख',
      closedOn: 'बंद करने की तारीख',
      lifeOrLiberty: 'जीवन या स्वतंत्रता (48 घंटे)',
      viaApio: 'सहायक लोक सूचना अधिकारी के ज़रिए',
      thirdParty: 'तीसरा पक्ष शामिल',
      level: 'केंद्र या राज्य',
      direction: 'भेजा या प्राप्त',
      remarks: 'नोट',
      caseId: 'अर्ज़ी आईडी',
      deadlineDetails: 'अर्ज़ी डेटा (इसे न बदलें)',
    },
    status: {
      draft: 'मसौदा',
      filed: 'जमा',
      replied: 'जवाब आया',
      firstAppeal: 'प्रथम अपील',
      secondAppeal: 'द्वितीय अपील',
      closed: 'बंद',
    },
    outcome: {
      supplied: 'पूरी सूचना दी गई',
      partlySupplied: 'अधूरी सूचना दी गई',
      refused: 'मना किया गया',
      returned: 'आवेदन लौटाया गया',
    },
    level: { central: 'केंद्र', state: 'राज्य' },
    direction: { outgoing: 'भेजा गया', incoming: 'प्राप्त आवेदन' },
    flag: { yes: 'हाँ', no: 'नहीं' },
  },
};
