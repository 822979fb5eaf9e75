import { z } from "zod";
import type { ZwaveClient } from "./zwave-client";
import type { SlotCapabilities } from "./zwave-node";

/** Z-Wave JS calls a code a password when the keypad also has keys other than digits. */
const CREDENTIAL_TYPE = { pinCode: 1, password: 2 };

const supportSchema = z.object({ supported: z.boolean() });
const userCapabilitiesSchema = z.object({
  capabilities: z.object({ maxUsers: z.int(), supportsUsersWithoutCredentials: z.boolean() }),
});
const credentialCapabilitiesSchema = z.object({
  capabilities: z.object({
    supportedCredentialTypes: z.record(z.string(), z.object({ numberOfCredentialSlots: z.int() })),
  }),
});

/** Reads Z-Wave JS's record of the lock's interview, without using the radio. */
export async function fetchSlotCapabilities(client: ZwaveClient, nodeId: number): Promise<SlotCapabilities> {
  function sendRequest<Result>(method: string, resultSchema: z.ZodType<Result>): Promise<Result> {
    return client.sendRequest({ command: `endpoint.access_control.${method}`, nodeId }, resultSchema);
  }

  const { supported } = await sendRequest("is_supported", supportSchema);
  if (!supported) {
    return { slotCount: 0, credentialType: CREDENTIAL_TYPE.pinCode, usesUserCredential: false };
  }

  const users = await sendRequest("get_user_capabilities_cached", userCapabilitiesSchema);
  const credentials = await sendRequest("get_credential_capabilities_cached", credentialCapabilitiesSchema);
  const { supportedCredentialTypes } = credentials.capabilities;
  const credentialType =
    CREDENTIAL_TYPE.pinCode in supportedCredentialTypes ? CREDENTIAL_TYPE.pinCode : CREDENTIAL_TYPE.password;
  const credentialSlotCount = supportedCredentialTypes[credentialType]?.numberOfCredentialSlots ?? 0;
  return {
    slotCount: Math.min(users.capabilities.maxUsers, credentialSlotCount),
    credentialType,
    usesUserCredential: users.capabilities.supportsUsersWithoutCredentials,
  };
}
