import { MAX_GATEWAY_BATCH_SIZE } from "@innlatch/contracts/gateway";
import { HOUR_MS } from "@innlatch/domain";
import { expect, it, vi } from "vitest";
import { waitUntil } from "../testing/test-environment";
import { startTestGateway } from "../testing/test-gateway";
import { CODE, LOCK_ID } from "../testing/test-keycodes";

it("delivers an event from an outage with its own time, after a restart", async () => {
  const { server, gateway, driver } = await startTestGateway();
  await gateway.disconnect();
  const occurredAt = server.getInstant();
  driver.jamLock(LOCK_ID);
  await gateway.stop();
  vi.advanceTimersByTime(HOUR_MS);
  await gateway.start();

  await gateway.reconnect();

  expect(await waitUntil(() => server.listEvents()[0])).toMatchObject({ occurredAt, payload: { action: "jam" } });
});

it("repeats an unacknowledged event with the same store id and sequence", async () => {
  const { server, gateway, driver } = await startTestGateway();
  server.shouldAcknowledgeEvents = false;
  driver.jamLock(LOCK_ID);
  const event = await waitUntil(() => server.listEvents()[0]);

  await gateway.restart();

  expect(await waitUntil(() => server.listEvents()[1])).toEqual(event);
  expect(new Set(server.listMessages("handshake").map(({ storeId }) => storeId)).size).toBe(1);
});

it("does not repeat an acknowledged event", async () => {
  const { server, gateway } = await startTestGateway();
  await gateway.sendCommand();

  await gateway.disconnect();
  await gateway.reconnect();
  await gateway.sendCommand();

  expect(server.listEvents().map((event) => event.sequence)).toEqual([1, 2]);
});

it("changes the store id when sequences restart from 1", async () => {
  const { server, gateway } = await startTestGateway();
  await gateway.sendCommand();
  await gateway.disconnect();

  await gateway.restart();
  await gateway.reconnect();
  await gateway.sendCommand();

  expect(server.listEvents().map((event) => event.sequence)).toEqual([1, 1]);
  expect(new Set(server.listMessages("handshake").map(({ storeId }) => storeId)).size).toBe(2);
});

it("delivers a backlog larger than one batch in order", async () => {
  const { server, gateway, driver } = await startTestGateway();
  const expectedSequences = Array.from({ length: 2 * MAX_GATEWAY_BATCH_SIZE + 1 }, (_value, index) => index + 1);
  await gateway.disconnect();
  expectedSequences.forEach(() => driver.enterKeypadCode(LOCK_ID, CODE));

  await gateway.reconnect();

  await waitUntil(() => server.listEvents().length >= expectedSequences.length);
  expect(server.listEvents().map((event) => event.sequence)).toEqual(expectedSequences);
});

it("discards an event that the server would reject", async () => {
  const { server, gateway, driver } = await startTestGateway();
  driver.setSlotCode(LOCK_ID, -1, CODE);

  driver.enterKeypadCode(LOCK_ID, CODE);

  await gateway.drainEvents();
  expect(server.listPayloads("door_event")).toEqual([]);
});
