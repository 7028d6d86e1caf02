import { defineConfig } from 'vitest/config';
import baseConfig from './vitest.config.ts';

export default defineConfig({
  test: {
    ...baseConfig.test,
    include: ['soak/*.soak.ts'],
    reporters: 'verbose',
    testTimeout: 60 * 60_000,
    // The load test measures memory and latency, so it needs the machine to itself.
    fileParallelism: false,
  },
});
