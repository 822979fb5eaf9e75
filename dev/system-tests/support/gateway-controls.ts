import type { PairingToken } from "@innlatch/contracts";
import { createTemporaryDirectory } from "@innlatch/gateway/testing/test-environment";
import { onTestFinished } from "vitest";
import { startFakeGateway, type FakeGatewayOptions } from "../../fake-gateway/fake-gateway";
import { getResponseData, type ClientOwner, type TestHotel } from "../../testing";

export async function createPairingToken({ client }: ClientOwner): Promise<string> {
  const { token } = await getResponseData(client.post<PairingToken>("/gateway/pairing-tokens"));
  return token;
}

/**
 * Stops the hotel's gateway and starts another for the rest of the test. By default the new one has an empty disk, so
 * it pairs again, and controls the same hardware. Returns the hotel with that gateway.
 */
export async function replaceGateway(
  hotel: TestHotel,
  overrides: Partial<FakeGatewayOptions> = {},
): Promise<TestHotel> {
  await hotel.gateway.stop();
  const gateway = await startFakeGateway({
    serverUrl: hotel.backend.url,
    dataDirectory: overrides.dataDirectory ?? (await createTemporaryDirectory()),
    createPairingToken: () => createPairingToken(hotel),
    logger: hotel.backend.context.logger,
    driver: hotel.gateway.driver,
    ...overrides,
  });
  onTestFinished(() => gateway.stop());
  await gateway.waitUntilConnected();
  return { ...hotel, gateway };
}

/** The codes that the simulated lock accepts. Unlike a keypad entry, reading them causes no event. */
export function listLockCodes({ gateway, lock }: Pick<TestHotel, "gateway" | "lock">): string[] {
  return Object.values(gateway.driver.getDevice(lock.gatewayDeviceId).slots);
}
