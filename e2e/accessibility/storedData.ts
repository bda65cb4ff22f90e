import { createCourseRecord } from '@arzi/core/learning/courseRecord';
import { updateOfficerForm } from '@arzi/core/letters/officer/officerForm';

import { createShowcaseCases } from '../../dev/sampleCases/generateCases';
import {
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

const passedCourse = {
  ...buildAttemptedRecord(8),
  isResultPending: false,
  unclaimedPass: undefined,
  certificate: {
    id: 'certificate',
    courseId: COURSE.id,
    holderName: HOLDER_NAME,
    issuedAt: TIMESTAMP,
    verifyCode: '7K4M-92QD',
    verifyUrl: 'https://arzi.example/verify/7K4M-92QD',
  },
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
