import type { Membership, Role } from "@innlatch/contracts";
import type { Insertable, NotNull, Selectable, Updateable } from "kysely";
import type { Database, Transaction } from "../../database/database";
import type { Users } from "../../database/generated-schema";
import type { PropertyRow } from "../properties/property-repository";
import type { Session } from "./access-tokens";

export type UserRow = Selectable<Users>;

export function insertUser(database: Database, user: Insertable<Users>): Promise<UserRow> {
  return database.insertInto("users").values(user).returningAll().executeTakeFirstOrThrow();
}

export function findUserByEmail(database: Database, email: string): Promise<UserRow | undefined> {
  return database.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirst();
}

export function getUserRow(database: Database, userId: string): Promise<UserRow> {
  return database.selectFrom("users").selectAll().where("id", "=", userId).executeTakeFirstOrThrow();
}

/** Inserts nothing when a user already has `user.email`. */
export async function insertUserIfMissing(database: Database, user: Insertable<Users>): Promise<UserRow> {
  await database
    .insertInto("users")
    .values(user)
    .onConflict((conflict) => conflict.column("email").doNothing())
    .execute();
  return database.selectFrom("users").selectAll().where("email", "=", user.email).executeTakeFirstOrThrow();
}

/** A transaction that also locks a property locks the property first. */
export function lockUserRow(transaction: Transaction, userId: string): Promise<UserRow | undefined> {
  return transaction.selectFrom("users").selectAll().where("id", "=", userId).forUpdate().executeTakeFirst();
}

export async function updateUserRow(database: Database, userId: string, changes: Updateable<Users>): Promise<void> {
  await database.updateTable("users").set(changes).where("id", "=", userId).execute();
}

/** Cascades to the user's sessions, refresh tokens and account links. */
export async function deleteUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction.deleteFrom("users").where("id", "=", userId).execute();
}

/** The user's accepted memberships, including deactivated ones. */
export function listMemberships(
  database: Database,
  userId: string,
): Promise<(Membership & { deletionRequestedAt: Date | null })[]> {
  return database
    .selectFrom("members")
    .innerJoin("properties", "properties.id", "members.propertyId")
    .select(["members.id", "userId", "propertyId", "properties.name as propertyName", "role", "members.name", "active"])
    .select("deletionRequestedAt")
    .where("userId", "=", userId)
    .where("joinedAt", "is not", null)
    .where("properties.deletedAt", "is", null)
    .orderBy("members.joinedAt")
    .$narrowType<{ userId: NotNull }>()
    .execute();
}

export function findSessionMembership(
  database: Database,
  session: Session,
  propertyId: string,
): Promise<(PropertyRow & { memberId: string; role: Role; active: boolean }) | undefined> {
  return database
    .selectFrom("sessions")
    .innerJoin("members", "members.userId", "sessions.userId")
    .innerJoin("properties", "properties.id", "members.propertyId")
    .selectAll("properties")
    .select(["members.id as memberId", "members.role", "members.active"])
    .where("sessions.id", "=", session.id)
    .where("members.propertyId", "=", propertyId)
    .where("members.joinedAt", "is not", null)
    .where("properties.deletedAt", "is", null)
    .executeTakeFirst();
}
