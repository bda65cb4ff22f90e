import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { expect, test } from 'vitest';

const SCRIPT_PATH = fileURLToPath(new URL('fuzzReader.ts', import.meta.url));
const MAX_HEAP_MEGABYTES = 256;

/** Far above the time that a linear reader needs, and far below that of a quadratic one. */
const TIMEOUT_MS = 240_000;

test.each(['backup', 'pack', 'register', 'wiki'])(
  'the %s reader accepts or refuses corrupt and huge input within the heap and time limits',
  async (readerName) => {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`, '--import=tsx', SCRIPT_PATH, readerName],
      { timeout: TIMEOUT_MS },
    );
    const { acceptedCount, refusedCount } = JSON.parse(stdout);
    expect(Math.min(acceptedCount, refusedCount)).toBeGreaterThan(5);
  },
  TIMEOUT_MS + 10_000,
);
