import { deviceReportSchema } from "@innlatch/contracts/gateway";
import { Router } from "express";
import { z } from "zod";
import { FAKE_DRIVER_MODES } from "../fake-gateway/fake-device-driver";
import type { GatewayDirectory } from "./panel-dependencies";
import { parseRequestBody } from "./panel-errors";
import {
  assertLock,
  getPropertyGateway,
  getSimulatedDevice,
  serializeDevice,
  serializeGateway,
} from "./simulated-devices";

const gatewayPatchSchema = z.strictObject({ mode: z.enum(FAKE_DRIVER_MODES), isConnected: z.boolean() }).partial();

// Impossible battery and RSSI values are allowed, because real hardware reports them.
const devicePatchSchema = z
  .strictObject(deviceReportSchema.shape)
  .pick({ online: true, batteryPct: true, rssiDbm: true, slotCount: true })
  .partial();

const CODE_MESSAGE = 'Expected a string of digits, such as "048291"';
const keypadBodySchema = z.object({
  code: z
    .string(CODE_MESSAGE)
    .overwrite((code) => code.replace(/[\s-]/g, ""))
    .regex(/^\d+$/, CODE_MESSAGE),
});

/** The documented control routes, mounted at /gateways. */
export function createGatewayRouter(gateways: GatewayDirectory): Router {
  const router = Router();

  router.patch("/:propertyId", async (request, response) => {
    const propertyGateway = await getPropertyGateway(gateways, request.params.propertyId);
    const { mode, isConnected } = parseRequestBody(request, gatewayPatchSchema);
    if (mode !== undefined) {
      propertyGateway.gateway.driver.setMode(mode);
    }
    if (isConnected !== undefined) {
      propertyGateway.gateway.setConnected(isConnected);
    }
    if (isConnected === true) {
      // The client's next request may be a command, which fails at once while the handshake is incomplete.
      await propertyGateway.gateway.waitUntilConnected();
    }
    response.json(serializeGateway(propertyGateway));
  });

  router.get("/:propertyId/devices/:gatewayDeviceId", async (request, response) => {
    const { device } = await getSimulatedDevice(gateways, request.params);
    response.json(serializeDevice(device));
  });

  router.patch("/:propertyId/devices/:gatewayDeviceId", async (request, response) => {
    const { driver, device } = await getSimulatedDevice(gateways, request.params);
    const patch = parseRequestBody(request, devicePatchSchema);
    if (typeof patch.slotCount === "number") {
      assertLock(device, "slotCount");
    }
    driver.updateDevice(device.gatewayDeviceId, patch);
    response.json(serializeDevice(driver.getDevice(device.gatewayDeviceId)));
  });

  router.post("/:propertyId/devices/:gatewayDeviceId/keypad", async (request, response) => {
    const { driver, device } = await getSimulatedDevice(gateways, request.params);
    const { code } = parseRequestBody(request, keypadBodySchema);
    assertLock(device, "code");
    const isAccepted = driver.enterKeypadCode(device.gatewayDeviceId, code);
    if (isAccepted) {
      driver.scheduleAutoLock(device.gatewayDeviceId);
    }
    response.json({ isAccepted });
  });

  return router;
}
