import manifest from '@arzi/content/packs/manifest.json';
import { listBookPages } from '@arzi/core/learning/bookPages';
import { createCourseRecord } from '@arzi/core/learning/courseRecord';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';

import { buildAssessment, buildLearningRecords, COURSE, HOLDER_NAME } from '../fixtures/learning';
import { buildCase } from '../fixtures/storedData';
import { enterText, press } from '../support/renderApp';
import { isControlShown, isTextShown } from './faultHarness';

const BOOK = manifest.find(({ kind }) => kind === 'book');
const BOOK_BYTES = readFileSync(`content/dist/packs/${BOOK.id}.json`);
const [FIRST_PAGE] = listBookPages(JSON.parse(BOOK_BYTES.toString()), 'en');
const CORRECT_OPTION = COURSE.questions[9].options[COURSE.questions[9].answerIndex];

const READING_RECORD = {
  schemaVersion: 1,
  textSize: 'normal',
  lastPageIds: { [BOOK.id]: FIRST_PAGE.id },
  scrollFractions: {},
};

const OPEN_BOOK = {
  path: `book/${BOOK.id}/${FIRST_PAGE.id}`,
  storedData: { records: { packs: { schemaVersion: 1, packs: [{ ...BOOK, articleIds: [] }] } } },
  setUp({ services }) {
    services.fileStore.files.set(`packs/${BOOK.id}.json`, BOOK_BYTES);
  },
};

async function scrollPage() {
  const nativeEvent = { contentOffset: { y: 500 }, contentSize: { height: 2000 } };
  const heading = await screen.findByRole('heading', { name: FIRST_PAGE.title });
  await act(async () => fireEvent.scroll(heading, { nativeEvent }));
}

export const RECORD_FLOWS = {
  'grant AI consent': {
    path: 'ai',
    enterValues: () => press(/^Draft/),
    commitControl: ['Allow'],
    isConfirmed: () => isTextShown('Your notes'),
  },
  'withdraw AI consent': {
    path: 'ai',
    storedData: {
      records: {
        aiConsent: { schemaVersion: 1, acceptedAt: { text: '2026-01-01T06:00:00.000Z' } },
      },
    },
    commitControl: ['Withdraw my consent'],
    isConfirmed: () => isTextShown(/^Arzi will ask again/),
  },
  'save the reading position': {
    ...OPEN_BOOK,
    // The page turns before the write, so a retry starts by turning back.
    async enterValues() {
      if (isControlShown('Previous')) await press('Previous');
    },
    restartsAfterFailure: true,
    commitControl: ['Next'],
    isOptimistic: true,
    // A tap on the page that has already turned is a new action.
    isRepeatable: true,
    isConfirmed: () => isControlShown('Previous'),
  },
  'save the scroll offset of a book': {
    ...OPEN_BOOK,
    storedData: { records: { ...OPEN_BOOK.storedData.records, reading: READING_RECORD } },
    enterLastValue: scrollPage,
    restartsAfterFailure: true,
    isOptimistic: true,
    isConfirmed: () => isControlShown(FIRST_PAGE.title, 'heading'),
  },
  'start an assessment': {
    path: `course/${COURSE.id}/assessment`,
    enterValues: () => enterText('Name on the certificate', HOLDER_NAME),
    commitControl: ['Start assessment'],
    isConfirmed: () => isTextShown('Question 1 of 10'),
  },
  'answer an assessment question': {
    path: `course/${COURSE.id}/assessment`,
    storedData: {
      records: buildLearningRecords({
        ...createCourseRecord(COURSE.id),
        assessment: buildAssessment(8),
      }),
    },
    commitControl: [CORRECT_OPTION, 'radio'],
    isConfirmed: () => isControlShown(CORRECT_OPTION, 'radio', { checked: true }),
  },
  'dismiss the backup prompt': {
    storedData: { cases: [buildCase()] },
    commitControl: ['Ask me later'],
    isConfirmed: () => !isControlShown('Ask me later'),
  },
  'change the text size of a book': {
    ...OPEN_BOOK,
    enterValues: () => press('Text size'),
    commitControl: ['Largest', 'radio'],
    isOptimistic: true,
    isConfirmed: () => !isControlShown('Largest', 'radio'),
  },
};
