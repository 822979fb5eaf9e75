import {
  createInHouseStay,
  createSpaceWithLock,
  createTestDevice,
  createTestMember,
  fetchDevice,
  fetchOperations,
  setDeviceOnline,
  setGatewayConnected,
  setGrant,
  waitForOperationResult,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect, vi } from "vitest";
import { GatewaySender } from "../gateways/gateway-sender";
import { applyCommandResult } from "./command-results";

function postCommand(owner, device, body, headers = {}) {
  return owner.client.post(`/devices/${device.id}/commands`, body, { headers });
}

async function runCommand(owner, device, body) {
  const response = await postCommand(owner, device, body);
  return waitForOperationResult(owner, response.data);
}

describe("POST /devices/:id/commands", () => {
  it("returns 202 with a pending operation attributed to the member", async ({ hotel }) => {
    const member = await createTestMember(hotel);

    const response = await postCommand(member, hotel.lock, { action: "unlock" });

    expect(response).toMatchObject({
      status: 202,
      data: { result: "pending", action: "unlock", actorId: member.id, actorName: "Daniel Reyes" },
    });
  });

  it.for([
    ["lock", { action: "unlock" }, { isLocked: false }],
    ["light", { action: "turn_on" }, { isOn: true }],
    ["ac", { action: "turn_on" }, { isOn: true }],
    ["socket", { action: "turn_on" }, { isOn: true }],
    ["thermostat", { action: "set_temperature", params: { temperatureC: 24 } }, { temperatureC: 24 }],
  ])("changes the state of a device of type %s", async ([type, body, expectedState], { hotel }) => {
    const device = await createTestDevice(hotel, { spaceId: hotel.room.id, type });

    const operation = await runCommand(hotel, device, body);

    expect(operation.result).toBe("done");
    expect((await fetchDevice(hotel, device)).state).toMatchObject(expectedState);
  });

  it.for([
    ["action", { action: "unlock" }],
    ["params.temperatureC", { action: "set_temperature" }],
    ["params.temperatureC", { action: "set_temperature", params: { temperatureC: 31 } }],
  ])("returns 422 on %s when a thermostat gets %j", async ([field, body], { hotel }) => {
    const thermostat = await createTestDevice(hotel, { spaceId: hotel.room.id, type: "thermostat" });

    const response = await postCommand(hotel, thermostat, body);

    expect(response).toMatchObject({ status: 422, data: { fields: { [field]: expect.any(String) } } });
  });

  it("requires a reason to unlock an occupied room", async ({ hotel }) => {
    await createInHouseStay(hotel);

    const response = await postCommand(hotel, hotel.lock, { action: "unlock" });

    expect(response).toMatchObject({ status: 422, data: { fields: { "params.reason": expect.any(String) } } });
  });

  it("records the reason and the occupant of an unlocked room", async ({ hotel }) => {
    const stay = await createInHouseStay(hotel);

    const operation = await runCommand(hotel, hotel.lock, { action: "unlock", params: { reason: "housekeeping" } });

    expect(operation).toMatchObject({ result: "done", stayId: stay.id, params: { reason: "housekeeping" } });
  });

  it("operates a device that the guest is denied", async ({ hotel }) => {
    const light = await createTestDevice(hotel, { spaceId: hotel.room.id, type: "light" });
    await setGrant(hotel, await createInHouseStay(hotel), light, false);

    expect(await runCommand(hotel, light, { action: "turn_on" })).toMatchObject({ result: "done" });
  });

  it.for([
    ["room", 30_000],
    ["common", null],
  ])("sends an unlock in a space of kind %s with relockDelayMs %s", async ([kind, relockDelayMs], { hotel }) => {
    const { lock } = await createSpaceWithLock(hotel, { name: "Annex", kind });
    const sendMessage = vi.spyOn(GatewaySender.prototype, "sendMessage");

    const { id: operationId } = await runCommand(hotel, lock, { action: "unlock" });

    expect(sendMessage).toHaveBeenCalledWith(expect.objectContaining({ operationId, relockDelayMs }));
  });

  it("returns 404 for a deleted device", async ({ hotel }) => {
    await hotel.client.delete(`/devices/${hotel.lock.id}`);

    expect(await postCommand(hotel, hotel.lock, { action: "unlock" })).toMatchObject({ status: 404 });
  });

  it("creates one operation for simultaneous requests with one Idempotency-Key", async ({ hotel }) => {
    const headers = { "Idempotency-Key": "key" };

    await Promise.all([1, 2].map(() => postCommand(hotel, hotel.lock, { action: "unlock" }, headers)));

    expect(await fetchOperations(hotel, { action: "unlock" })).toHaveLength(1);
  });

  it("returns 409 when an Idempotency-Key is reused for another action", async ({ hotel }) => {
    await postCommand(hotel, hotel.lock, { action: "unlock" }, { "Idempotency-Key": "key" });

    const response = await postCommand(hotel, hotel.lock, { action: "lock" }, { "Idempotency-Key": "key" });

    expect(response).toMatchObject({ status: 409, data: { code: "idempotency_key_reused" } });
  });
});

describe("command failures", () => {
  it("fails with refused when the device rejects the command", async ({ hotel }) => {
    hotel.gateway.driver.setMode("reject");

    expect(await runCommand(hotel, hotel.lock, { action: "unlock" })).toMatchObject({
      result: "failed",
      error: "refused",
    });
  });

  it("fails with device_offline when the device is offline", async ({ hotel }) => {
    await setDeviceOnline(hotel, hotel.lock, false);

    expect(await runCommand(hotel, hotel.lock, { action: "unlock" })).toMatchObject({ error: "device_offline" });
  });

  it("fails in the response when the gateway is disconnected", async ({ hotel }) => {
    await setGatewayConnected(hotel, false);

    const response = await postCommand(hotel, hotel.lock, { action: "unlock" });

    expect(response).toMatchObject({ status: 202, data: { result: "failed", error: "gateway_offline" } });
  });

  it("times out without sending the command again after a reconnect", async ({ hotel }) => {
    const executeCommand = vi.spyOn(hotel.gateway.driver, "executeCommand");
    hotel.gateway.driver.setMode("timeout");
    const response = await postCommand(hotel, hotel.lock, { action: "lock" });
    await expect.poll(() => executeCommand).toHaveBeenCalled();

    await setGatewayConnected(hotel, false);
    await setGatewayConnected(hotel, true);
    await setGatewayConnected(hotel, false);

    expect(await waitForOperationResult(hotel, response.data)).toMatchObject({ result: "failed", error: "timeout" });
    expect(executeCommand).toHaveBeenCalledOnce();
  });

  it("appends a new operation when a failed command's device acts late", async ({ backend, hotel }) => {
    hotel.gateway.driver.setMode("reject");
    const { id } = await runCommand(hotel, hotel.lock, { action: "unlock" });

    await backend.context.database
      .transaction()
      .execute((transaction) =>
        applyCommandResult(transaction, hotel.property.id, { operationId: id, error: null, occurredAt: new Date() }),
      );

    expect(await fetchOperations(hotel, { action: "unlock" })).toMatchObject([
      { result: "done", params: { cause: "late_result", operationId: id } },
      { id, result: "failed" },
    ]);
  });
});
