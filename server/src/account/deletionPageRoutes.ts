import formBody from '@fastify/formbody';
import { z } from 'zod';

import { emailSchema } from '@arzi/core/api/auth';

import { sendEmailCode, verifyEmailCode } from '../auth/emailCodes';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { prepareErrorReply } from '../http/errorHandler';
import { getRequestLanguage } from '../http/language';
import { sendPage } from '../http/page';
import type { RouteScope } from '../http/routeRegistrar';
import { createCodePage, createDeletedPage, createEmailPage } from './deletionPage';
import { deleteAccount } from './repository';

const PAGE_PATH = '/account/delete';

/** The values are validated in the handler, so that a refusal shows the form with what was typed. */
const formSchema = z.object({ email: z.string(), code: z.string().optional() });

/** Account deletion without the app: one form mails a code, and a second one takes it. */
export async function registerDeletionPageRoutes(
  scope: RouteScope,
  dependencies: Dependencies,
): Promise<void> {
  await scope.register(formBody);

  scope.get(PAGE_PATH, { schema: { hide: true } }, (request, reply) =>
    sendPage(reply, createEmailPage({ language: getRequestLanguage(request), email: '' })),
  );

  scope.post(PAGE_PATH, { schema: { hide: true, body: formSchema } }, async (request, reply) => {
    const form = request.body;
    const language = getRequestLanguage(request);
    try {
      const email = emailSchema.safeParse(form.email).data;
      if (!email) throw new ApiError('invalidRequest', 'Malformed email');
      if (form.code === undefined) {
        await sendEmailCode(dependencies, request, email, 'deleteAccount');
        return sendPage(reply, createCodePage({ language, email }));
      }
      await verifyEmailCode(dependencies, request, { email, code: form.code }, 'deleteAccount');
      await deleteAccount(dependencies.database, email);
      return sendPage(reply, createDeletedPage(language));
    } catch (error) {
      const errorCode = prepareErrorReply(error, reply).code;
      const createFormPage = form.code === undefined ? createEmailPage : createCodePage;
      return sendPage(reply, createFormPage({ language, email: form.email, errorCode }));
    }
  });
}
