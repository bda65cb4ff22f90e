import { toNestErrors } from '@hookform/resolvers';
import type { FieldValues, Resolver } from 'react-hook-form';

export type FieldMessage = readonly [path: string, message: string];

/** Adapts `validate` to react-hook-form. Of several messages for one field, the first is kept. */
export function createResolver<Values extends FieldValues>(
  validate: (values: Values) => FieldMessage[],
): Resolver<Values> {
  return (values, _context, options) => {
    const errors = validate(values).map(
      ([path, message]) => [path, { type: 'validate', message }] as const,
    );
    if (errors.length === 0) return { values, errors: {} };
    return { values: {}, errors: toNestErrors(Object.fromEntries(errors.reverse()), options) };
  };
}
