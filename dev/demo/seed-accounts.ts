import type { Role } from "@innlatch/contracts";
import type { Member } from "@innlatch/server/features/auth/actor";
import { hashPassword } from "@innlatch/server/features/auth/passwords";
import { insertUser } from "@innlatch/server/features/auth/user-repository";
import { insertMember } from "@innlatch/server/features/members/member-repository";
import { insertProperty } from "@innlatch/server/features/properties/property-repository";
import { insertDefaultTemplates } from "@innlatch/server/features/templates/template-repository";
import type { ServerContext } from "@innlatch/server/server-context";
import { DEMO_TIME_ZONE, getDemoTime, type DemoProperty } from "./demo-hotel";
import { DEMO_LOGINS, DEMO_PASSWORD } from "./demo-logins";

export async function seedAccounts(context: ServerContext): Promise<DemoProperty> {
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  const createdAt = getDemoTime(-90, "09:00");

  return context.database.transaction().execute(async (transaction) => {
    const property = await insertProperty(transaction, {
      name: "Harbour House",
      timeZone: DEMO_TIME_ZONE,
      countryCode: "GB",
      // Ofcom reserves 020 7946 0xxx for fiction.
      frontDeskPhone: "+442079460123",
      standardCheckIn: "14:00",
      checkOut: "11:00",
      guestMinTemperatureC: 18,
      guestMaxTemperatureC: 25,
      dailyBaselineKwh: 96,
      createdAt,
    });
    const propertyId = property.id;
    await insertDefaultTemplates(transaction, propertyId);

    async function createMember(login: { email: string; name: string }, role: Role, active = true): Promise<Member> {
      const { id: userId, name } = await insertUser(transaction, { ...login, passwordHash });
      const { id } = await insertMember(transaction, { propertyId, userId, name, role, active, joinedAt: createdAt });
      return { type: "member", id, propertyId, userId, role, property };
    }

    const admin = await createMember(DEMO_LOGINS.admin, "admin");
    const receptionist = await createMember(DEMO_LOGINS.staff, "staff");
    await createMember({ email: "sofia@innlatch.example", name: "Sofia Marin" }, "staff");
    await createMember({ email: "yusuf@innlatch.example", name: "Yusuf Demir" }, "staff");
    await createMember({ email: "oliver@innlatch.example", name: "Oliver Grant" }, "staff", false);
    await insertUser(transaction, { ...DEMO_LOGINS.newOwner, passwordHash, canCreateProperty: true });
    return { context, property, admin, receptionist };
  });
}
