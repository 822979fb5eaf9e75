import { fetchOperations, setGatewayConnected } from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { HOUR_MS } from "@innlatch/domain";
import { pick } from "es-toolkit";
import { expect } from "vitest";
import { runPropertyTransaction } from "../../database/property-transaction";
import { findGatewayByProperty } from "./gateway-repository";
import { markGatewayConnected, markGatewayDisconnected } from "./gateway-status";

/** A handshake while the previous connection is still stored as open. */
function reconnectAfterSilence({ backend, property }, silenceMs) {
  return runPropertyTransaction(backend.context.database, property.id, async (transaction) => {
    const gateway = await findGatewayByProperty(transaction, property.id);
    const connection = pick(gateway, ["connectionId", "storeId", "softwareVersion", "lastEventSequence"]);
    await markGatewayConnected(transaction, { ...gateway, lastSeenAt: new Date(Date.now() - silenceMs) }, connection);
  });
}

it("records the start and the end of an outage", async ({ hotel }) => {
  await setGatewayConnected(hotel, false);
  await setGatewayConnected(hotel, true);

  expect(await fetchOperations(hotel, { kind: "outage" })).toMatchObject([
    { action: "gateway_online", params: { outageDurationMs: expect.any(Number) } },
    { action: "gateway_offline" },
  ]);
});

it("records an outage whose start no server process saw", async ({ hotel }) => {
  await reconnectAfterSilence(hotel, HOUR_MS);

  expect(await fetchOperations(hotel, { kind: "outage" })).toMatchObject([
    { action: "gateway_online", params: { outageDurationMs: expect.toSatisfy((value) => value >= HOUR_MS) } },
    { action: "gateway_offline" },
  ]);
});

it("records no outage when a connection replaces a live one", async ({ hotel }) => {
  await reconnectAfterSilence(hotel, 1000);

  expect(await fetchOperations(hotel, { kind: "outage" })).toEqual([]);
});

it("never starts an outage before the end of the previous one", async ({ backend, hotel }) => {
  const { database } = backend.context;
  await setGatewayConnected(hotel, false);
  const lastMessageAt = new Date();
  await setGatewayConnected(hotel, true);
  const [reconnection] = await fetchOperations(hotel, { action: "gateway_online" });

  await markGatewayDisconnected(database, await findGatewayByProperty(database, hotel.property.id), lastMessageAt);

  const [disconnection] = await fetchOperations(hotel, { action: "gateway_offline" });
  expect(Date.parse(disconnection.at)).toBeGreaterThanOrEqual(Date.parse(reconnection.at));
});
