import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps,packages,dev}/**/*.test.ts'],
    globalSetup: './dev/testing/global-setup.ts',
    reporters: 'dot',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    maxWorkers: 4,
    expect: { requireAssertions: true, poll: { timeout: 15_000 } },
    // A zone far from both UTC and Australia exposes code that reads the host's.
    env: { TZ: 'America/Los_Angeles' },
  },
});
