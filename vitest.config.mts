import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/core,content,server,dev,bench,plugins,scripts}/test/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // With the timeouts, this caps the fuzz tests of the routes.
    execArgv: ['--max-old-space-size=1024'],
    setupFiles: ['test/support/seedPropertyTests.ts'],
  },
});
