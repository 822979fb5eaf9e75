import type { Database } from "../../database/database";

/** The property's active admins. An invited address is omitted until its owner accepts the invitation. */
export function listAlertRecipients(
  database: Database,
  propertyId: string,
): Promise<{ memberId: string; email: string }[]> {
  return database
    .selectFrom("members")
    .innerJoin("users", "users.id", "members.userId")
    .select(["members.id as memberId", "users.email"])
    .where("members.propertyId", "=", propertyId)
    .where("members.role", "=", "admin")
    .where("members.active", "=", true)
    .where("members.joinedAt", "is not", null)
    .execute();
}
