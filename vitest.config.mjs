import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,dev,bench}/**/*.test.ts'],
    globalSetup: 'server/test/check-postgres.ts',
    // Each worker runs a server with its own pools; PostgreSQL's default limit is 100 connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
