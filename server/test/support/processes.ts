import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { onTestFinished } from 'vitest';

import { waitUntil } from './network';

/** Runs `command` until the test ends. */
export function startProcess(command, commandArguments, environment) {
  const child = spawn(command, commandArguments, {
    cwd: new URL('../../..', import.meta.url),
    env: { PATH: process.env.PATH, ...environment },
  });
  const handle = {
    output: '',
    exitCode: once(child, 'close').then(([code]) => code),
    sendSignal: (signal) => child.kill(signal),
    waitForOutput: (pattern) =>
      waitUntil(() => {
        const match = pattern.exec(handle.output);
        if (!match && child.exitCode !== null) throw new Error(`Process exited: ${handle.output}`);
        return match;
      }),
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk) => (handle.output += chunk));
  }
  onTestFinished(async () => {
    handle.sendSignal('SIGKILL');
    await handle.exitCode;
  });
  return handle;
}

/** Runs a TypeScript entry point, given relative to the repository. */
export function startEntryPoint(entryPath, environment) {
  return startProcess(process.execPath, ['--import', 'tsx', entryPath], environment);
}

export function postJson(url, body, headers = {}) {
  return fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}
