import type { FakeGateway } from "../fake-gateway/fake-gateway";

interface PanelDevice {
  gatewayDeviceId: string;
  name: string;
  spaceName: string;
}

export interface PropertyGateway {
  propertyId: string;
  propertyName: string;
  gateway: Pick<FakeGateway, "driver" | "isConnected" | "setConnected" | "waitUntilConnected">;
  devices: readonly PanelDevice[];
}

export interface GatewayDirectory {
  list(): Promise<readonly PropertyGateway[]>;
  /** `propertyId` is an unvalidated path parameter. */
  find(propertyId: string): Promise<PropertyGateway | undefined>;
}

export interface InboxMessage {
  to: string;
  body: string;
  subject?: string;
  html?: string;
}

interface Inbox {
  /** Oldest first. */
  readonly messages: readonly InboxMessage[];
}

export interface PanelDependencies {
  gateways: GatewayDirectory;
  smsInbox: Inbox;
  emailInbox: Inbox;
}
