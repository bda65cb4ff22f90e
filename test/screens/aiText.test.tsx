import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { AccessibilityInfo } from 'react-native';

import { createDeferredReply, createErrorReply } from '../fakes/fakeApi';
import { setOnline } from '../fakes/fakeNetInfo';
import { PACK_ARTICLE, servePack } from '../fixtures/packs';
import { buildCase } from '../fixtures/storedData';
import {
  acceptSignInPrompt,
  AI_FAILURE_TOAST,
  AI_LABEL,
  AI_RESPONSE,
  renderAiTools,
} from '../support/aiTools';
import { enterText, press, readStoredCases, renderApp } from '../support/renderApp';

jest.mock('expo-audio', () => jest.requireActual('../fakes/fakeAudio'));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const INPUT = 'Exempt under section 8(1)(j).';

async function runExplain(options) {
  const context = await renderAiTools('ai/explain', options);
  await enterText('Text to explain', INPUT);
  await press('Explain this text');
  return context;
}

function expectInputKept() {
  expect(screen.getByLabelText('Text to explain')).toHaveDisplayValue(INPUT);
}

describe('consent', () => {
  test('precedes any request, also on a link, and Cancel leaves the tool', async () => {
    const { api } = await renderAiTools('ai/draft', { consentKinds: [], isSignedIn: false });
    expect(await screen.findByText('Send text to AI?')).toBeOnTheScreen();
    await press('Cancel');
    expect(screen.queryByText('From your notes')).toBeNull();
    expect(api.history).toHaveLength(0);
  });

  test('is asked once for all text tools, covers neither voice nor photo, and can be withdrawn', async () => {
    const { services } = await renderAiTools('ai', { consentKinds: [], isSignedIn: false });
    await press('Draft');
    await press('Show the provider’s name');
    expect(await screen.findByText(/AI provider, Example AI/)).toBeOnTheScreen();
    await press('Allow');
    expect(await screen.findByLabelText('Your notes')).toBeOnTheScreen();

    screen.unmount();
    await renderApp({ services, path: 'ai' });
    await press('Check');
    expect(await screen.findByLabelText('Questions to check')).toBeOnTheScreen();
    await press('Go back');
    for (const [tool, title] of [
      ['Voice', 'Send a recording to AI?'],
      ['Document photo', 'Send a photo to AI?'],
    ]) {
      await press(tool);
      expect(screen.getByText(title)).toBeOnTheScreen();
      await press('Cancel');
    }
    await press('Withdraw my consent');
    await press('Check');
    expect(screen.getByText('Send text to AI?')).toBeOnTheScreen();
  });
});

describe('requests', () => {
  test.each([
    ['no session', false, 0],
    ['a 401', true, 1],
  ])(
    'with %s the input survives signing in, and is not resent',
    async (_name, isSignedIn, requestCount) => {
      const reply = ({ headers }) =>
        headers.Authorization === 'Bearer token-2'
          ? [200, AI_RESPONSE]
          : createErrorReply('unauthenticated')();
      const { getAiRequests } = await runExplain({ isSignedIn, reply });
      expect(await screen.findByText('Sign in to use AI')).toBeOnTheScreen();
      expect(screen.queryByText(AI_FAILURE_TOAST)).toBeNull();
      await acceptSignInPrompt();
      expectInputKept();
      expect(getAiRequests()).toHaveLength(requestCount);
      await press('Explain this text');
      expect(await screen.findByText(AI_LABEL)).toBeOnTheScreen();
    },
  );

  test.each([
    ['upstreamFailed', {}, []],
    ['notConfigured', {}, ['This AI tool is not set up']],
    [
      'quotaExceeded',
      { 'retry-after': '17000' },
      ['You have reached your daily AI limit', 'Try again in 5 hours.'],
    ],
    ['rateLimited', { 'retry-after': '90' }, ['Too many AI requests', 'Try again in 2 minutes.']],
  ])(
    '%s shows the toast, keeps the input and asks for no sign-in',
    async (code, headers, texts) => {
      const { getAiRequests } = await runExplain({ reply: createErrorReply(code, headers) });
      for (const text of [AI_FAILURE_TOAST, ...texts])
        expect(await screen.findByText(text)).toBeOnTheScreen();
      expectInputKept();
      expect(screen.queryByText('Sign in to use AI')).toBeNull();
      expect(getAiRequests()).toHaveLength(1);
    },
  );

  test('offline, the tool says so and works again on reconnection', async () => {
    await renderAiTools('ai/explain');
    await enterText('Text to explain', INPUT);
    await setOnline(false);
    expect(screen.getByText('AI needs a connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Explain this text' })).toBeDisabled();
    await setOnline(true);
    await press('Explain this text');
    expect(await screen.findByText(AI_LABEL)).toBeOnTheScreen();
  });

  test('a server without a provider is reported before anything is typed', async () => {
    await renderAiTools('ai/draft', { aiTools: [] });
    expect(await screen.findByText('This AI tool is not set up')).toBeOnTheScreen();
  });

  test('refuses blank text and 8,001 characters, and sends 8,000', async () => {
    const { getAiRequests } = await renderAiTools('ai/explain');
    for (const [text, expectedMessage] of [
      [' \n', 'Type or paste some text first.'],
      ['क'.repeat(8001), 'The limit is 8,000 characters. Remove 1 character.'],
      ['क'.repeat(8000), AI_LABEL],
    ]) {
      await enterText('Text to explain', text);
      await press('Explain this text');
      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    }
    expect(getAiRequests().map(({ data }) => JSON.parse(data))).toEqual([
      { text: 'क'.repeat(8000) },
    ]);
  });

  test('Cancel aborts without a toast, and leaving unanswered text needs confirmation', async () => {
    const { handler, respond } = createDeferredReply();
    await runExplain({ reply: handler });
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Waiting for AI…');
    await press('Cancel');
    respond(200, AI_RESPONSE);
    await screen.findByRole('button', { name: 'Explain this text' });
    expect(screen.queryByText(AI_LABEL)).toBeNull();
    expect(screen.queryByText(AI_FAILURE_TOAST)).toBeNull();
    await press('Go back');
    await press('Stay');
    expectInputKept();
  });

  test('Translate targets the other language until the user chooses one', async () => {
    const { getAiRequests } = await renderAiTools('ai/translate');
    for (const text of ['Provide a copy.', 'PIO से प्रमाणित प्रति दिलाएँ।']) {
      await enterText('Text to translate', text);
      await press('Translate this text');
      await screen.findByRole('button', { name: 'Translate this text' });
    }
    await press('हिन्दी', 'radio');
    await press('Translate this text');
    expect(getAiRequests().map(({ headers }) => headers['Accept-Language'])).toEqual([
      'hi',
      'en',
      'hi',
    ]);
  });
});

describe('output', () => {
  test('is labelled plain text, can be copied, and links the known articles', async () => {
    const text = '**Pay** at [this site](https://example.test) <b>now</b>';
    await runExplain({
      reply: () => [200, { ...AI_RESPONSE, text, articleIds: ['unknown', 'first-appeal'] }],
    });
    expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(screen.getByText('Confirm AI output against official sources.')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
    await press('Copy');
    expect(setStringAsync).toHaveBeenCalledWith(text);
    await press(/first appeal/i);
    expect(await screen.findByText('Official sources')).toBeOnTheScreen();
  });

  test('a report holds the output and the reason, which survives a failure and signing in', async () => {
    const { api, getAiRequests } = await runExplain();
    for (const reply of [
      createErrorReply('unavailable'),
      createErrorReply('unauthenticated'),
      () => [204],
    ])
      api.onPost('/ai/report').replyOnce(reply);
    await press('Report');
    await enterText('What is wrong? (optional)', 'Wrong section');
    await press('Send report');
    expect(await screen.findByText(/^Could not send the report/)).toBeOnTheScreen();
    await press('Send report');
    await acceptSignInPrompt();
    await press('Report');
    await press('Send report');
    expect(await screen.findByText('Reported')).toBeOnTheScreen();
    expect(JSON.parse(getAiRequests().at(-1).data)).toEqual({
      tool: 'explain',
      output: AI_RESPONSE.text,
      reason: 'Wrong section',
    });
  });
});

describe('drafted questions', () => {
  const questions = ['Provide the work order.', 'x'.repeat(501)];
  const unfinishedCase = buildCase();
  const getTexts = ({ draft }) => draft.questions.map(({ text }) => text);

  async function draftQuestions() {
    const { services } = await renderAiTools('ai/draft', {
      cases: [unfinishedCase],
      reply: () => [200, { ...AI_RESPONSE, questions }],
    });
    await enterText('Your notes', 'The road is broken.');
    await press('Draft questions');
    await press('Use in a request');
    return services;
  }

  test('start one new draft, uncut, and leave the unfinished one unchanged', async () => {
    const services = await draftQuestions();
    await press(/Start a new request/);
    await screen.findByText('Step 1 of 4');
    await press('Go back');
    await press('Open the request');
    const [existingCase, ...newCases] = readStoredCases(services);
    expect(existingCase).toEqual(unfinishedCase);
    expect(newCases.map(getTexts)).toEqual([questions]);
  });

  test('can follow the questions of the unfinished draft', async () => {
    const services = await draftQuestions();
    await press(/Ward 12 road repair/);
    expect(await screen.findByLabelText('Question 2')).toHaveDisplayValue(questions[0]);
    expect(readStoredCases(services).map(getTexts)).toEqual([
      [...getTexts(unfinishedCase), ...questions],
    ]);
  });
});

describe('entry points', () => {
  test('AI Check sends the questions and nothing else of the case', async () => {
    const { getAiRequests } = await renderAiTools('draft/road-repair', {
      cases: [buildCase()],
      consentKinds: [],
    });
    await press('AI Check');
    await press('Allow');
    await press('Check questions');
    await screen.findByText(AI_LABEL);
    expect(getAiRequests().map(({ url, data }) => [url, JSON.parse(data)])).toEqual([
      ['/ai/check', { text: '1. Provide a copy of the work order for the Ward 12 road.' }],
    ]);
    await press('Go back');
    expect(screen.getByText('Step 4 of 4')).toBeOnTheScreen();
  });

  async function openArticle(body) {
    const context = await renderAiTools(`article/${PACK_ARTICLE.id}`, {
      prepareApi: (api) => servePack(api, { body }),
    });
    return () => context.getAiRequests().map(({ data }) => JSON.parse(data).text);
  }

  test('Explain takes an article as plain text', async () => {
    const getSentTexts = await openArticle(
      '## Steps\n\n1. Cite **8(1)(c)**.\n2. [Appeal](article:first-appeal).\n\n| Fee | Days |\n|---|---|\n| ₹10 | 30 |',
    );
    await press('Explain');
    await press('Explain this text');
    await screen.findByText(AI_LABEL);
    expect(getSentTexts()).toEqual([
      `${PACK_ARTICLE.title}\n\nSteps\n1. Cite 8(1)(c).\n2. Appeal.\n\nFee | Days\n₹10 | 30`,
    ]);
  });

  test('Translate offers an article over 8,000 characters in parts that hold all of it', async () => {
    const body = ['a', 'b', 'c'].map((letter) => letter.repeat(3000)).join('\n\n');
    const getSentTexts = await openArticle(body);
    await press('Translate');
    expect(await screen.findByText(/so it is in 2 parts/)).toBeOnTheScreen();
    for (const part of ['Part 1', 'Part 2']) {
      await press(part, 'radio');
      await press('Translate this text');
      await screen.findByText(AI_LABEL);
    }
    expect(getSentTexts().join('\n\n')).toBe(`${PACK_ARTICLE.title}\n\n${body}`);

    await enterText('Text to translate', 'Edited');
    await press('Part 1', 'radio');
    await press('Part 2', 'radio');
    expect(screen.getByLabelText('Text to translate')).toHaveDisplayValue('Edited');
  });
});
