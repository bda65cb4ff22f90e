import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { verifiedCertificateSchema } from '@arzi/core/api/certificates';
import { parseVerifyCode } from '@arzi/core/learning/verifyCode';

import { findCourse } from '../content/content';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { handleError, prepareErrorReply } from '../http/errorHandler';
import { getRequestLanguage } from '../http/language';
import { sendPage } from '../http/page';
import type { RouteScope } from '../http/routeRegistrar';
import { createCertificateRepository } from './repository';
import { createVerificationErrorPage, createVerificationPage } from './verificationPage';

function prefersHtml(request: FastifyRequest): boolean {
  return request.types(['application/json', 'text/html']) === 'text/html';
}

export function registerVerificationRoutes(scope: RouteScope, dependencies: Dependencies): void {
  const repository = createCertificateRepository(dependencies);

  scope.setErrorHandler((error, request, reply) => {
    if (!prefersHtml(request)) return handleError(error, request, reply);
    const { code } = prepareErrorReply(error, reply);
    return sendPage(reply, createVerificationErrorPage(code, getRequestLanguage(request)));
  });

  scope.get(
    '/certificates/:verifyCode',
    {
      schema: {
        summary: 'Verify a certificate; a client that prefers text/html gets a page',
        params: z.object({ verifyCode: z.string() }),
        response: { 200: verifiedCertificateSchema },
      },
    },
    async (request, reply) => {
      const verifyCode = parseVerifyCode(request.params.verifyCode);
      const certificate = verifyCode && (await repository.findByCode(verifyCode));
      if (!certificate) throw new ApiError('notFound', 'Unknown verifyCode');

      const language = getRequestLanguage(request);
      // A certificate stays valid after its course is withdrawn.
      const course = findCourse(dependencies.content, certificate.courseId, language);
      const result = { ...certificate, courseTitle: course?.title ?? certificate.courseId };
      if (prefersHtml(request)) return sendPage(reply, createVerificationPage(result, language));
      return reply.header('Cache-Control', 'no-store').send(result);
    },
  );
}
