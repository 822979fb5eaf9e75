import type { ChangeStayBody, StayDetail, StayWarnings } from "@innlatch/contracts";
import type { AxiosResponse } from "axios";
import { getResponseData } from "./api-client";
import type { ClientOwner, Entity } from "./queries";

export function patchStay(
  { client }: ClientOwner,
  stay: Entity,
  body: ChangeStayBody,
): Promise<AxiosResponse<StayDetail>> {
  return client.patch<StayDetail>(`/stays/${stay.id}`, body);
}

export function fetchStayWarnings({ client }: ClientOwner, stay: Entity): Promise<StayWarnings> {
  return getResponseData(client.get<StayWarnings>(`/stays/${stay.id}/warnings`));
}
