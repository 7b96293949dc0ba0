import { defineConfig } from 'vitest/config';

// Apart from the other tests, because it installs the model's runtime.
export default defineConfig({
  test: {
    include: ['server/model-check/*.check.ts'],
    // The model's process inherits these, and runs from the TypeScript source.
    execArgv: ['--import', 'tsx'],
    testTimeout: 600_000,
    hookTimeout: 600_000,
  },
});
