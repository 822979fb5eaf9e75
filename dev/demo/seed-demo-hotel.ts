import { inviteMember } from "@innlatch/server/features/members/invitation-service";
import { verifyHistory } from "@innlatch/server/features/operation-chain/verification-service";
import type { DevBackend } from "../backend/dev-backend";
import { hasDemoAccount } from "./demo-database";
import { seedAccounts } from "./seed-accounts";
import { seedEnergy } from "./seed-energy";
import { seedHardware, seedSpaces } from "./seed-spaces";
import { seedStaffActivity } from "./seed-staff-activity";
import { seedStays } from "./seed-stays";

/** Creates a hotel that has been running for a week. Changes nothing when the database already has a demo account. */
export async function seedDemoHotel({ context, gateways }: DevBackend): Promise<void> {
  if (await hasDemoAccount(context.pool)) {
    return;
  }
  const demoProperty = await seedAccounts(context);
  await seedEnergy(demoProperty);
  const { gateway } = await gateways.syncProperty(demoProperty.property.id);
  const hotel = { ...demoProperty, spaces: await seedSpaces(demoProperty) };
  await seedHardware(hotel, gateway.driver);
  await inviteMember(context.database, hotel.admin, {
    email: "lena@innlatch.example",
    name: "Lena Novak",
    role: "staff",
  });
  await seedStays(hotel);
  await seedStaffActivity(hotel);
  await verifyHistory(context, hotel.property);
}
