import { it } from "@innlatch/dev/testing/api-test";
import { expect } from "vitest";

it("forbids clients to store an API response", async ({ hotel }) => {
  const { headers } = await hotel.client.get("/stays");

  expect(headers["cache-control"]).toBe("no-store");
});
