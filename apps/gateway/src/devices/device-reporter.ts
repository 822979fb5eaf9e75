import { isDeepStrictEqual } from "node:util";
import { MAX_GATEWAY_BATCH_SIZE, type DeviceReport } from "@innlatch/contracts/gateway";
import type { MessageSender } from "../connection/server-connection";
import type { DeviceRegistry } from "./device-registry";

export const REPORT_COALESCING_MS = 100;

/** Sends `device_states`: every device on connect, then the changed ones in batches. */
export class DeviceReporter {
  private readonly pendingReports = new Map<string, DeviceReport>();
  private readonly sentReports = new Map<string, DeviceReport>();
  private sender: MessageSender | null = null;
  private flushTimeout: NodeJS.Timeout | undefined;

  constructor(private readonly devices: DeviceRegistry) {
    devices.addReportListener((report, previousReport) => {
      this.pendingReports.set(report.gatewayDeviceId, report);
      if (previousReport === undefined) {
        queueMicrotask(() => this.flushReports());
      } else {
        this.flushTimeout ??= setTimeout(() => this.flushReports(), REPORT_COALESCING_MS);
      }
    });
  }

  setSender(sender: MessageSender): void {
    this.sender = sender;
    this.sentReports.clear();
    this.devices.listReports().forEach((report) => this.pendingReports.set(report.gatewayDeviceId, report));
    this.flushReports();
  }

  flushReports(): void {
    clearTimeout(this.flushTimeout);
    this.flushTimeout = undefined;
    const reports = [...this.pendingReports.values()].filter(
      (report) => !isDeepStrictEqual(report, this.sentReports.get(report.gatewayDeviceId)),
    );
    this.pendingReports.clear();
    reports.forEach((report) => this.sentReports.set(report.gatewayDeviceId, report));
    for (let offset = 0; offset < reports.length; offset += MAX_GATEWAY_BATCH_SIZE) {
      this.sender?.send({ type: "device_states", devices: reports.slice(offset, offset + MAX_GATEWAY_BATCH_SIZE) });
    }
  }

  stop(): void {
    clearTimeout(this.flushTimeout);
  }
}
