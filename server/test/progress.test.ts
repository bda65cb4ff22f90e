import { beforeEach, describe, expect, it } from 'vitest';

import { setUpBackend, START_TIME } from './support/backend';
import { createAttempt } from './support/content';
import { countStatuses, expectError, sendConcurrently } from './support/responses';

const backend = setUpBackend();
let api;
let user;

beforeEach(async () => {
  api = await backend.createApi();
  user = await api.signIn();
});

async function uploadAttempt(attempt, client = user) {
  return (await client.put('/progress/basics', { attempt })).json().latestAttempt;
}

describe('lessons', () => {
  it('merges concurrent writes from two phones and restores them on a third', async () => {
    const clients = [user, await api.signIn()];
    const responses = await sendConcurrently(20, (index) =>
      clients[index % 2].put('/progress/basics', {
        completedLessonIds: index % 2 ? ['lesson-2', 'lesson-1'] : ['lesson-1', 'lesson-0'],
      }),
    );
    expect(countStatuses(responses)).toEqual({ 200: 20 });
    expect((await (await api.signIn()).get('/progress')).json()).toEqual([
      {
        courseId: 'basics',
        completedLessonIds: ['lesson-0', 'lesson-1', 'lesson-2'],
        latestAttempt: null,
      },
    ]);
  });

  it('keeps accounts apart, also when attempt ids are equal', async () => {
    await user.put('/progress/basics', {
      completedLessonIds: ['lesson-0'],
      attempt: createAttempt('a', 9),
    });
    const otherUser = await api.signIn('ravi@example.org');
    expect((await otherUser.get('/progress')).json()).toEqual([]);
    expect(await uploadAttempt(createAttempt('a', 2), otherUser)).toMatchObject({ score: 20 });
  });

  it('ignores an unknown lesson and refuses an unknown course', async () => {
    const response = await user.put('/progress/basics', {
      completedLessonIds: ['removed', 'lesson-3'],
    });
    expect(response.json().completedLessonIds).toEqual(['lesson-3']);
    expectError(await user.put('/progress/missing', {}), 404, 'notFound');
  });
});

describe('attempts', () => {
  it('grades the answers and ignores a forged score', async () => {
    const attempt = { ...createAttempt('a', 6), score: 100, passed: true };
    expect(await uploadAttempt(attempt)).toEqual({
      id: 'a',
      courseId: 'basics',
      score: 60,
      passed: false,
      at: attempt.at,
    });
  });

  const [, ...nineAnswers] = createAttempt('a', 10).answers;

  it.each([
    ['too few', nineAnswers],
    ['repeated', [...nineAnswers, nineAnswers[0]]],
    ['unknown', [...nineAnswers, { questionId: 'missing', optionIndex: 0 }]],
  ])('refuses %s questions and stores nothing', async (_, answers) => {
    const update = {
      completedLessonIds: ['lesson-0'],
      attempt: { ...createAttempt('a', 10), answers },
    };
    expectError(await user.put('/progress/basics', update), 400, 'invalidAttempt');
    expect((await user.get('/progress')).json()).toEqual([]);
  });

  it('changes nothing on a replay after a lost reply, even an altered one', async () => {
    const expected = await uploadAttempt(createAttempt('a', 5));
    backend.advanceClock(1_000);
    expect(await uploadAttempt(createAttempt('a', 5))).toEqual(expected);
    expect(await uploadAttempt(createAttempt('a', 10, START_TIME))).toEqual(expected);
  });

  it("keeps a newer attempt when another phone's queue delivers an older one", async () => {
    await uploadAttempt(createAttempt('newer', 8, '2026-03-01T10:00:00Z'));
    const olderAttempt = createAttempt('older', 3, '2026-03-01T15:00:00+05:30');
    expect(await uploadAttempt(olderAttempt, await api.signIn())).toMatchObject({ id: 'newer' });
  });

  it('orders attempts with equal times by first arrival', async () => {
    await uploadAttempt(createAttempt('z', 3));
    await uploadAttempt(createAttempt('a', 8));
    expect(await uploadAttempt(createAttempt('z', 3))).toMatchObject({ id: 'a' });
  });

  it('lets a retake follow an attempt from a clock that runs ahead', async () => {
    const futureAttempt = createAttempt('future', 3, '2099-01-01T00:00:00Z');
    expect(await uploadAttempt(futureAttempt)).toMatchObject({ at: START_TIME });
    backend.advanceClock(120_000);
    await uploadAttempt(createAttempt('retake', 8, '2026-03-01T20:01:00Z'));
    expect(await uploadAttempt(futureAttempt)).toMatchObject({ id: 'retake' });
  });

  it('accepts a time before the range of PostgreSQL', async () => {
    const attempt = await uploadAttempt(createAttempt('a', 7, '0000-01-01T00:00:00Z'));
    expect(attempt.at).toBe('1970-01-01T00:00:00.000Z');
  });
});
