export { default as common } from './common.json';
export { default as settings } from './settings.json';
