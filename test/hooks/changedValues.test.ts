import { applyChangedValues, getChangedValues } from '@/hooks/forms/changedValues';

function restoreEdit(values, defaultValues, latestValues = defaultValues) {
  const storedText = JSON.stringify(getChangedValues(values, defaultValues));
  return applyChangedValues(latestValues, JSON.parse(storedText));
}

test.each([
  ['gains a member', { stateCode: undefined }, { stateCode: 'MH' }],
  ['has a member set to undefined', { stateCode: 'MH' }, { stateCode: undefined }],
  ['loses a member', { stateCode: 'MH' }, {}],
  ['was undefined', undefined, { stateCode: 'MH' }],
  ['is an array that gets shorter', ['a', 'b'], ['b']],
])('a stored edit restores a field that %s', (_, defaultValue, value) => {
  expect(restoreEdit({ field: value }, { field: defaultValue })).toEqual({ field: value });
});

test('a changed member does not create an object that has been removed since', () => {
  const assignment = { unitName: 'Accounts', address: '' };
  const values = { assignment: { ...assignment, address: 'Room 4' } };
  expect(restoreEdit(values, { assignment }, {})).toEqual({});
});
