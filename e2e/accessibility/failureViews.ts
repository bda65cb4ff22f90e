import { listOpenCases } from '@arzi/core/caseSearch/filterCases';

import { API_URL } from '../support/addresses';
import { goOffline } from '../support/app';
import { readContent } from '../support/learning';
import {
  answerPasscodePrompt,
  chooseFile,
  fillField,
  holdRequests,
  pressControl,
  pressLastButton,
  runStep,
  stubError,
  waitForAlert,
  waitForText,
} from './steps';
import { STORED_DATA } from './storedData';

const PACK_ARTICLE_PATH = `article/${readContent('packs/decisions.json').articles.en[0].id}`;

function refuseRequests(page) {
  return page.route(`${API_URL}/**`, (route) => route.abort('connectionrefused'));
}

/** Runs in the page. */
function breakStorageMethod(methodName) {
  IDBObjectStore.prototype[methodName] = () => {
    throw new Error(`Injected failure of ${methodName}`);
  };
}

function failWrites(page) {
  return page.evaluate(breakStorageMethod, 'put');
}

function relaunchWithBrokenMethod(methodName) {
  return async (page) => {
    await page.addInitScript(breakStorageMethod, methodName);
    await page.context().setOffline(false);
    await page.reload();
  };
}

/** Opens About while splitting its title into words throws. */
async function failRender(page, t) {
  const restoreSplit = await page.evaluateHandle((title) => {
    const { split } = String.prototype;
    const setSplit = (value) => Object.assign(String.prototype, { split: value });
    setSplit(function splitOrThrow(...parameters) {
      if (String(this) === title) throw new Error('Injected render error');
      return split.apply(this, parameters);
    });
    return () => void setSplit(split);
  }, t('settings:about.title'));
  await runStep(page, t, ['settings:about.title', waitForAlert('common:renderFailure.title')]);
  await restoreSplit.evaluate((restore) => restore());
}

function pressBulkClose(page, t) {
  const count = listOpenCases(STORED_DATA.cases).length;
  return pressControl('desk:close.action', { count })(page, t);
}

/** Each row is a link and steps. An injected failure stays in effect for the later rows. */
export const FAILURE_VIEWS = [
  ['settings', failRender],
  [
    'settings',
    [
      answerPasscodePrompt('noPasscode'),
      pressControl('appLock:title', { role: 'checkbox' }),
      waitForAlert('appLock:noPasscode'),
    ],
  ],
  ['search', [refuseRequests, fillField('first appeal'), waitForText('liveSearch:failed')]],
  [
    'sign-in',
    [
      fillField('asha@example.test'),
      'account:email.submit',
      waitForAlert('account:failure.unavailable'),
    ],
    [
      stubError('/auth/**', 'rateLimited', 600),
      'account:email.submit',
      waitForAlert('account:failure.rateLimited'),
    ],
  ],
  [
    'certificates/check',
    [
      fillField('7K4M-92QD-7K4M'),
      pressLastButton,
      waitForAlert('learning:check.unavailable.title'),
    ],
  ],
  ['packs', ['packs:download', waitForAlert('packs:failure.network')]],
  [PACK_ARTICLE_PATH, waitForAlert('packs:content.server.title', { isInViewport: false })],
  ['ai', [goOffline, waitForAlert('ai:failure.offline.title')]],
  ['packs', waitForAlert('packs:offline')],
  ['search', [fillField('zzzzzz'), waitForText('guide:search.offline')]],
  ['book/rti-act/section-6', waitForAlert('packs:content.offline.title')],
  [
    'case/overdue/event?type=closed',
    [failWrites, pressLastButton, waitForAlert('common:save.error.device')],
  ],
  [
    'cases',
    [
      'desk:menu',
      'desk:selection.start',
      'desk:selection.all',
      pressBulkClose,
      'desk:close.confirm',
      waitForAlert('common:save.error.device'),
    ],
    'common:action.close',
  ],
  [
    'restore',
    [
      chooseFile('backup:restore.choose', 'test/fixtures/backups/format-1-unencrypted.arzi'),
      'backup:preview.submit',
      waitForAlert(),
    ],
  ],
  [
    'draft/step1',
    [fillField('Jal Board', -1), waitForAlert('common:save.error.device', { isInViewport: false })],
    'common:action.goBack',
    'common:unsaved.discard',
  ],
  [
    'settings',
    [
      pressControl('settings:theme.system', { role: 'radio' }),
      waitForAlert('common:save.error.device'),
    ],
  ],
  [
    'register/import',
    [
      chooseFile('register:import.choose', 'packages/core/test/fixtures/register.csv'),
      waitForText('register:preview.overline'),
      pressLastButton,
      waitForAlert('register:import.interrupted'),
    ],
  ],
  [
    '',
    [
      relaunchWithBrokenMethod('getAllKeys'),
      waitForAlert('common:loadFailure.title', { isInViewport: false }),
    ],
  ],
  [
    'cases',
    waitForAlert('common:loadFailure.title'),
    // Without the profile, the message is in the device's language.
    [relaunchWithBrokenMethod('get'), waitForAlert()],
  ],
];

function waitForSkeleton(page, t) {
  return page.getByRole('progressbar', { name: t('common:loading') }).waitFor();
}

/** Views that wait for the server. */
export const LOADING_VIEWS = [
  ['packs', [holdRequests, 'packs:download', waitForText('common:action.cancel')]],
  [PACK_ARTICLE_PATH, waitForSkeleton],
];
