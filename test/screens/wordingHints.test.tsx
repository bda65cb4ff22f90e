import { screen } from '@testing-library/react-native';

import { expectTexts, getFieldValue } from '../support/queries';
import { advanceTime, enterText, press } from '../support/renderApp';
import { renderDraft } from '../support/wizard';

const WHY_TITLE = 'Ask for records instead of asking “why”';
// Both pass the Verhoeff check.
const UAN = '100234567898';
const AADHAAR_NUMBER = '234567890124';

async function enterQuestion(text) {
  await enterText('Question 1', text);
  await advanceTime(1000);
}

test('a hint waits for a pause, and can be applied, undone and dismissed', async () => {
  await renderDraft({ step: 2 });
  await enterText('Question 1', 'Why was my claim rejected?');
  expect(screen.queryByText(WHY_TITLE)).toBeNull();
  await advanceTime(1000);
  await press('Use this wording');
  expect(getFieldValue('Question 1')).toMatch(/^Provide copies of the file notings/);
  await advanceTime(1000);
  await press('Undo');
  expect(getFieldValue('Question 1')).toBe('Why was my claim rejected?');
  await advanceTime(1000);
  await enterText('Question 1', 'Why was my claim of May rejected?');
  expect(screen.getByRole('button', { name: 'Use this wording' })).toBeDisabled();
  await press('Keep mine');
  await press('Next');
  await press('Back');
  await advanceTime(1000);
  expect(screen.queryByText(WHY_TITLE)).toBeNull();
});

test('one tap masks an Aadhaar number and leaves a labelled UAN, which can be kept', async () => {
  await renderDraft({ step: 2 });
  await enterQuestion(`A copy of the ledger of UAN ${UAN}, Aadhaar ${AADHAAR_NUMBER}.`);
  await press('Mask the number');
  await advanceTime(1000);
  expectTexts('Keep this number unless it is your Aadhaar');
  await press('Keep it');
  expect(screen.queryByText('Mask the number')).toBeNull();
  expect(getFieldValue('Question 1')).toContain(
    `${UAN}, Aadhaar XXXXXXXX${AADHAAR_NUMBER.slice(8)}`,
  );
});
