import { type CommandClass, NotificationCCReport } from "@zwave-js/cc";
import { createMockZWaveRequestFrame, type MockNode, type MockNodeBehavior } from "@zwave-js/testing";
import type { Driver, ZWaveNode } from "zwave-js";
import { ACCESS_CONTROL_EVENTS, ACCESS_CONTROL_NOTIFICATION_TYPE } from "./zwave-node-profiles";

type FaultBehavior = Pick<MockNodeBehavior, "handleCC" | "transformResponse">;

/** Controls one Z-Wave JS mock node: injects faults, sends unsolicited reports and reads its code slots. */
export class SimulatedZwaveNode {
  /** The commands received since the last `reset`. */
  receivedCommands: CommandClass[] = [];
  private fault: FaultBehavior = {};

  constructor(
    private readonly mockNode: MockNode,
    private readonly driver: Driver,
  ) {
    mockNode.defineBehavior({
      handleCC: (controller, node, command) => {
        this.receivedCommands.push(command);
        return this.fault.handleCC?.(controller, node, command);
      },
      transformResponse: (controller, node, command, response) =>
        this.fault.transformResponse?.(controller, node, command, response) ?? response,
    });
  }

  get nodeId(): number {
    return this.mockNode.id;
  }

  /** The node as Z-Wave JS sees it, for actions that an installer takes in Z-Wave JS UI. */
  get driverNode(): ZWaveNode {
    return this.driver.controller.nodes.getOrThrow(this.nodeId);
  }

  /** `fault` takes precedence over the node's normal behaviors until `reset`. */
  injectFault(fault: FaultBehavior): void {
    this.fault = fault;
  }

  /** The node acknowledges the matching commands at radio level but neither executes nor answers them. */
  ignoreCommands(isIgnored: (command: CommandClass) => boolean = () => true): void {
    this.injectFault({
      handleCC: (_controller, _node, command) => (isIgnored(command) ? { action: "stop" } : undefined),
    });
  }

  /** Z-Wave JS marks the node as dead after its next transmission to it. */
  powerOff(): void {
    this.mockNode.autoAckControllerFrames = false;
    this.ignoreCommands();
  }

  reset(): void {
    this.mockNode.autoAckControllerFrames = true;
    this.fault = {};
    this.receivedCommands = [];
  }

  async sendReport(report: CommandClass): Promise<void> {
    await this.mockNode.sendToController(createMockZWaveRequestFrame(report, { ackRequested: false }));
  }

  async sendAccessControlEvent(notificationEvent: number, parameterBytes: number[] = []): Promise<void> {
    await this.sendReport(
      new NotificationCCReport({
        nodeId: this.nodeId,
        notificationType: ACCESS_CONTROL_NOTIFICATION_TYPE,
        notificationEvent,
        eventParameters: Uint8Array.from(parameterBytes),
      }),
    );
  }

  /** Stores a code without the gateway, as an installer does with a master code. */
  async programCode(slotIndex: number, code: string): Promise<void> {
    const { accessControl } = this.driverNode;
    const [type] = accessControl?.getCredentialCapabilitiesCached().supportedCredentialTypes.keys() ?? [];
    if (!accessControl || type === undefined) {
      throw new Error(`Node ${this.nodeId} has no code slots`);
    }
    await accessControl.addUser(slotIndex, {}, { type, slot: slotIndex, data: code });
  }

  /** Queries the node, not the cache. Returns the codes by slot index. */
  async readCodes(): Promise<Record<number, string>> {
    const credentials = (await this.driverNode.accessControl?.getAllCredentials()) ?? [];
    return Object.fromEntries(credentials.map(({ slot, data = "" }) => [slot, Buffer.from(data).toString()]));
  }

  /** Sends the notification that a keypad sends for `code`, and returns whether a slot holds it. */
  async enterCode(code: string): Promise<boolean> {
    const [slotIndex] = Object.entries(await this.readCodes()).find(([, slotCode]) => slotCode === code) ?? [];
    if (slotIndex === undefined) {
      await this.sendAccessControlEvent(ACCESS_CONTROL_EVENTS.invalidCredential);
      return false;
    }
    await this.sendAccessControlEvent(ACCESS_CONTROL_EVENTS.keypadUnlock, [Number(slotIndex)]);
    return true;
  }
}
