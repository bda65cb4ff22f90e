import fc from 'fast-check';

import { createCaseStore } from '@/stores/caseStore';
import { createStoreRegistry } from '@/stores/storeRegistry';

import { createFakeServices } from '../fakes/fakeServices';
import { failWrites } from '../fakes/fakeStorage';
import { buildDailyCases } from '../fixtures/reminderCases';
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

describe('a bulk write', () => {
  const records = buildDailyCases(250);
  const caseIds = records.map(({ id }) => id);

  /** Also asserts that a relaunch loads the same cases. */
  async function listCases({ services, store }) {
    expect((await openStore(services)).getState().cases).toEqual(store.getState().cases);
    return [...store.getState().cases.values()];
  }

  async function listUnchangedIds(context) {
    return (await listCases(context)).filter(({ notes }) => !notes.length).map(({ id }) => id);
  }

  test('makes one storage call, state change and progress report for each batch', async () => {
    const context = await createStoreWithCases();
    const caseCounts = [];
    const completedCounts = [];
    context.store.subscribe(
      ({ cases }, previous) => cases !== previous.cases && caseCounts.push(cases.size),
    );
    await context.addCases(records, ({ completedCount }) => completedCounts.push(completedCount));
    expect(context.services.keyValueStore.multiSet).toHaveBeenCalledTimes(3);
    expect(caseCounts).toEqual([100, 200, 250]);
    expect(completedCounts).toEqual(caseCounts);
    expect(await listCases(context)).toEqual(records);
  });

  test('lets another write run between its batches, and keeps that change', async () => {
    const { store, updateCase, updateCases } = await createStoreWithCases(...records);
    await Promise.all([
      updateCases(caseIds, appendNote('bulk')),
      updateCase('case-249', appendNote('single')),
    ]);
    expect(store.getState().cases.get('case-249').notes).toMatchObject([
      { text: 'single' },
      { text: 'bulk' },
    ]);
  });

  test.each([
    ['is reverted', undefined, 100],
    ['cannot be read back', 'multiGet', 100],
    ['cannot be reverted', 'multiRemove', 199],
  ])(
    'of new cases can be completed after a failed batch that %s',
    async (_, failingMethod, expectedCount) => {
      const context = await createStoreWithCases();
      const { keyValueStore } = context.services;
      failWrites(keyValueStore, (key) => key === 'case:case-150');
      keyValueStore[failingMethod]?.mockRejectedValueOnce(new Error('I/O error'));
      await expect(context.addCases(records)).rejects.toThrow('disk is full');
      expect(await listCases(context)).toHaveLength(expectedCount);

      failWrites(keyValueStore, () => false);
      await context.addCases(records.filter(({ id }) => !context.store.getState().cases.has(id)));
      expect(await listCases(context)).toHaveLength(250);
    },
  );

  test('reverts nothing after a transaction that stored nothing', async () => {
    const context = await createStoreWithCases(...records);
    const { multiSet } = context.services.keyValueStore;
    multiSet.mockClear().mockRejectedValueOnce([new Error('database or disk is full')]);
    const errors = await context.updateCases(caseIds, appendNote('bulk'));
    expect([...errors.keys()]).toEqual(caseIds.slice(0, 100));
    expect(await listUnchangedIds(context)).toEqual([...errors.keys()]);
    expect(multiSet).toHaveBeenCalledTimes(3);
  });

  test('reports exactly the unchanged cases, whichever entries fail', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(fc.boolean()), async (failures) => {
        const context = await createStoreWithCases(...records.slice(0, 5));
        let writeIndex = 0;
        failWrites(context.services.keyValueStore, () => failures[writeIndex++]);
        const errors = await context.updateCases(caseIds.slice(0, 5), appendNote('bulk'));
        expect(await listUnchangedIds(context)).toEqual([...errors.keys()]);
      }),
    );
  });

  test('stores the rest of a batch in which one case is too large', async () => {
    const largeCase = appendNote('क'.repeat(301_000))(buildCase({ id: 'large' }));
    const context = await createStoreWithCases(largeCase, records[0]);
    const errors = await context.updateCases(['large', 'case-0'], appendNote('bulk'));
    expect([...errors]).toMatchObject([['large', { reason: 'caseTooLarge' }]]);
    expect((await listCases(context)).map(({ notes }) => notes.length)).toEqual([1, 1]);
  });
});
