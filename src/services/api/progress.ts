import { progressListSchema, type ProgressUpdate } from '@arzi/core/api/progress';
import { type CourseProgress, courseProgressSchema } from '@arzi/core/learning/progress';

import type { ApiClient } from './client';

export function fetchProgress(client: ApiClient): Promise<CourseProgress[]> {
  return client.sendRequest({
    url: '/progress',
    authenticated: true,
    responseSchema: progressListSchema,
  });
}

export function putProgress(
  client: ApiClient,
  courseId: string,
  data: ProgressUpdate,
): Promise<CourseProgress> {
  return client.sendRequest({
    method: 'PUT',
    url: `/progress/${courseId}`,
    data,
    authenticated: true,
    responseSchema: courseProgressSchema,
  });
}
