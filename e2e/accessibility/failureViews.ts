import { API_URL } from '../support/addresses';
import { goOffline } from '../support/app';
import { readContent } from '../support/learning';
import {
  fillField,
  pressControl,
  pressLastButton,
  runStep,
  waitForAlert,
  waitForText,
} from './steps';

const PACK_ARTICLE_PATH = `article/${readContent('packs/decisions.json').articles.en[0].id}`;

function holdRequests(page) {
  return page.route(`${API_URL}/**`, () => {});
}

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

/** Each row is a link and steps. An injected failure stays in effect for the later rows. */
export const FAILURE_VIEWS = [
  ['settings', failRender],
  ['search', [refuseRequests, fillField('first appeal'), waitForText('liveSearch:failed')]],
  [
    'sign-in',
    [
      fillField('asha@example.test'),
      'account:email.submit',
      waitForAlert('account:failure.unavailable'),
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
