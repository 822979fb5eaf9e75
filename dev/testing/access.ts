import { randomUUID } from "node:crypto";
import type { Grant, Page, StayDetail } from "@innlatch/contracts";
import type { CommandAction } from "@innlatch/domain";
import type { AxiosResponse } from "axios";
import { createApiClient, getResponseData } from "./api-client";
import type { ClientOwner, Entity } from "./queries";

export async function fetchGrants({ client }: ClientOwner, stay: Entity): Promise<Grant[]> {
  const page = await getResponseData(client.get<Page<Grant>>("/grants", { params: { stayId: stay.id } }));
  return page.items;
}

export async function fetchGrant(owner: ClientOwner, stay: Entity, device: Entity): Promise<Grant | undefined> {
  const grants = await fetchGrants(owner, stay);
  return grants.find((grant) => grant.deviceId === device.id);
}

export async function setGrant({ client }: ClientOwner, stay: Entity, device: Entity, allowed: boolean): Promise<void> {
  await getResponseData(client.patch("/grants", { stayId: stay.id, deviceIds: [device.id], allowed }));
}

export function getGuestPageUrl(stay: StayDetail): string {
  if (stay.guestUrl === null) {
    throw new Error(`Stay ${stay.id} has no guestUrl`);
  }
  return stay.guestUrl;
}

/** `suffix` is appended to the guest link. */
export function fetchGuestPage(stay: StayDetail, suffix = ""): Promise<AxiosResponse<string>> {
  return createApiClient(getGuestPageUrl(stay) + suffix).get("");
}

/** Posts one of the guest page's forms and follows the redirect. */
export function submitGuestForm(
  stay: StayDetail,
  formName: "commands" | "early-request" | "deletion-request",
  fields: Record<string, string> = {},
): Promise<AxiosResponse<string>> {
  return createApiClient(getGuestPageUrl(stay)).post(formName, new URLSearchParams(fields));
}

export function submitGuestCommand(
  stay: StayDetail,
  device: Entity,
  fields: { action: CommandAction; temperatureC?: string; formKey?: string },
): Promise<AxiosResponse<string>> {
  return submitGuestForm(stay, "commands", { formKey: randomUUID(), deviceId: device.id, ...fields });
}
