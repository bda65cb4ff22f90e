import type { Socket } from 'node:net';
import { clearInterval, setInterval } from 'node:timers';

import type { FastifyInstance } from 'fastify';

const POLL_INTERVAL_MS = 100;

/**
 * Node closes only the connections that are between requests when shutdown starts. One that
 * finishes its request afterwards, or has never sent one, would keep the process alive.
 */
export function drainConnectionsOnClose(server: FastifyInstance): void {
  const httpServer = server.server;
  const sockets = new Set<Socket>();
  httpServer.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  function closeUnusedConnections(): void {
    httpServer.closeIdleConnections();
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  server.addHook('preClose', (done) => {
    const timer = setInterval(closeUnusedConnections, POLL_INTERVAL_MS).unref();
    httpServer.once('close', () => clearInterval(timer));
    done();
  });
}
