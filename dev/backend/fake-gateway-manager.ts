import path from "node:path";
import { readCredentials } from "@innlatch/gateway/connection/credentials";
import { pairGateway } from "@innlatch/gateway/gateway";
import { queryDeviceRows } from "@innlatch/server/features/devices/device-repository";
import { createPairingToken } from "@innlatch/server/features/gateways/gateway-pairing";
import { findGatewayByProperty } from "@innlatch/server/features/gateways/gateway-repository";
import { getPropertyRow } from "@innlatch/server/features/properties/property-repository";
import type { ServerContext } from "@innlatch/server/server-context";
import type { NewFakeDevice } from "../fake-gateway/fake-device";
import { FakeDeviceDriver } from "../fake-gateway/fake-device-driver";
import { startFakeGateway, type FakeGateway } from "../fake-gateway/fake-gateway";
import type { GatewayDirectory, PropertyGateway } from "../panel/panel-dependencies";

interface FakeGatewayManagerOptions {
  getServerUrl: () => string;
  dataDirectory: string;
  spareDevices: NewFakeDevice[];
}

/** Runs one fake gateway for each property and simulates the property's devices on it. */
export class FakeGatewayManager implements GatewayDirectory {
  private readonly gatewaysByPropertyId = new Map<string, Promise<FakeGateway>>();

  constructor(
    private readonly context: ServerContext,
    private readonly options: FakeGatewayManagerOptions,
  ) {}

  /** Starts and pairs the property's gateway if necessary, and adds the devices that it lacks. */
  async syncProperty(propertyId: string): Promise<PropertyGateway & { gateway: FakeGateway }> {
    const gatewayStart = this.gatewaysByPropertyId.get(propertyId) ?? this.startGateway(propertyId);
    this.gatewaysByPropertyId.set(propertyId, gatewayStart);
    const gateway = await gatewayStart;

    const property = await getPropertyRow(this.context.database, propertyId);
    const devices = await queryDeviceRows(this.context.database, propertyId, []);
    for (const { gatewayDeviceId, type } of devices) {
      gateway.driver.addDevice({ gatewayDeviceId, type });
    }
    return { propertyId, propertyName: property.name, gateway, devices };
  }

  async list(): Promise<PropertyGateway[]> {
    const properties = await this.context.database
      .selectFrom("properties")
      .select("id")
      .where("deletedAt", "is", null)
      .orderBy("createdAt")
      .execute();
    return Promise.all(properties.map((property) => this.syncProperty(property.id)));
  }

  async find(propertyId: string): Promise<PropertyGateway | undefined> {
    return this.gatewaysByPropertyId.has(propertyId) ? this.syncProperty(propertyId) : undefined;
  }

  async stopGateway(propertyId: string): Promise<void> {
    const gateway = await this.gatewaysByPropertyId.get(propertyId);
    this.gatewaysByPropertyId.delete(propertyId);
    await gateway?.stop();
  }

  async stop(): Promise<void> {
    await Promise.all([...this.gatewaysByPropertyId.keys()].map((propertyId) => this.stopGateway(propertyId)));
  }

  private async startGateway(propertyId: string): Promise<FakeGateway> {
    const serverUrl = this.options.getServerUrl();
    const dataDirectory = path.join(this.options.dataDirectory, propertyId);
    if (await this.hasRevokedCredentials(propertyId, dataDirectory)) {
      await pairGateway({ serverUrl, dataDirectory, token: await this.createAdminPairingToken(propertyId) });
    }
    const gateway = await startFakeGateway({
      serverUrl,
      dataDirectory,
      driver: new FakeDeviceDriver({ hardwareFile: `${dataDirectory}-hardware.json` }),
      createPairingToken: () => this.createAdminPairingToken(propertyId),
      logger: this.context.logger.child({ name: "gateway" }),
    });
    this.options.spareDevices.forEach((device) => gateway.driver.addDevice(device));
    await gateway.waitUntilConnected();
    return gateway;
  }

  /** True after another gateway has been paired with the property. */
  private async hasRevokedCredentials(propertyId: string, dataDirectory: string): Promise<boolean> {
    const credentials = await readCredentials(dataDirectory);
    const pairedGateway = await findGatewayByProperty(this.context.database, propertyId);
    return credentials !== null && credentials.gatewayId !== pairedGateway?.id;
  }

  private async createAdminPairingToken(propertyId: string): Promise<string> {
    const admin = await this.context.database
      .selectFrom("members")
      .select("id")
      .where("propertyId", "=", propertyId)
      .where("role", "=", "admin")
      .executeTakeFirstOrThrow();
    const property = await getPropertyRow(this.context.database, propertyId);
    const { token } = await createPairingToken(this.context, { id: admin.id, property });
    return token;
  }
}
