import { randomUUID } from "node:crypto";
import type { Role, SignInResponse } from "@innlatch/contracts";
import { hashPassword } from "@innlatch/server/features/auth/passwords";
import { startSession } from "@innlatch/server/features/auth/session-service";
import { findUserByEmail, insertUser, type UserRow } from "@innlatch/server/features/auth/user-repository";
import { insertMember } from "@innlatch/server/features/members/member-repository";
import type { AxiosInstance } from "axios";
import type { DevBackend } from "../backend/dev-backend";
import { DEMO_LOGINS, DEMO_PASSWORD } from "../demo/demo-logins";
import { createApiClient } from "./api-client";

export interface TestMember {
  id: string;
  email: string;
  session: SignInResponse;
  /** Sends the member's access token and property id. */
  client: AxiosInstance;
}

const DEMO_PASSWORD_HASH = await hashPassword(DEMO_PASSWORD);

/** Inserts a user whose password is DEMO_PASSWORD. */
export function createTestUser(
  backend: DevBackend,
  overrides: Partial<Pick<UserRow, "email" | "name" | "canCreateProperty">> = {},
): Promise<UserRow> {
  return insertUser(backend.context.database, {
    email: `${randomUUID().slice(0, 8)}@innlatch.example`,
    name: DEMO_LOGINS.admin.name,
    passwordHash: DEMO_PASSWORD_HASH,
    ...overrides,
  });
}

/** Starts a session without the password check, which is slow by design. */
export async function signInTestUser({ context }: DevBackend, email: string): Promise<SignInResponse> {
  const user = await findUserByEmail(context.database, email);
  if (user === undefined) {
    throw new Error(`No user has the email ${email}`);
  }
  return startSession(context, user.id);
}

export async function signInTestMember(backend: DevBackend, email: string, propertyId: string): Promise<TestMember> {
  const session = await signInTestUser(backend, email);
  const membership = session.members.find((member) => member.propertyId === propertyId);
  if (membership === undefined) {
    throw new Error(`${email} is not an active member of property ${propertyId}`);
  }
  const client = createApiClient(backend.url, { accessToken: session.accessToken, propertyId });
  return { id: membership.id, email, session, client };
}

/** Adds an existing user to the property and signs them in. */
export async function addTestMembership(
  { backend, property }: { backend: DevBackend; property: { id: string } },
  user: Pick<UserRow, "id" | "name" | "email">,
  role: Role = "staff",
): Promise<TestMember> {
  await insertMember(backend.context.database, {
    propertyId: property.id,
    userId: user.id,
    name: user.name,
    role,
    joinedAt: new Date(),
  });
  return signInTestMember(backend, user.email, property.id);
}

/** Adds a new user to the property and signs them in. The default role is staff. */
export async function createTestMember(
  { backend, property }: { backend: DevBackend; property: { id: string } },
  { role = "staff", ...userOverrides }: { role?: Role; name?: string; email?: string } = {},
): Promise<TestMember> {
  const user = await createTestUser(backend, { name: DEMO_LOGINS.staff.name, ...userOverrides });
  return addTestMembership({ backend, property }, user, role);
}
