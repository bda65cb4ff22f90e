export { default as cases } from './cases.json';
export { default as common } from './common.json';
export { default as deadlines } from './deadlines.json';
export { default as events } from './events.json';
export { default as home } from './home.json';
export { default as nextStep } from './nextStep.json';
export { default as reminders } from './reminders.json';
export { default as settings } from './settings.json';
