import { COURSE } from '../../test/fixtures/learning';
import {
  fillField,
  pressControl,
  pressLastButton,
  stubResponse,
  waitForAlert,
  waitForText,
} from './steps';
import { CERTIFICATE } from './storedData';

function selectFirstSuggestion(page, t) {
  return page
    .getByRole('button', { name: t('wizard:level.central') })
    .first()
    .click();
}

function revokeMicrophone(page) {
  return page.context().clearPermissions();
}

/** A notice that is part of a screen's content, wherever that screen is scrolled. */
function waitForWarning(key) {
  return waitForAlert(key, { isInViewport: false });
}

/** Dialogs and notices that depend on `NOTICE_DATA`. Each row is a link and steps. */
export const NOTICE_VIEWS = [
  ['', waitForText('reminders:banner.due', { count: 1 })],
  [
    'cases',
    waitForText('cases:unreadable.damaged', { count: 1 }),
    [fillField('zzzzzz'), waitForText('cases:desk.noMatch.title')],
  ],
  [
    'case/appealed/event?type=secondAppealReturned',
    [pressLastButton, waitForText('events:backward.title')],
  ],
  ['first-appeal/late', waitForWarning()],
  [
    'letters/edited/request',
    waitForWarning('letters:edit.outdated.title'),
    ['letters:edit.keep', waitForText('letters:edit.notice')],
    ['letters:edit.regenerate', waitForText('letters:edit.discard.title')],
  ],
  [
    'draft/finder',
    [fillField('zzzzzz'), waitForText('drafting:finder.empty.title')],
    [fillField('passport'), selectFirstSuggestion, waitForText('drafting:overwrite.title')],
    'drafting:keepMine',
    'drafting:template.offer',
  ],
  ['draft/hints', waitForText('drafting:hint.mask')],
  ['draft/long', waitForWarning('drafting:wordLimit.advice')],
  [
    'letters/long/request',
    ['drafting:portal.needsPdf', waitForWarning('drafting:portal.attachmentAdvice')],
  ],
  ['draft', waitForText('wizard:resumed.title')],
  ['fee-check/fee', waitForText('appeals:feeCheck.validTitle')],
  ['officer-letter/waiver/feeNotice', waitForText('officer:fee.waiverTitle')],
  ['officer-letter/incoming/feeNotice', waitForWarning()],
  ['case/edited/attachment/photo', waitForWarning()],
  ['case/edited/file', waitForText('caseFile:pdfNotice')],
  [
    'backup',
    [
      pressControl('backup:encrypt.label', { role: 'checkbox' }),
      'backup:submit',
      waitForText('backup:confirm.omitted', { count: 2 }),
    ],
  ],
  ['certificates', waitForWarning('learning:expired.title')],
  [
    'certificates/check',
    [
      stubResponse('/certificates/*', { json: { ...CERTIFICATE, courseTitle: COURSE.title } }),
      fillField('7K4M-92QD-7K4M'),
      pressLastButton,
      waitForText('learning:check.valid.title'),
    ],
  ],
  ['ai/check?caseId=edited', ['ai:consent.allow', waitForText('ai:input.questionsOnly')]],
  [
    'ai/voice',
    [
      revokeMicrophone,
      'ai:consent.allow',
      'ai:tool.voice.start',
      waitForAlert('ai:microphone.deniedTitle'),
    ],
  ],
];
