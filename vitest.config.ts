import { defineConfig } from "vitest/config";

const INTEGRATION_TIMEOUTS = { testTimeout: 30_000, hookTimeout: 60_000, expect: { poll: { timeout: 15_000 } } };

export default defineConfig({
  test: {
    // Each server test file opens its own connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 4,
    slowTestThreshold: 15_000,
    projects: [
      { test: { name: "unit", include: ["packages/**/*.test.ts"], isolate: false } },
      {
        test: {
          name: "server",
          include: ["apps/server/**/*.test.ts", "dev/**/*.test.ts"],
          exclude: ["**/node_modules", "dev/mobile", "dev/system-tests/zwave-*.test.ts", "**/*.kannel.test.ts"],
          // Each file has its own server and database, and loading the server's modules again takes seconds.
          isolate: false,
          restoreMocks: true,
          ...INTEGRATION_TIMEOUTS,
        },
      },
      {
        test: {
          name: "gateway",
          include: ["apps/gateway/**/*.test.ts", "dev/system-tests/zwave-*.test.ts"],
          ...INTEGRATION_TIMEOUTS,
        },
      },
      { test: { name: "sms", include: ["apps/server/**/*.kannel.test.ts"], ...INTEGRATION_TIMEOUTS } },
    ],
  },
});
