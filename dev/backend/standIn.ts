import type { FastifyInstance, FastifyReply } from 'fastify';

import { LOOPBACK_HOST } from '../config';

export interface StandIn {
  url: string;
  close: () => Promise<void>;
}

/** Port 0 takes any free port. */
export async function listenOnLoopback(server: FastifyInstance, port: number): Promise<StandIn> {
  const url = await server.listen({ host: LOOPBACK_HOST, port });
  return { url, close: () => server.close() };
}

export function sendStandInPage(
  reply: FastifyReply,
  title: string,
  bodyHtml: string,
): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="en"><meta name="viewport" content="width=device-width"><title>${title}</title>
<style>body { max-width: 40rem; margin: 2rem auto; padding: 0 1rem; font: 1rem/1.5 system-ui }
pre { font: inherit; white-space: pre-wrap } code { font-size: 2rem }</style>
<h1>${title}</h1>${bodyHtml}</html>`);
}
