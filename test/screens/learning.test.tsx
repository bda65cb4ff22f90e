import { createCourseRecord } from '@arzi/core/learning/courseRecord';
import { screen, waitFor } from '@testing-library/react-native';

import { createErrorReply, createFakeApi, TEST_ACCOUNT } from '../fakes/fakeApi';
import { createFakeLearningServer, VERIFY_CODE } from '../fakes/fakeLearningServer';
import { setOnline } from '../fakes/fakeNetInfo';
import {
  buildAssessment,
  buildAttemptedRecord,
  buildLearningRecords,
  COURSE,
  HOLDER_NAME,
} from '../fixtures/learning';
import { enterText, press, readStoredRecord, renderApp } from '../support/renderApp';

const COURSE_PATH = `course/${COURSE.id}`;
const ASSESSMENT_PATH = `${COURSE_PATH}/assessment`;
const NAME_LABEL = 'Name on the certificate';

function setUpServer(courseRecord, isSignedIn = true) {
  const { api, services } = createFakeApi({
    isSignedIn,
    records: buildLearningRecords(courseRecord),
  });
  return { api, services, server: createFakeLearningServer(api) };
}

async function restartApp(services, path) {
  screen.unmount();
  await renderApp({ services, path });
}

async function submitAssessment(correctCount) {
  const fakes = setUpServer({
    ...createCourseRecord(COURSE.id),
    assessment: buildAssessment(correctCount),
  });
  await renderApp({ services: fakes.services, path: ASSESSMENT_PATH });
  await press('Submit answers');
  return fakes;
}

async function chooseWrongAnswer() {
  const { options, answerIndex } = COURSE.questions.find(({ prompt }) =>
    screen.queryByText(prompt),
  );
  await press(options[(answerIndex + 1) % options.length], 'radio');
}

function getOptionLabels() {
  return screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
}

test('Home resumes the course at the lesson after the one completed', async () => {
  const services = await renderApp({ path: `${COURSE_PATH}/lesson/${COURSE.lessons[0].id}` });
  await press('Done, next lesson');
  await restartApp(services, '');
  await screen.findByText('Continue learning');
  await press(/Lesson 2: /);
  expect(await screen.findByRole('heading', { name: COURSE.lessons[1].title })).toBeOnTheScreen();
});

test('a double tap completes one lesson', async () => {
  const services = await renderApp({ path: `${COURSE_PATH}/lesson/${COURSE.lessons[0].id}` });
  await press('Done, next lesson');
  await press('Done, next lesson');
  const [record] = readStoredRecord(services, 'learning').anonymous.courses;
  expect(record.completedLessonIds).toEqual([COURSE.lessons[0].id]);
});

test.each([
  'course/constructor',
  `${COURSE_PATH}/lesson/x`,
  `${COURSE_PATH}/result`,
  `${COURSE_PATH}/certificate`,
  'book/decisions',
])('the link %s shows the missing page', async (path) => {
  await renderApp({ path });
  expect(await screen.findByText('This page is not here')).toBeOnTheScreen();
});

describe('assessment', () => {
  test('needs a name, and keeps its draw and answers across a restart', async () => {
    const services = await renderApp({ path: ASSESSMENT_PATH });
    await press('Start assessment');
    await screen.findByText(/^Type your name/);
    await enterText(NAME_LABEL, 'A'.repeat(101));
    await screen.findByText(/^Shorten the name to 100/);
    await enterText(NAME_LABEL, '  Asha   Verma ');
    await press('Start assessment');
    await screen.findByText('Question 1 of 10');
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
    await chooseWrongAnswer();
    const optionLabels = getOptionLabels();
    expect(new Set(optionLabels).size).toBe(4);

    await restartApp(services, ASSESSMENT_PATH);
    await screen.findByText('Question 2 of 10');
    await press('Back');
    expect(getOptionLabels()).toEqual(optionLabels);
    expect(screen.getAllByRole('radio', { checked: true })).toHaveLength(1);
    expect(readStoredRecord(services, 'learning').anonymous.holderName).toBe(HOLDER_NAME);
  });

  test('60% is uploaded and explained, and requests no certificate', async () => {
    const { api, server } = await submitAssessment(6);
    await screen.findByText('You scored 60%, not a pass yet');
    expect(screen.getAllByText('Incorrect')).toHaveLength(4);
    expect(screen.getByText(COURSE.questions[9].explanation)).toBeOnTheScreen();
    await waitFor(() => expect(server.getAccount().attemptIds).toHaveLength(1));
    expect(api.history.post).toHaveLength(0);
  });

  test('exactly 70% shows the certificate, which shares as a PDF', async () => {
    const { services } = await submitAssessment(7);
    await screen.findByText('Issued on 20 April 2026');
    expect(screen.getByText('You passed with 70%')).toBeOnTheScreen();
    await press('Share');
    const [{ html, fileName }] = services.documentExporter.sharePdf.mock.lastCall;
    expect(fileName).toBe(`arzi-certificate-${COURSE.id}.pdf`);
    for (const text of [HOLDER_NAME, COURSE.title, VERIFY_CODE, 'not a government certificate']) {
      expect(html).toContain(text);
    }
    services.documentExporter.printPdf.mockRejectedValueOnce(new Error('Disk full'));
    await press('Save PDF');
    expect(await screen.findByText(/^Could not make the PDF/)).toBeOnTheScreen();
  });

  test('an offline pass is claimed on reconnection', async () => {
    await setOnline(false);
    const { api } = await submitAssessment(8);
    await screen.findByText('Your certificate needs a connection');
    expect(api.history).toHaveLength(0);
    await setOnline(true);
    expect(await screen.findByText(VERIFY_CODE)).toBeOnTheScreen();
  });

  test('a retake warns of the unclaimed pass, which a failure then leaves in place', async () => {
    const { services } = setUpServer(buildAttemptedRecord(8), false);
    await renderApp({ services, path: ASSESSMENT_PATH });
    expect(await screen.findByLabelText(NAME_LABEL)).toHaveDisplayValue(HOLDER_NAME);
    await press('Start assessment');
    await screen.findByText(/^You passed with 80% as Asha Verma/);
    await press('Retake');
    for (let questionNumber = 1; questionNumber <= 10; questionNumber += 1) {
      await screen.findByText(`Question ${questionNumber} of 10`);
      await chooseWrongAnswer();
      await press(questionNumber < 10 ? 'Next' : 'Submit answers');
    }
    await screen.findByText('Your earlier pass still counts.');
    expect(screen.getByText('Sign in to get your certificate')).toBeOnTheScreen();
  });

  test('a claim that fails at launch offers a retry', async () => {
    const { services, server } = setUpServer(buildAttemptedRecord(8));
    const defaultIntercept = server.intercept;
    server.intercept = createErrorReply('unavailable');
    await renderApp({ services, path: `${COURSE_PATH}/certificate` });
    await screen.findByText('Could not get your certificate');
    server.intercept = defaultIntercept;
    await press('Try again');
    expect(await screen.findByText(VERIFY_CODE)).toBeOnTheScreen();
  });
});

describe('ownership', () => {
  async function openSettingsWithCertificate() {
    const { api, services } = setUpServer(buildAttemptedRecord(8));
    api.onDelete('/account').reply(204);
    await renderApp({ services, path: 'settings' });
    await waitFor(() =>
      expect(services.keyValueStore.entries.get('learning')).toContain(VERIFY_CODE),
    );
    return services;
  }

  test('signing out hides the certificate and the name', async () => {
    const services = await openSettingsWithCertificate();
    await press(/^Sign out/);
    await screen.findByText('Signed out');
    await restartApp(services, 'certificates');
    await screen.findByText('No certificates yet');
    await restartApp(services, ASSESSMENT_PATH);
    expect(await screen.findByLabelText(NAME_LABEL)).toHaveDisplayValue('');
  });

  test('deleting the account removes its progress from the device', async () => {
    const services = await openSettingsWithCertificate();
    await press(/^Delete account/);
    await press('Delete');
    await screen.findByText('Account deleted');
    expect(services.keyValueStore.entries.get('learning')).not.toMatch(/asha|user-1|rti-basics/i);
  });

  test('after the token expires, new progress still belongs to its account', async () => {
    const { services, server } = setUpServer(buildAttemptedRecord(8));
    server.intercept = createErrorReply('unauthenticated');
    await renderApp({ services, path: COURSE_PATH });
    await screen.findByText(new RegExp(`kept for ${TEST_ACCOUNT.email}`));
    await press(/Lesson 1 ·/);
    await press('Done, next lesson');
    const { anonymous, accounts } = readStoredRecord(services, 'learning');
    expect(anonymous.courses).toEqual([]);
    expect(accounts[TEST_ACCOUNT.userId].courses[0].pendingLessonIds).toHaveLength(1);

    await press('All lessons');
    await press('That is not me');
    expect(await screen.findByText('Take the assessment')).toBeOnTheScreen();
  });
});

test('checking a code distinguishes malformed, unknown, unchecked and valid codes', async () => {
  const { api, services } = createFakeApi();
  const verifyUrl = `https://api.arzi.test/certificates/${VERIFY_CODE}`;
  api.onGet('/certificates/0000-0000-0000').reply(createErrorReply('notFound'));
  api.onGet('/certificates/1111-1111-1111').networkError();
  api.onGet(`/certificates/${VERIFY_CODE}`).reply(200, {
    id: '1',
    courseId: COURSE.id,
    courseTitle: COURSE.title,
    holderName: HOLDER_NAME,
    issuedAt: '2026-04-01T10:00:00.000Z',
    verifyCode: VERIFY_CODE,
    verifyUrl,
  });
  await renderApp({ services, path: 'certificates/check' });
  for (const [input, expectedText] of [
    [' 7k2m 9qxd4ltb', HOLDER_NAME],
    ['7K2M', /^A code has 12/],
    ['oooo-oooo-oooo', 'No certificate has this code'],
    ['111111111111', 'Could not check the code'],
    [`${verifyUrl}?source=chat`, HOLDER_NAME],
  ]) {
    await enterText('Verification code', input);
    await waitFor(() => expect(screen.queryByText(HOLDER_NAME)).toBeNull());
    await press('Check code');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  }
});
