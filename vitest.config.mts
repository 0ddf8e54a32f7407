import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const built = ['**/node_modules/**', '**/dist/**'];

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./mobile/src', import.meta.url)) } },
  test: {
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'quick',
          include: ['**/*.test.ts'],
          exclude: [...built, '**/*.long.test.ts'],
          testTimeout: 120_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'long',
          include: ['**/*.long.test.ts'],
          exclude: built,
          testTimeout: 3_600_000,
          fileParallelism: false,
        },
      },
    ],
  },
});
