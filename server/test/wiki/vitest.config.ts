import { defineConfig } from 'vitest/config';

// Separate from the main suite, because it needs PHP and DokuWiki.
export default defineConfig({
  test: {
    include: ['server/test/wiki/*.integration.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
