import type { Config } from '../config';
import { ApiError } from './apiError';

/** The value of an optional setting. A request that needs an unset one gets a 503. */
export function requireSetting<Name extends keyof Config>(
  config: Config,
  name: Name,
): NonNullable<Config[Name]> {
  const value = config[name];
  if (value === undefined) throw new ApiError('notConfigured', `${name} is not set`);
  return value;
}
