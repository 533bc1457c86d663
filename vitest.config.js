import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// Everything that runs on Node. The app's own tests run under jest-expo, from client/.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./client', import.meta.url)) } },
  test: {
    include: ['{engine,mapmaker,server,dev}/__tests__/**/*.test.ts'],
    globalSetup: 'dev/host/testTempFolder.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
    isolate: false,
    coverage: {
      include: ['{engine,mapmaker,server}/**/*.ts'],
      reporter: ['text-summary'],
      thresholds: { statements: 80 },
    },
  },
});
