import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { Language } from '@arzi/core/language';

export interface SampleRequest extends Pick<CaseRecord, 'title' | 'authorityName' | 'stateCode'> {
  language: Language;
  questions: string[];
}

/** Invented requests. One without a `stateCode` goes to a central authority. */
export const SAMPLE_REQUESTS: SampleRequest[] = [
  {
    title: 'Ward 12 road repair',
    authorityName: 'Municipal Corporation',
    stateCode: 'MP',
    language: 'en',
    questions: [
      'Provide a copy of the work order for the latest repair of the main road in Ward 12.',
      'Provide copies of the measurement book entries and the bills paid for that work.',
      'Provide a copy of its completion certificate.',
    ],
  },
  {
    title: 'Passport file status',
    authorityName: 'Regional Passport Office',
    language: 'en',
    questions: [
      'Provide the daily progress recorded on my passport application.',
      'Provide the dates on which police verification was requested and received.',
    ],
  },
  {
    title: 'Scholarship delay',
    authorityName: 'Ministry of Education',
    language: 'en',
    questions: [
      'Provide a copy of the sanction order for my scholarship.',
      'Provide copies of the file notings on its payment.',
    ],
  },
  {
    title: 'Exam answer sheet',
    authorityName: 'State University',
    stateCode: 'RJ',
    language: 'en',
    questions: ['Provide a certified copy of my evaluated answer sheet in Economics, Paper II.'],
  },
  {
    title: 'राशन कार्ड का आवेदन',
    authorityName: 'ज़िला पूर्ति कार्यालय',
    stateCode: 'UP',
    language: 'hi',
    questions: [
      'मेरे राशन कार्ड के आवेदन पर हुई कार्रवाई के अभिलेख की प्रति दें।',
      'उन अधिकारियों के नाम और पद बताएँ जिनके पास यह आवेदन रहा।',
    ],
  },
  {
    title: 'PF withdrawal claim',
    authorityName: 'Employees’ Provident Fund Organisation',
    language: 'en',
    questions: [
      'Provide copies of the file notings on my withdrawal claim.',
      'Provide the names and designations of the officers who handled it, with dates.',
    ],
  },
  {
    title: 'Stopped family pension',
    authorityName: 'Central Pension Accounting Office',
    language: 'en',
    questions: ['Provide a copy of the order by which my family pension was stopped.'],
  },
  {
    title: 'मनरेगा की मज़दूरी',
    authorityName: 'खंड विकास कार्यालय',
    stateCode: 'BR',
    language: 'hi',
    questions: [
      'पिछले वित्त वर्ष में हमारे गाँव के तालाब के काम के मस्टर रोल की प्रतियाँ दें।',
      'उस काम की मज़दूरी के भुगतान आदेशों की प्रतियाँ दें।',
    ],
  },
  {
    title: 'Land mutation entry',
    authorityName: 'Tehsil Office',
    stateCode: 'MH',
    language: 'en',
    questions: ['Provide a certified copy of the mutation register entry for survey number 48.'],
  },
  {
    title: 'Station footbridge safety audit',
    authorityName: 'Western Railway',
    language: 'en',
    questions: [
      'Provide a copy of the latest safety audit of the footbridge at Dadar station.',
      'Provide a copy of the report of action taken on that audit.',
    ],
  },
  {
    title: 'Hospital medicine stock',
    authorityName: 'District Hospital',
    stateCode: 'KA',
    language: 'en',
    questions: ['Provide a copy of the stock register of insulin for the last quarter.'],
  },
];
