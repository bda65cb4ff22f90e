import { adoptCourseRecord } from '../learning/courseRecord';
import { type Learner, type Learners, updateActiveLearner } from '../learning/learners';

function mergeLearner(local: Learner | undefined, restored: Learner): Learner {
  const courses = new Map(restored.courses.map((record) => [record.courseId, record]));
  for (const record of local?.courses ?? []) {
    const restoredRecord = courses.get(record.courseId) ?? record;
    const certificate = record.certificate ?? restoredRecord.certificate;
    courses.set(record.courseId, adoptCourseRecord({ ...restoredRecord, certificate }, record));
  }
  return { ...restored, ...local, courses: [...courses.values()] };
}

/** Omits the owner's email, and the progress of other accounts that used the device. */
export function selectOwnLearners({ anonymous, accounts, owner }: Learners): Learners {
  const ownAccounts = Object.entries(accounts).filter(([userId]) => userId === owner?.userId);
  return { anonymous, accounts: Object.fromEntries(ownAccounts) };
}

/**
 * An account's progress stays under its user id, hidden until that account signs in. Progress made
 * without an account joins the active learner, as it would on signing in.
 */
export function mergeLearners(local: Learners, restored: Learners): Learners {
  const restoredAccounts = Object.entries(restored.accounts).map(
    ([userId, learner]) => [userId, mergeLearner(local.accounts[userId], learner)] as const,
  );
  const accounts = { ...local.accounts, ...Object.fromEntries(restoredAccounts) };
  return updateActiveLearner({ ...local, accounts }, (learner) =>
    mergeLearner(learner, restored.anonymous),
  );
}
