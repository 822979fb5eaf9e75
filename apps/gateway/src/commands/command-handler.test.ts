import { COMMAND_TIMEOUT_MS, DAY_MS } from "@innlatch/domain";
import { describe, expect, it, vi } from "vitest";
import { waitUntil } from "../testing/test-environment";
import { startTestGateway } from "../testing/test-gateway";
import { LOCK_ID } from "../testing/test-keycodes";

it.each([
  ["lock", { action: "unlock" }, { isLocked: false }],
  ["light", { action: "turn_on" }, { isOn: true }],
  ["thermostat", { action: "set_temperature", temperatureC: 24 }, { temperatureC: 24 }],
])("reports the state of a %s after %j before the result", async (type, command, state) => {
  const { server, gateway, driver } = await startTestGateway();
  driver.addDevice({ gatewayDeviceId: "device-1", type });

  await gateway.sendCommand({ gatewayDeviceId: "device-1", command });

  expect(server.messages.slice(-2)).toMatchObject([
    { type: "device_states", devices: [{ state }] },
    { type: "events", events: [{ payload: { type: "command_result", error: null } }] },
  ]);
});

it.each([
  ["unknown_device", { gatewayDeviceId: "missing-lock" }],
  ["device_offline", { gatewayDeviceId: "offline-lock" }],
  ["refused", { command: { action: "turn_on" } }],
])("fails with %s without calling the driver for %j", async (expectedError, overrides) => {
  const { gateway, driver } = await startTestGateway();
  driver.addDevice({ gatewayDeviceId: "offline-lock", type: "lock", online: false });
  const executeCommand = vi.spyOn(driver, "executeCommand");

  expect(await gateway.sendCommand(overrides)).toBe(expectedError);
  expect(executeCommand).not.toHaveBeenCalled();
});

it("fails immediately when the device refuses", async () => {
  const { gateway, driver } = await startTestGateway();
  driver.setMode("reject");

  expect(await gateway.sendCommand()).toBe("refused");
});

describe("with a silent device", () => {
  async function startSilentUnlock() {
    const fixture = await startTestGateway();
    fixture.driver.setMode("timeout");
    const executeCommand = vi.spyOn(fixture.driver, "executeCommand");
    const result = fixture.gateway.sendCommand();
    await waitUntil(() => executeCommand.mock.calls.length > 0);
    return { ...fixture, executeCommand, result };
  }

  it("fails with timeout at expiresAt", async () => {
    const { server, result } = await startSilentUnlock();

    await vi.advanceTimersByTimeAsync(COMMAND_TIMEOUT_MS);

    expect(await result).toBe("timeout");
    expect(server.listEvents()[0].occurredAt).toBe(server.getInstant());
  });

  it("does not repeat the command after a restart", async () => {
    const { gateway, driver, executeCommand, result } = await startSilentUnlock();
    driver.setMode("respond");

    await gateway.restart();

    expect(await result).toBe("timeout");
    expect(executeCommand).toHaveBeenCalledOnce();
  });
});

describe.each([0, -DAY_MS, DAY_MS])("with a system clock that is off by %i ms", (systemErrorMs) => {
  async function startSkewedGateway() {
    const fixture = await startTestGateway();
    await fixture.gateway.stop();
    vi.setSystemTime(Date.now() + systemErrorMs);
    await fixture.gateway.start();
    return fixture;
  }

  it("never starts an expired command", async () => {
    const { server, gateway, driver } = await startSkewedGateway();

    expect(await gateway.sendCommand({ expiresAt: server.getInstant(-1) })).toBe("timeout");
    expect(driver.getDevice(LOCK_ID).state.isLocked).toBe(true);
  });

  it("executes a valid command and timestamps its result in server time", async () => {
    const { server, gateway } = await startSkewedGateway();

    await gateway.sendCommand();

    expect(server.listEvents()).toMatchObject([{ occurredAt: server.getInstant(), payload: { error: null } }]);
  });
});

it("locks again and reports both when an unlock lands after expiresAt", async () => {
  const { server, gateway, driver } = await startTestGateway();
  vi.spyOn(driver, "executeCommand").mockImplementationOnce(async () => {
    vi.advanceTimersByTime(COMMAND_TIMEOUT_MS + 1);
    driver.updateDevice(LOCK_ID, { state: { isLocked: false } });
  });

  await gateway.sendCommand();
  await vi.advanceTimersByTimeAsync(1);

  await waitUntil(() => server.listEvents().length === 2);
  expect(server.listEvents().map((event) => event.payload)).toMatchObject([
    { type: "command_result", error: null },
    { type: "automatic_lock", cause: "late_unlock", error: null },
  ]);
  expect(driver.getDevice(LOCK_ID).state.isLocked).toBe(true);
});
