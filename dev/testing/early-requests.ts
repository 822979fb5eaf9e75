import type { DecideEarlyRequestBody, EarlyRequest } from "@innlatch/contracts";
import type { AxiosResponse } from "axios";
import { getResponseData } from "./api-client";
import type { ClientOwner, Entity } from "./queries";

/** Records a request for `timeOfDay` on the stay's arrival day. */
export function createTestEarlyRequest(
  { client }: ClientOwner,
  stay: { id: string; checkInAt: string },
  timeOfDay = "10:00",
): Promise<EarlyRequest> {
  const requestedTime = stay.checkInAt.replace(/T.+/, `T${timeOfDay}`);
  return getResponseData(client.post<EarlyRequest>("/early-requests", { stayId: stay.id, requestedTime }));
}

export function fetchEarlyRequest({ client }: ClientOwner, request: Entity): Promise<EarlyRequest> {
  return getResponseData(client.get<EarlyRequest>(`/early-requests/${request.id}`));
}

/** The default decision approves the requested time. */
export function sendEarlyDecision(
  { client }: ClientOwner,
  request: Entity,
  body: Partial<DecideEarlyRequestBody> = {},
): Promise<AxiosResponse<EarlyRequest>> {
  return client.patch<EarlyRequest>(`/early-requests/${request.id}`, { status: "approved", ...body });
}
