import { randomUUID } from "node:crypto";
import type { InviteMemberBody, Page, PropertyMember } from "@innlatch/contracts";
import type { AxiosResponse } from "axios";
import type { DevBackend } from "../backend/dev-backend";
import { createApiClient, getResponseData } from "./api-client";
import type { ClientOwner } from "./queries";
import type { TestProperty } from "./test-hotel";
import { waitUntil } from "./wait-until";

const ACCOUNT_LINK_PATTERN = /http\S+\/[0-9a-f]{64}/;

export const NEW_TEST_PASSWORD = "harbour lantern seven";

/** Waits for the e-mail to `address` at `emailIndex`, and returns its invitation or set-password URL. */
export async function waitForAccountLink(backend: DevBackend, address: string, emailIndex = 0): Promise<string> {
  const email = await waitUntil(
    () => backend.emailInbox.messages.filter(({ to }) => to === address)[emailIndex],
    (message) => message !== undefined,
  );
  const url = ACCOUNT_LINK_PATTERN.exec(email?.body ?? "")?.[0];
  if (url === undefined) {
    throw new Error(`E-mail ${emailIndex} to ${address} has no account link`);
  }
  return url;
}

export async function requestPasswordLink(backend: DevBackend, email: string): Promise<string> {
  const emailCount = backend.emailInbox.messages.filter(({ to }) => to === email).length;
  await getResponseData(createApiClient(backend.url).post("/auth/forgot", { email }));
  return waitForAccountLink(backend, email, emailCount);
}

export function fetchAccountPage(url: string): Promise<AxiosResponse<string>> {
  return createApiClient(url).get("");
}

export function submitAccountForm(
  url: string,
  password = NEW_TEST_PASSWORD,
  confirmation = password,
): Promise<AxiosResponse<string>> {
  return createApiClient(url).post("", new URLSearchParams({ password, confirmation }));
}

export async function fetchMembers({ client }: ClientOwner): Promise<PropertyMember[]> {
  const page = await getResponseData(client.get<Page<PropertyMember>>("/members"));
  return page.items;
}

/** Resolves once the e-mail has been sent or has failed. The default role is staff. */
export async function inviteTestMember(
  { client }: ClientOwner,
  overrides: Partial<InviteMemberBody> = {},
): Promise<PropertyMember & { email: string }> {
  const body = { name: "Sofia Marchetti", email: `${randomUUID().slice(0, 8)}@innlatch.example`, ...overrides };
  const member = await getResponseData(client.post<PropertyMember>("/members", { role: "staff", ...body }));
  const deliveredMember = await waitUntil(
    async () => (await fetchMembers({ client })).find(({ id }) => id === member.id),
    (candidate) => candidate?.invitation?.status !== "queued",
  );
  return { ...member, ...deliveredMember, email: body.email };
}

/** inviteTestMember for an address with an empty inbox, with the URL from the e-mail. */
export async function createTestInvitation(
  hotel: TestProperty,
  overrides: Partial<InviteMemberBody> = {},
): Promise<PropertyMember & { email: string; url: string }> {
  const member = await inviteTestMember(hotel, overrides);
  return { ...member, url: await waitForAccountLink(hotel.backend, member.email) };
}
