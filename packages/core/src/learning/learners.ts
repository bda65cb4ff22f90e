import { z } from 'zod';

import {
  adoptCourseRecord,
  type CourseRecord,
  courseRecordSchema,
  type CourseRecordUpdate,
  createCourseRecord,
} from './courseRecord';

const learnerSchema = z.object({
  holderName: z.string().optional(),
  lastCourseId: z.string().optional(),
  courses: z.array(courseRecordSchema),
});

const ownerSchema = z.object({ userId: z.string(), email: z.string() });

/** Every learner of a device. They share one stored record, so that adoption is one atomic write. */
export const learnersSchema = z.object({
  anonymous: learnerSchema,
  /** By user id. */
  accounts: z.record(z.string(), learnerSchema),
  /** The account that new progress belongs to. It outlasts an expired token, but not a sign-out. */
  owner: ownerSchema.optional(),
});

export type Learner = z.infer<typeof learnerSchema>;
export type Learners = z.infer<typeof learnersSchema>;
export type Owner = z.infer<typeof ownerSchema>;
type LearnerUpdate = (learner: Learner) => Learner;

const EMPTY_LEARNER: Learner = { courses: [] };

export function createLearners(): Learners {
  return { anonymous: EMPTY_LEARNER, accounts: {} };
}

export function getCourseRecord(learner: Learner, courseId: string): CourseRecord {
  return (
    learner.courses.find((record) => record.courseId === courseId) ?? createCourseRecord(courseId)
  );
}

export function updateCourseRecord(
  learner: Learner,
  courseId: string,
  update: CourseRecordUpdate,
): Learner {
  const otherRecords = learner.courses.filter((record) => record.courseId !== courseId);
  return { ...learner, courses: [...otherRecords, update(getCourseRecord(learner, courseId))] };
}

/** The name last typed on this device, or else that of a restored certificate. */
export function getHolderName({ holderName, courses }: Learner): string {
  return holderName ?? courses.find((record) => record.certificate)?.certificate?.holderName ?? '';
}

export function getActiveLearner({ anonymous, accounts, owner }: Learners): Learner {
  return owner ? (accounts[owner.userId] ?? EMPTY_LEARNER) : anonymous;
}

/** Does nothing for a removed account, so that a late response cannot restore its data. */
export function updateAccountLearner(
  learners: Learners,
  userId: string,
  update: LearnerUpdate,
): Learners {
  const learner = learners.accounts[userId];
  if (!learner) return learners;
  return { ...learners, accounts: { ...learners.accounts, [userId]: update(learner) } };
}

export function updateActiveLearner(learners: Learners, update: LearnerUpdate): Learners {
  return learners.owner
    ? updateAccountLearner(learners, learners.owner.userId, update)
    : { ...learners, anonymous: update(learners.anonymous) };
}

/** Makes the signed-in `account`, if any, the owner, and moves the anonymous progress into it. */
export function activateAccount(learners: Learners, account: Owner | undefined): Learners {
  if (!account || learners.owner?.userId === account.userId) return learners;
  const { courses, ...anonymousFields } = learners.anonymous;
  const learner = courses.reduce<Learner>(
    (merged, anonymousRecord) =>
      updateCourseRecord(merged, anonymousRecord.courseId, (record) =>
        adoptCourseRecord(record, anonymousRecord),
      ),
    { ...(learners.accounts[account.userId] ?? EMPTY_LEARNER), ...anonymousFields },
  );
  return {
    anonymous: EMPTY_LEARNER,
    accounts: { ...learners.accounts, [account.userId]: learner },
    owner: account,
  };
}

/** Hides the owner's progress and queue until that account signs in again. */
export function deactivateAccount(learners: Learners): Learners {
  return learners.owner ? { ...learners, owner: undefined } : learners;
}

export function removeAccount(learners: Learners, userId: string): Learners {
  const { [userId]: removedLearner, ...accounts } = learners.accounts;
  if (!removedLearner) return learners;
  return {
    ...learners,
    accounts,
    owner: learners.owner?.userId === userId ? undefined : learners.owner,
  };
}
