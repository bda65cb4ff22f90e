import { readFileSync } from 'node:fs';

import { COURSE } from '../../test/fixtures/learning';
import { createEmailAddress } from '../support/account';
import {
  buildFile,
  chooseFile,
  fillField,
  pressControl,
  holdRequests,
  pressLastButton,
  signIn,
  stubError,
  waitForAlert,
  waitForText,
} from './steps';
import { holdStorage, releaseStorage } from './storageGate';

const REGISTER_WITH_FAULTS = buildFile(
  'RTI register 2026.csv',
  `${readFileSync('packages/core/test/fixtures/register.csv', 'utf8').trim().replaceAll('\r', '')}
Street lights,Municipal Corporation,MC/77,31/02/2026,,
Water tanker log,Jal Board,JB/12,10/05/2026,01/05/2026,`,
);

function enterEmailAddress(page) {
  return fillField(createEmailAddress())(page);
}

/** Previews, results and confirmations. Each row is a link and steps; later rows are signed in. */
export const TASK_VIEWS = [
  ['agenda', 'agenda:export.action'],
  [
    'cases',
    [
      'desk:menu',
      'desk:selection.start',
      'desk:selection.all',
      pressControl('desk:close.action', { count: 3 }),
    ],
  ],
  ['case/returned', 'nextStep:action.copyToNewDraft'],
  ['draft/blanks', 'drafting:blanks.fill'],
  [
    'letters/blanks/request',
    ['letters:export.sharePdf', waitForText('letters:export.blocked.title')],
  ],
  [`course/${COURSE.id}/result`, waitForText('learning:claim.signedOut.title')],
  [`course/${COURSE.id}/assessment`, 'learning:assessment.start'],
  [
    'backup',
    [
      pressControl('backup:encrypt.label', { role: 'checkbox' }),
      holdStorage,
      'backup:submit',
      waitForText('backup:phase.writing'),
    ],
    [releaseStorage, waitForText('backup:confirm.headline')],
  ],
  [
    'restore',
    [chooseFile('backup:restore.choose', buildFile('notes.txt', 'Notes')), waitForAlert()],
    chooseFile('backup:restore.choose', 'test/fixtures/backups/format-1-encrypted.arzi'),
    [
      chooseFile('backup:restore.chooseAnother', 'test/fixtures/backups/format-1-unencrypted.arzi'),
      waitForText('backup:preview.title'),
    ],
    [
      'backup:conflict.question',
      pressControl('backup:conflict.useBackup.label', { role: 'radio' }),
      pressLastButton,
    ],
    [holdStorage, 'backup:replace.confirm', waitForText('backup:phase.restoring')],
    [releaseStorage, waitForText('backup:result.title')],
  ],
  [
    'register/import',
    [
      chooseFile('register:import.choose', buildFile('empty.csv', '')),
      waitForAlert('register:import.refused'),
    ],
    [
      chooseFile('register:import.choose', REGISTER_WITH_FAULTS),
      waitForText('register:preview.tab.faults'),
    ],
    pressControl('register:preview.tab.faults', { role: 'radio' }),
    pressControl('register:preview.tab.columns', { role: 'radio' }),
    [holdStorage, pressLastButton, waitForText('register:import.saving')],
    [releaseStorage, waitForText('register:import.openDesk')],
  ],
  ['packs', ['packs:download', waitForText('common:action.delete')], 'common:action.delete'],
  ['search', [fillField('first appeal'), waitForText('liveSearch:notReviewed')]],
  [
    'sign-in',
    [
      enterEmailAddress,
      'account:email.submit',
      waitForText('account:code.headline'),
      fillField('123'),
      pressLastButton,
      waitForAlert(),
    ],
  ],
  [
    'ai/draft',
    [
      'ai:consent.allow',
      fillField('My ration card is late'),
      'ai:tool.draft.submit',
      waitForText('ai:signIn.title'),
    ],
    [
      'ai:signIn.confirm',
      waitForText('account:email.headline'),
      signIn,
      'ai:tool.draft.submit',
      waitForText('ai:result.label'),
    ],
    'ai:questions.use',
    ['common:action.close', 'ai:report.open'],
    [
      stubError('/ai/report', 'rateLimited', 3600),
      'ai:report.submit',
      waitForAlert('ai:report.rateLimited'),
    ],
  ],
  [
    'ai/photo',
    [
      'ai:consent.allow',
      chooseFile('ai:tool.photo.library', 'assets/icon.png'),
      'ai:tool.photo.submit',
      waitForText('ai:result.label'),
    ],
    'ai:note.save',
    [pressLastButton, waitForText('ai:note.saved')],
  ],
  [
    'ai/voice',
    ['ai:consent.allow', 'ai:tool.voice.start', waitForText('ai:tool.voice.stop')],
    ['ai:tool.voice.stop', waitForText('ai:tool.voice.recorded')],
  ],
  ['settings', waitForText('account:signOut.caption'), 'account:deletion.title'],
];

/** Needs the session and the consent that `TASK_VIEWS` leave. Its last view shows a skeleton. */
export const AI_REQUEST_VIEWS = [
  [
    'ai/explain',
    [
      stubError('/ai/explain', 'quotaExceeded', 7200),
      fillField('The information is exempt under section 8(1)(j).'),
      'ai:tool.explain.submit',
      waitForAlert('ai:failure.quotaExceeded.title'),
    ],
    [holdRequests, 'ai:tool.explain.submit', waitForText('ai:input.pending')],
  ],
];
