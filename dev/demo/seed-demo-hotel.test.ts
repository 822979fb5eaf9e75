import { describe, expect } from "vitest";
import { createTestUser, signInTestMember, signInTestUser } from "../testing";
import { it as baseTest, startScopedBackend } from "../testing/api-test";
import { DEMO_LOGINS } from "./demo-logins";
import { seedDemoHotel } from "./seed-demo-hotel";

const it = baseTest.extend("demoAdmin", { scope: "file" }, async ({ backend }) => {
  await seedDemoHotel(backend);
  const { members } = await signInTestUser(backend, DEMO_LOGINS.admin.email);
  return signInTestMember(backend, DEMO_LOGINS.admin.email, members[0].propertyId);
});

describe("seedDemoHotel", () => {
  it("creates stays in every status", async ({ demoAdmin }) => {
    const { data } = await demoAdmin.client.get("/stays");

    expect(new Set(data.items.map((stay) => stay.status))).toEqual(
      new Set(["booked", "in_house", "checked_out", "cancelled"]),
    );
  });

  it("leaves Room 101 unbooked, with an online lock", async ({ demoAdmin }) => {
    const { data } = await demoAdmin.client.get("/devices", { params: { search: "101" } });

    expect(data.items[0]).toMatchObject({ type: "lock", online: true, currentStay: null });
  });

  it("installs an in-house guest's code on the simulated lock", async ({ backend, demoAdmin }) => {
    const { gateway } = await backend.gateways.find(demoAdmin.session.members[0].propertyId);

    await expect.poll(() => Object.keys(gateway.driver.getDevice("lock-203").slots)).toHaveLength(1);
  });

  it("adds nothing on a second run", async ({ backend, demoAdmin }) => {
    const { data: initialPage } = await demoAdmin.client.get("/stays");

    await seedDemoHotel(backend);

    expect((await demoAdmin.client.get("/stays")).data.items).toHaveLength(initialPage.items.length);
  });

  it("adds nothing when the demo admin is missing and another demo account remains", async () => {
    const backend = await startScopedBackend({});
    await createTestUser(backend, DEMO_LOGINS.staff);

    await seedDemoHotel(backend);

    expect(await backend.gateways.list()).toEqual([]);
  });
});
