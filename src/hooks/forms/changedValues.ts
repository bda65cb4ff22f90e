import { areValuesEqual } from './areValuesEqual';

type ValueMap = Record<string, unknown>;

function isValueMap(value: unknown): value is ValueMap {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function listChangedEntries(values: ValueMap, defaultValues: ValueMap): [string, unknown][] {
  return Object.entries(values).filter(
    ([name, value]) => !areValuesEqual(value, defaultValues[name]),
  );
}

/**
 * The values that differ from `defaultValues`, by path: `title` or `flags.viaApio`. An object that
 * lost a member is returned whole, because JSON omits an undefined value.
 */
export function getChangedValues(values: ValueMap, defaultValues: ValueMap = {}): ValueMap {
  const entries = listChangedEntries(values, defaultValues).flatMap(([name, value]) => {
    const defaultValue = defaultValues[name];
    if (!isValueMap(value) || !isValueMap(defaultValue)) return [[name, value] as const];
    const hasLostMember = Object.keys(defaultValue).some(
      (member) => defaultValue[member] !== undefined && value[member] === undefined,
    );
    if (hasLostMember) return [[name, value] as const];
    return listChangedEntries(value, defaultValue).map(
      ([member, memberValue]) => [`${name}.${member}`, memberValue] as const,
    );
  });
  return Object.fromEntries(entries);
}

/** Skips a path whose object is no longer in `values`. */
export function applyChangedValues<Values extends ValueMap>(
  values: Values,
  changedValues: ValueMap,
): Values {
  return Object.entries(changedValues).reduce((merged, [path, value]) => {
    const [name = path, member] = path.split('.');
    if (member === undefined) return { ...merged, [name]: value };
    const parent = merged[name];
    return isValueMap(parent) ? { ...merged, [name]: { ...parent, [member]: value } } : merged;
  }, values);
}
