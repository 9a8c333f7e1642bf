import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The default leaves one core idle, which on two cores doubles the time.
    maxWorkers: '100%',
    projects: ['packages/*', 'apps/server', { test: { name: 'scripts', dir: 'scripts' } }],
  },
});
