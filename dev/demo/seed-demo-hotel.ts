import { findUserByEmail } from "@innlatch/server/features/auth/user-repository";
import type { DevBackend } from "../backend/dev-backend";
import { createSpaceWithLock, createTestMember, createTestProperty, createTestUser } from "../testing";
import { DEMO_LOGINS } from "./demo-logins";

/** Changes nothing when the database already has the demo accounts. */
export async function seedDemoHotel(backend: DevBackend): Promise<void> {
  if ((await findUserByEmail(backend.context.database, DEMO_LOGINS.admin.email)) !== undefined) {
    return;
  }
  const hotel = await createTestProperty(backend, { adminEmail: DEMO_LOGINS.admin.email });
  await createTestMember(hotel, DEMO_LOGINS.staff);
  await createTestUser(backend, { ...DEMO_LOGINS.newOwner, canCreateProperty: true });
  await createSpaceWithLock(hotel, { name: "101" });
}
