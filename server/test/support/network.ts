import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { text } from 'node:stream/consumers';

import { onTestFinished, vi } from 'vitest';

async function listenOnFreePort(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
}

/** A TCP proxy to the service at `targetUrl`. Going offline drops all connections, old and new. */
export async function startProxy(targetUrl) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let isOffline = false;

  const server = net.createServer((socket) => {
    if (isOffline) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, net.connect(target), socket, () => sockets.delete(socket));
  });
  function setOffline(value) {
    isOffline = value;
    if (isOffline) for (const socket of sockets) socket.destroy();
  }
  url.host = `127.0.0.1:${await listenOnFreePort(server)}`;
  onTestFinished(() => {
    setOffline(true);
    server.close();
  });
  return { url: url.href, setOffline };
}

/** An HTTP server that records each request and passes its response to `respond`. */
export async function startUpstream(respond = () => {}) {
  const requests = [];
  const server = http.createServer(async (request, response) => {
    const body = await text(request).catch(() => '');
    requests.push({ url: new URL(request.url, url), headers: request.headers, body, response });
    respond(response, requests.length);
  });
  const url = `http://127.0.0.1:${await listenOnFreePort(server)}`;
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return { url, requests };
}

export function sendJson(response, statusCode, body, headers = {}) {
  response.writeHead(statusCode, { 'content-type': 'application/json', ...headers });
  response.end(JSON.stringify(body));
}

/** Answers a chat request and a transcription request alike. */
export function sendCompletion(response, content = 'Answer', choiceOverrides = {}) {
  const choice = { finish_reason: 'stop', message: { content }, ...choiceOverrides };
  sendJson(response, 200, { text: content, choices: [choice] });
}

export function waitUntil(checkCondition) {
  return vi.waitUntil(checkCondition, { timeout: 50_000 });
}
