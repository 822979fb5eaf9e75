import { randomUUID } from "node:crypto";
import { fetchOperations, setGatewayConnected } from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { expect, vi } from "vitest";
import { GatewayReceiver } from "./gateway-receiver";
import { findGatewayByProperty } from "./gateway-repository";
import { ReplacedConnectionError } from "./protocol-error";

const STORE_ID = randomUUID();

/** Takes over the hotel's connection. Each call replaces the previous one. */
async function connectReceiver({ backend: { context }, property }) {
  const gateway = await findGatewayByProperty(context.database, property.id);
  const key = { propertyId: property.id, connectionId: randomUUID() };
  const onEventsStored = vi.fn();
  const receiver = new GatewayReceiver(context, gateway.id, key, { onCommit: vi.fn(), onEventsStored });
  await receiver.storeHandshake({ type: "handshake", storeId: STORE_ID, softwareVersion: "test" });
  return { receiver, onEventsStored };
}

function createEventMessage(sequence, payload) {
  return { type: "events", events: [{ sequence, occurredAt: new Date().toISOString(), payload }] };
}

function createJamMessage({ lock: { gatewayDeviceId } }, sequence) {
  const payload = { type: "door_event", gatewayDeviceId, action: "jam", slotIndex: null, keycodeId: null };
  return createEventMessage(sequence, payload);
}

it.beforeEach(({ hotel }) => setGatewayConnected(hotel, false));

it("adds a message to the transaction that has already started", async ({ hotel }) => {
  const { receiver, onEventsStored } = await connectReceiver(hotel);
  receiver.addToBacklog(createJamMessage(hotel, 1));
  const storage = receiver.storeBacklog();

  receiver.addToBacklog(createJamMessage(hotel, 2));
  await storage;

  expect(onEventsStored).toHaveBeenCalledExactlyOnceWith(2);
});

it("stores nothing from a replaced connection", async ({ hotel }) => {
  const { receiver } = await connectReceiver(hotel);
  await connectReceiver(hotel);

  receiver.addToBacklog(createJamMessage(hotel, 1));

  await expect(receiver.storeBacklog()).rejects.toThrow(ReplacedConnectionError);
  expect(await fetchOperations(hotel, { kind: "door_event" })).toEqual([]);
});

it("skips an event that an earlier connection stored", async ({ hotel }) => {
  for (let connectionCount = 0; connectionCount < 2; connectionCount += 1) {
    const { receiver } = await connectReceiver(hotel);
    receiver.addToBacklog(createJamMessage(hotel, 1));
    await receiver.storeBacklog();
  }

  expect(await fetchOperations(hotel, { kind: "door_event" })).toHaveLength(1);
});

it("records an automatic lock as a system operation", async ({ hotel }) => {
  const { receiver } = await connectReceiver(hotel);
  const payload = { type: "automatic_lock", gatewayDeviceId: hotel.lock.gatewayDeviceId, cause: "relock", error: null };

  receiver.addToBacklog(createEventMessage(1, payload));
  await receiver.storeBacklog();

  expect(await fetchOperations(hotel, { action: "lock" })).toMatchObject([
    { actorType: "system", result: "done", deviceId: hotel.lock.id, params: { cause: "relock" } },
  ]);
});
