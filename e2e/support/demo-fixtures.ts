import type { Device, Page } from "@innlatch/contracts";
import { DEMO_LOGINS } from "@innlatch/dev/demo/demo-logins";
import { seedDemoHotel } from "@innlatch/dev/demo/seed-demo-hotel";
import { getResponseData, signInTestMember, signInTestUser, type TestMember } from "@innlatch/dev/testing";
import { test as baseTest } from "./fixtures";

/** Adds the admin of the demo hotel. The worker's tests share that hotel, so they must not change it. */
export const test = baseTest.extend<{ demoAdmin: TestMember }>({
  demoAdmin: async ({ backend }, use) => {
    await seedDemoHotel(backend);
    const { members } = await signInTestUser(backend, DEMO_LOGINS.admin.email);
    await use(await signInTestMember(backend, DEMO_LOGINS.admin.email, members[0]?.propertyId ?? ""));
  },
});

export async function findDemoDevice({ client }: TestMember, search: string): Promise<Device | undefined> {
  const { items } = await getResponseData(client.get<Page<Device>>("/devices", { params: { search } }));
  return items[0];
}
