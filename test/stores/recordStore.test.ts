import { z } from 'zod';

import { createRecordStore } from '@/stores/recordStore';

import { createFakeKeyValueStore } from '../fakes/fakeStorage';

const FORMAT = {
  key: 'counter',
  schemaVersion: 1,
  schema: z.object({ count: z.number() }),
  createDefault: () => ({ count: 0 }),
};

function incrementCount(keyValueStore) {
  return createRecordStore(keyValueStore, FORMAT)
    .getState()
    .update(({ count }) => ({ count: count + 1 }));
}

test('an update after a failed load starts from the stored value', async () => {
  const keyValueStore = createFakeKeyValueStore(
    new Map([['counter', '{"schemaVersion":1,"count":7}']]),
  );
  keyValueStore.getItem.mockRejectedValueOnce(new Error('database is locked'));
  await incrementCount(keyValueStore);
  expect(keyValueStore.entries.get('counter')).toBe('{"schemaVersion":1,"count":8}');
});

test('a newer record is never replaced', async () => {
  const keyValueStore = createFakeKeyValueStore(new Map([['counter', '{"schemaVersion":2}']]));
  await expect(incrementCount(keyValueStore)).rejects.toMatchObject({ reason: 'newerFormat' });
  expect(keyValueStore.setItem).not.toHaveBeenCalled();
});

test('a damaged record is copied before it is replaced', async () => {
  const keyValueStore = createFakeKeyValueStore(new Map([['counter', '{"count":']]));
  await incrementCount(keyValueStore);
  expect([...keyValueStore.entries.values()]).toEqual([
    '{"schemaVersion":1,"count":1}',
    '{"count":',
  ]);
});
