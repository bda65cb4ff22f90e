import authorities from '@arzi/content/drafting/authorities.json';
import catalogue from '@arzi/content/drafting/subjects.json';
import templates from '@arzi/content/drafting/templates.json';
import jurisdictions from '@arzi/content/jurisdictions.json';
import { listSubjectAuthorities } from '@arzi/core/drafting/authorityFinder';

import * as en from '../../src/i18n/locales/en';
import * as hi from '../../src/i18n/locales/hi';
import { expect, press } from './app';

const LABELS = { en, hi };
const LANGUAGE_NAMES = { en: 'English', hi: 'हिन्दी' };
/** Bihar has no default fee mode, so choosing one takes a further tap. */
const STATE = jurisdictions.find(({ code }) => code === 'BR');

export const FORM_INPUT = {
  date: '5-1-2026',
  officeName: 'Gaya Nagar Nigam',
  officeLocation: 'Gaya',
  officeAddress: 'Collectorate Road, 823001',
  applicantName: 'Asha Verma',
  place: 'Danapur',
  address: '14 Station Road, Patna 800001',
};

function pressRow(page, title) {
  return page.getByRole('button').getByText(title, { exact: true }).first().click();
}

/** Types each text and the Next key. Fails unless the app itself has focused that field. */
async function typeIntoChain(page, entries) {
  for (const [label, text] of entries) {
    await expect(page.locator(':focus')).toHaveAccessibleName(label);
    await page.keyboard.insertText(text);
    await page.keyboard.press('Enter');
  }
}

/**
 * From the onboarding screen to the review step, filling every field of the template's form. The
 * subject is found by describing `problem` or, without one, by browsing.
 */
export async function draftFirstRequest(page, { language, subjectId, problem = undefined }) {
  const { common, drafting, home, letters, settings, wizard } = LABELS[language];
  const subject = catalogue.subjects.find(({ id }) => id === subjectId);
  const { blanks } = templates.find((template) => template.subjectId === subjectId);
  const [{ authority }, ...alternatives] = listSubjectAuthorities(subject, authorities);
  const isState = authority.level === 'state';
  const officeEntry = authority.nameExample
    ? [drafting.officeName.label, FORM_INPUT.officeName]
    : [drafting.location.label, FORM_INPUT.officeLocation];

  await press(page, LANGUAGE_NAMES[language], 'radio');
  await press(page, settings.onboarding.acknowledge, 'checkbox');
  await press(page, common.action.continue);
  await press(page, home.shortcut.draftRequest);
  if (problem) {
    await press(page, drafting.finder.label, 'searchbox');
    await page.keyboard.insertText(problem);
  } else {
    const category = catalogue.categories.find(({ id }) => id === subject.categoryId);
    await press(page, drafting.finder.browse);
    await pressRow(page, category.title[language]);
    await pressRow(page, subject.title[language]);
  }
  if (problem || alternatives.length > 0) await pressRow(page, authority.name[language]);

  await press(page, drafting.template.offer);
  await typeIntoChain(page, [
    ...blanks.map(({ type, label, example, isOptional }) => [
      isOptional ? drafting.blanks.optional.replace('{{label}}', label[language]) : label[language],
      type === 'date' ? FORM_INPUT.date : example[language],
    ]),
    ...(authority.isGeneric ? [officeEntry] : []),
    [wizard.authority.address, FORM_INPUT.officeAddress],
  ]);
  if (isState) await press(page, STATE.name[language], 'radio');
  await press(page, drafting.template.apply);
  await press(page, common.action.next);

  await typeIntoChain(page, [
    [letters.applicant.name, FORM_INPUT.applicantName],
    [letters.applicant.place, FORM_INPUT.place],
    [letters.applicant.address, FORM_INPUT.address],
  ]);
  if (isState) await press(page, letters.fee.mode.cash);
  await press(page, common.action.next);
}
