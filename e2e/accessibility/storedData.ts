import { createCourseRecord } from '@arzi/core/learning/courseRecord';
import { updateOfficerForm } from '@arzi/core/letters/officer/officerForm';

import { createShowcaseCases } from '../../dev/sampleCases/generateCases';
import {
  buildAccountRecords,
  buildAttemptedRecord,
  buildLearningRecords,
  COURSE,
  HOLDER_NAME,
  OTHER_COURSE,
} from '../../test/fixtures/learning';
import { buildIncomingCase, OFFICE_RECORD } from '../../test/fixtures/officerData';
import { buildCase } from '../../test/fixtures/storedData';

const TODAY = '2026-07-10';
const TIMESTAMP = '2026-07-01T06:00:00.000Z';

const [
  overdue,
  waiting,
  replied,
  appealed,
  draft,
  feeDue,
  urgent,
  transferred,
  commission,
  closed,
] = createShowcaseCases(TODAY);

const CASES_BY_ID = {
  overdue,
  waiting: {
    ...waiting,
    title: 'Passport application pending police verification since last winter',
  },
  replied,
  appealed,
  draft,
  feeDue,
  urgent,
  transferred,
  part: { ...transferred, parentCaseId: 'transferred' },
  commission,
  ordered: {
    ...commission,
    events: [...commission.events.slice(0, 2), { ...commission.events[2], outcome: 'allowed' }],
    reminders: [],
  },
  closed,
  incoming: updateOfficerForm(buildIncomingCase(), 'transfer', {
    office: OFFICE_RECORD.details,
    recipientName: 'Northern Railway',
  }),
  ...Object.fromEntries(
    [1, 2, 3, 4].map((step) => [
      `step${step}`,
      { ...feeDue, events: [], reminders: [], draft: { ...feeDue.draft, step } },
    ]),
  ),
};

export const CERTIFICATE = {
  id: 'certificate',
  courseId: COURSE.id,
  holderName: HOLDER_NAME,
  issuedAt: TIMESTAMP,
  verifyCode: '7K4M-92QD',
  verifyUrl: 'https://arzi.example/verify/7K4M-92QD',
};

const passedCourse = {
  ...buildAttemptedRecord(8),
  isResultPending: false,
  unclaimedPass: undefined,
  certificate: CERTIFICATE,
};
const startedCourse = {
  ...createCourseRecord(OTHER_COURSE.id),
  completedLessonIds: [OTHER_COURSE.lessons[0].id],
};

/** The `openApp` options of a device that has been in use for months. */
export const STORED_DATA = {
  now: `${TODAY}T10:00`,
  cases: Object.entries(CASES_BY_ID).map(([id, record]) => ({ ...record, id })),
  records: {
    ...buildLearningRecords(passedCourse, startedCourse),
    office: OFFICE_RECORD,
    bookmarks: {
      schemaVersion: 1,
      bookmarks: ['first-appeal', 'counting-days'].map((articleId) => ({
        articleId,
        savedAt: TIMESTAMP,
      })),
    },
  },
};

/** The `openApp` options for `TASK_VIEWS`. The first case conflicts with the backup fixture's. */
export const TASK_DATA = {
  now: `${TODAY}T10:00`,
  cases: [
    buildCase({ events: [{ type: 'received', date: '2026-07-01' }] }),
    buildCase({
      id: 'returned',
      events: [
        { type: 'received', date: '2026-06-01' },
        { type: 'replied', date: '2026-06-20', outcome: 'returned' },
      ],
    }),
    buildCase({
      id: 'blanks',
      draft: {
        step: 2,
        questions: [{ id: 'question', text: 'Provide the work order for [[name of the road]].' }],
      },
    }),
  ],
  records: buildLearningRecords(buildAttemptedRecord(8)),
};

function buildDraftCase(id, ...questionTexts) {
  const questions = questionTexts.map((text, index) => ({ id: `question-${index}`, text }));
  return buildCase({ id, draft: { step: 2, questions } });
}

/** The `openApp` options for `NOTICE_VIEWS`. No file exists for either attachment. */
export const NOTICE_DATA = {
  now: `${TODAY}T10:00`,
  cases: [
    { ...commission, id: 'appealed', events: commission.events.slice(0, 4), reminders: [] },
    buildCase({
      id: 'late',
      events: [{ type: 'received', date: '2026-03-01' }],
      reminders: [{ target: { type: 'fixed', date: TODAY }, time: '09:00', leadDays: 0 }],
    }),
    buildCase({
      id: 'edited',
      letterEdits: { request: { text: 'Provide the work order.', language: 'en', sourceText: '' } },
      attachments: ['photo', 'pdf'].map((kind) => ({
        id: kind,
        kind,
        name: `Reply ${kind}`,
        byteCount: 2048,
        createdAt: TIMESTAMP,
      })),
    }),
    buildCase({ id: 'finder', draft: { step: 1 } }),
    buildDraftCase(
      'hints',
      'Why was my pension stopped?',
      'Provide the file of Aadhaar 2345 6789 0124.',
    ),
    buildDraftCase('long', ...Array(7).fill('Provide the road repair bills. '.repeat(15))),
    buildCase({
      id: 'fee',
      events: [
        { type: 'received', date: '2026-07-01' },
        { type: 'feeDemanded', date: '2026-07-05', amountInr: 20, pageCount: 10 },
      ],
    }),
    buildCase({
      id: 'waiver',
      direction: 'incoming',
      events: [{ type: 'received', date: '2026-07-01' }],
      draft: { bpl: true },
    }),
    {
      ...updateOfficerForm(buildIncomingCase(), 'feeNotice', { pageCount: '10', feePerPage: '5' }),
      id: 'incoming',
      events: [{ id: 'receipt', type: 'received', date: '2026-07-01' }],
    },
  ],
  records: {
    ...buildAccountRecords({ userId: 'user', email: 'asha@example.test' }),
    'case:damaged': '{',
  },
};
