import {
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
} from 'fastify';

import type { Dependencies } from '../dependencies';

/** Logs one line per request, with the route pattern in place of the URL and without the IP. */
class RouteLogController extends LogController {
  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    reply.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'Request completed',
    );
  }
}

interface LoggedError {
  [field: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/** Omits messages: those of SQL, SMTP and provider errors quote parameters, addresses and input. */
function serializeError(error: Error & { code?: unknown; status?: unknown }): LoggedError {
  const frames = error.stack?.replace(error.message, '').match(/^ {4}at .*$/gm) ?? [];
  return {
    type: error.constructor.name,
    message: '[omitted]',
    code: typeof error.code === 'string' && /^\w+$/.test(error.code) ? error.code : undefined,
    upstreamStatus: error.status,
    stack: frames.join('\n'),
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

export function createLoggingOptions({
  config,
  logStream,
}: Dependencies): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logger: { level: config.LOG_LEVEL, stream: logStream, serializers: { err: serializeError } },
    logController: new RouteLogController({ disableRequestLogging: true }),
  };
}
