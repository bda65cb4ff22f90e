import type { FieldValues } from 'react-hook-form';

export function areValuesEqual(left: FieldValues, right: FieldValues | undefined): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}
