import {
  certificateListSchema,
  certificateRequestSchema,
  certificateSchema,
} from '@arzi/core/api/certificates';

import { getSession } from '../auth/requireSession';
import { requireCourse } from '../content/content';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import type { RouteScope } from '../http/routeRegistrar';
import { getProgress } from '../progress/repository';
import { createCertificateRepository } from './repository';

export function registerCertificateRoutes(scope: RouteScope, dependencies: Dependencies): void {
  const repository = createCertificateRepository(dependencies);

  scope.get(
    '/certificates',
    { schema: { summary: 'List own certificates', response: { 200: certificateListSchema } } },
    (request) => repository.listByUser(getSession(request).userId),
  );

  scope.post(
    '/certificates',
    {
      schema: {
        summary: 'Issue the certificate for a course, or return the one already issued',
        body: certificateRequestSchema,
        response: { 200: certificateSchema },
      },
    },
    async (request) => {
      const { userId } = getSession(request);
      const course = requireCourse(dependencies.content, request.body.courseId);

      // A retry after a lost reply gets its certificate even if a failed retake came in between.
      const ownCertificates = await repository.listByUser(userId);
      const existingCertificate = ownCertificates.find(({ courseId }) => courseId === course.id);
      if (existingCertificate) return existingCertificate;

      const { latestAttempt } = await getProgress(dependencies.database, userId, course);
      if (!latestAttempt?.passed) {
        throw new ApiError(
          'assessmentNotPassed',
          `Latest attempt is missing or below passMark ${course.passMark}`,
        );
      }
      return repository.issueCertificate(userId, request.body);
    },
  );
}
