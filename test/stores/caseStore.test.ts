import fc from 'fast-check';

import { createCaseStore } from '@/stores/caseStore';
import { createStoreRegistry } from '@/stores/storeRegistry';

import { createFakeServices } from '../fakes/fakeServices';
import { buildCase } from '../fixtures/storedData';

async function openStore(services) {
  const store = createStoreRegistry(services).resolve(createCaseStore);
  await store.getState().reload();
  return store;
}

async function createStoreWithCases(...records) {
  const services = createFakeServices();
  const store = await openStore(services);
  await store.getState().addCases(records);
  return { services, store, ...store.getState() };
}

function appendNote(text) {
  return (record) => ({
    ...record,
    notes: [
      ...record.notes,
      { id: `note-${record.notes.length}`, text, createdAt: record.createdAt },
    ],
  });
}

test('any text survives the storage round trip', async () => {
  const codeUnit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));
  const text = fc.oneof(fc.string({ unit: 'grapheme' }), fc.string({ unit: codeUnit }));
  await fc.assert(
    fc.asyncProperty(text, fc.array(text), fc.array(text), async (title, questions, references) => {
      const record = buildCase({
        title,
        draft: {
          questions: questions.map((question, index) => ({ id: `${index}`, text: question })),
        },
        events: references.map((referenceNumber) => ({
          type: 'received',
          date: '2026-03-01',
          referenceNumber,
        })),
      });
      const { services } = await createStoreWithCases(record);
      expect((await openStore(services)).getState().cases.get(record.id)).toEqual(record);
    }),
  );
});

test('concurrent updates each apply to the latest record', async () => {
  const { services, updateCase } = await createStoreWithCases(buildCase({ id: 'a' }));
  await Promise.all(['one', 'two', 'three'].map((text) => updateCase('a', appendNote(text))));
  const { notes } = (await openStore(services)).getState().cases.get('a');
  expect(notes.map((note) => note.text)).toEqual(['one', 'two', 'three']);
});

test('a failed write changes no state and does not block the next write', async () => {
  const { services, store, updateCase } = await createStoreWithCases(buildCase({ id: 'a' }));
  services.keyValueStore.setItem.mockRejectedValueOnce(new Error('disk is full'));
  await expect(updateCase('a', appendNote('rejected'))).rejects.toThrow('disk is full');
  await updateCase('a', appendNote('stored'));
  expect(store.getState().cases.get('a').notes).toMatchObject([{ text: 'stored' }]);
});

test('damaged and newer records are reported, kept and never overwritten', async () => {
  const { services } = await createStoreWithCases(buildCase({ id: 'a' }));
  services.keyValueStore.entries
    .set('case:b', '{"schemaVersion":1,"id"')
    .set('case:c', '{"schemaVersion":99}');
  const state = (await openStore(services)).getState();
  expect([...state.cases.keys()]).toEqual(['a']);
  expect(Object.fromEntries(state.unreadableCases)).toEqual({ b: 'damaged', c: 'newer' });
  await expect(state.addCases([buildCase({ id: 'c' })])).rejects.toThrow('already exists');
  expect(services.keyValueStore.entries.get('case:c')).toBe('{"schemaVersion":99}');
});

test('a row that fails the batch read loses no other case', async () => {
  const { services, store, reload } = await createStoreWithCases(
    buildCase({ id: 'a' }),
    buildCase({ id: 'b' }),
  );
  services.keyValueStore.multiGet.mockRejectedValue(
    new Error('Row too big to fit into CursorWindow'),
  );
  services.keyValueStore.getItem.mockRejectedValueOnce(
    new Error('Row too big to fit into CursorWindow'),
  );
  await reload();
  expect([...store.getState().cases.keys()]).toEqual(['b']);
  expect([...store.getState().unreadableCases.keys()]).toEqual(['a']);
});

test('a case above 900 KB refuses new text but takes an event', async () => {
  const { store, updateCase } = await createStoreWithCases(
    appendNote('क'.repeat(301_000))(buildCase({ id: 'a' })),
  );
  await expect(updateCase('a', appendNote('more'))).rejects.toMatchObject({
    reason: 'caseTooLarge',
  });
  await updateCase('a', (record) => ({
    ...record,
    events: [{ id: 'e', type: 'filed', date: '2026-03-01' }],
  }));
  expect(store.getState().cases.get('a').events).toHaveLength(1);
});

test('a pending save brings back neither a deleted case nor deleted local data', async () => {
  const services = createFakeServices();
  const registry = createStoreRegistry(services);
  const { addCases, deleteCase, updateCase } = registry.resolve(createCaseStore).getState();
  await Promise.all([
    addCases([buildCase({ id: 'a' })]),
    deleteCase('a'),
    updateCase('a', appendNote('late')),
  ]);
  registry.close();
  await addCases([buildCase({ id: 'b' })]);
  expect(services.keyValueStore.entries.size).toBe(0);
});
