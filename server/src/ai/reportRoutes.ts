import { aiReportSchema } from '@arzi/core/api/ai';

import { getSession } from '../auth/requireSession';
import type { Dependencies } from '../dependencies';
import { NO_CONTENT_RESPONSE, type RouteScope } from '../http/routeRegistrar';
import { type RateLimit, runWithinLimit } from '../limits/rateLimit';
import { DAY_MS } from '../time';

const REPORT_LIMIT: RateLimit = { name: 'reports per day', maxCount: 10, windowMs: DAY_MS };

export function registerReportRoutes(scope: RouteScope, dependencies: Dependencies): void {
  const { config, mailer } = dependencies;
  scope.post(
    '/ai/report',
    {
      schema: {
        summary: "Mail an AI output to the publisher, without the reporter's identity",
        body: aiReportSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      const { tool, output, reason } = request.body;
      await runWithinLimit(dependencies, REPORT_LIMIT, getSession(request).email, () =>
        mailer.sendMail({
          to: config.REPORT_EMAIL ?? config.MAIL_FROM,
          subject: `Arzi: reported AI output (${tool})`,
          text: [
            'A user sent the text below. The server keeps no AI output to compare it with.',
            `Reason:\n${reason || 'None given'}`,
            `Output:\n${output}`,
          ].join('\n\n'),
        }),
      );
      return reply.code(204).send();
    },
  );
}
