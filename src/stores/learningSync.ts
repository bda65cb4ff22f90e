import type { AttemptUpload, ProgressUpdate } from '@arzi/core/api/progress';
import {
  applyCertificate,
  applyProgress,
  type AssessmentResult,
  type CourseRecord,
  type CourseRecordUpdate,
  dequeueUpdate,
} from '@arzi/core/learning/courseRecord';
import type { CourseProgress } from '@arzi/core/learning/progress';

import { hasErrorCode } from '@/services/api/apiError';
import { fetchCertificates, requestCertificate } from '@/services/api/certificates';
import type { ApiClient } from '@/services/api/client';
import { fetchProgress, putProgress } from '@/services/api/progress';

/** `client` and `updateRecord` are bound to one account, whichever is signed in later. */
export interface SyncContext {
  client: ApiClient;
  updateRecord: (courseId: string, update: CourseRecordUpdate) => Promise<void>;
  onClaimRefused: (courseId: string) => void;
}

function isPermanentRefusal(error: unknown): boolean {
  return hasErrorCode(error, 'invalidRequest', 'invalidAttempt', 'assessmentNotPassed', 'notFound');
}

function createAttemptUpdate({ id, at, answers }: AttemptUpload): ProgressUpdate {
  return { completedLessonIds: [], attempt: { id, at, answers } };
}

async function uploadUpdate(
  { client, updateRecord }: SyncContext,
  courseId: string,
  update: ProgressUpdate,
): Promise<CourseProgress> {
  const progress = await putProgress(client, courseId, update);
  await updateRecord(courseId, (record) => dequeueUpdate(applyProgress(record, progress), update));
  return progress;
}

async function claimCertificate(context: SyncContext, pass: AssessmentResult): Promise<void> {
  const { courseId, holderName } = pass;
  const { latestAttempt } = await uploadUpdate(context, courseId, createAttemptUpdate(pass));
  if (latestAttempt && !latestAttempt.passed && !latestAttempt.id.startsWith(pass.id)) {
    // The server holds a later failure, as from another device, and checks only the latest attempt.
    const timeMs = Date.parse(latestAttempt.at) + 1;
    const resubmission = {
      ...pass,
      id: `${pass.id}-${timeMs}`,
      at: new Date(timeMs).toISOString(),
    };
    await uploadUpdate(context, courseId, createAttemptUpdate(resubmission));
  }
  const certificate = await requestCertificate(context.client, { courseId, holderName });
  await context.updateRecord(courseId, (record) => applyCertificate(record, certificate));
}

/** Claims the pass first. A transient failure rejects, which holds back the later writes. */
async function uploadCourse(context: SyncContext, record: CourseRecord): Promise<void> {
  const { courseId, unclaimedPass, pendingLessonIds, result, isResultPending } = record;
  if (unclaimedPass) {
    await claimCertificate(context, unclaimedPass).catch((error: unknown) => {
      if (!isPermanentRefusal(error)) throw error;
      context.onClaimRefused(courseId);
    });
  }
  const updates: ProgressUpdate[] = [];
  if (pendingLessonIds.length > 0) updates.push({ completedLessonIds: pendingLessonIds });
  if (result && isResultPending && result.id !== unclaimedPass?.id) {
    updates.push(createAttemptUpdate(result));
  }
  for (const update of updates) {
    await uploadUpdate(context, courseId, update).catch((error: unknown) => {
      if (!isPermanentRefusal(error)) throw error;
      return context.updateRecord(courseId, (latest) => dequeueUpdate(latest, update));
    });
  }
}

/** Uploads the pending writes of `records`, each course independently, then merges the server's state. */
export async function syncAccount(context: SyncContext, records: CourseRecord[]): Promise<void> {
  const { client, updateRecord } = context;
  await Promise.allSettled(records.map((record) => uploadCourse(context, record)));
  const [progressList, certificates] = await Promise.all([
    fetchProgress(client),
    fetchCertificates(client),
  ]);
  for (const certificate of certificates) {
    await updateRecord(certificate.courseId, (record) => applyCertificate(record, certificate));
  }
  for (const progress of progressList) {
    await updateRecord(progress.courseId, (record) => applyProgress(record, progress));
  }
}
