import type { DeviceReport } from "@innlatch/contracts/gateway";
import { createDeviceReport, type FakeDevice } from "../fake-gateway/fake-device";
import type { FakeDeviceDriver, FakeDriverMode } from "../fake-gateway/fake-device-driver";
import type { GatewayDirectory, PropertyGateway } from "./panel-dependencies";
import { createNotFoundError, createValidationError } from "./panel-errors";

interface GatewayResponse {
  propertyId: string;
  propertyName: string;
  mode: FakeDriverMode;
  isConnected: boolean;
}

export async function getPropertyGateway(gateways: GatewayDirectory, propertyId: string): Promise<PropertyGateway> {
  const propertyGateway = await gateways.find(propertyId);
  if (propertyGateway === undefined) {
    throw createNotFoundError(`No simulated gateway has propertyId ${propertyId}`);
  }
  return propertyGateway;
}

export async function getSimulatedDevice(
  gateways: GatewayDirectory,
  { propertyId, gatewayDeviceId }: { propertyId: string; gatewayDeviceId: string },
): Promise<{ driver: FakeDeviceDriver; device: FakeDevice }> {
  const { driver } = (await getPropertyGateway(gateways, propertyId)).gateway;
  const device = driver.findDevice(gatewayDeviceId);
  if (device === undefined) {
    throw createNotFoundError(`Property ${propertyId} has no simulated device with gatewayDeviceId ${gatewayDeviceId}`);
  }
  return { driver, device };
}

/** Rejects request field `field`, which applies only to locks, for any other device. */
export function assertLock({ gatewayDeviceId, type }: FakeDevice, field: string): void {
  if (type !== "lock") {
    throw createValidationError({ [field]: `Device ${gatewayDeviceId} has type ${type}; expected lock` });
  }
}

export function serializeGateway({ propertyId, propertyName, gateway }: PropertyGateway): GatewayResponse {
  return { propertyId, propertyName, mode: gateway.driver.mode, isConnected: gateway.isConnected };
}

export function serializeDevice(device: FakeDevice): DeviceReport & { usedSlotCount: number } {
  return { ...createDeviceReport(device), usedSlotCount: Object.keys(device.slots).length };
}
