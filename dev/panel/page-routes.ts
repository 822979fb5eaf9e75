import { formatRoomName } from "@innlatch/domain";
import { Router } from "express";
import { z } from "zod";
import type { GatewayDirectory } from "./panel-dependencies";
import { createValidationError, parseRequestBody } from "./panel-errors";
import {
  assertLock,
  getPropertyGateway,
  getSimulatedDevice,
  serializeDevice,
  serializeGateway,
} from "./simulated-devices";

const actionBodySchema = z.object({ action: z.enum(["manual_lock", "manual_unlock", "jam", "reset_meter"]) });
const nameCollator = new Intl.Collator("en", { numeric: true });

/** The routes that only the panel's own page calls, mounted at /page/gateways. */
export function createPageRouter(gateways: GatewayDirectory): Router {
  const router = Router();

  router.get("/", async (_request, response) => {
    response.json({ items: (await gateways.list()).map(serializeGateway) });
  });

  router.get("/:propertyId/devices", async (request, response) => {
    const { gateway, devices } = await getPropertyGateway(gateways, request.params.propertyId);
    const items = devices
      .toSorted(
        (left, right) =>
          nameCollator.compare(left.spaceName, right.spaceName) || nameCollator.compare(left.name, right.name),
      )
      .flatMap(({ gatewayDeviceId, name, spaceName }) => {
        const device = gateway.driver.findDevice(gatewayDeviceId);
        return device === undefined ? [] : { ...serializeDevice(device), name, spaceName: formatRoomName(spaceName) };
      });
    response.json({ items });
  });

  router.post("/:propertyId/devices/:gatewayDeviceId/actions", async (request, response) => {
    const { driver, device } = await getSimulatedDevice(gateways, request.params);
    const { action } = parseRequestBody(request, actionBodySchema);
    const { gatewayDeviceId } = device;
    switch (action) {
      case "manual_lock":
      case "manual_unlock":
        assertLock(device, "action");
        driver.turnLockManually(gatewayDeviceId, action === "manual_lock");
        break;
      case "jam":
        assertLock(device, "action");
        driver.jamLock(gatewayDeviceId);
        break;
      case "reset_meter":
        if (device.energyKwh === null) {
          throw createValidationError({ action: `Device ${gatewayDeviceId} has no energy meter` });
        }
        driver.resetMeter(gatewayDeviceId);
        break;
    }
    response.json(serializeDevice(driver.getDevice(gatewayDeviceId)));
  });

  return router;
}
