import { deviceReportSchema, type DeviceReport } from "@innlatch/contracts/gateway";
import type { Logger } from "pino";
import type { DeviceDriver } from "../drivers/device-driver";

export interface RegisteredDevice {
  driver: DeviceDriver;
  report: DeviceReport;
}

type ReportListener = (report: DeviceReport, previousReport: DeviceReport | undefined) => void;

/** The last report of each device, and the driver that made it. */
export class DeviceRegistry {
  private readonly devices = new Map<string, RegisteredDevice>();
  private readonly listeners: ReportListener[] = [];

  constructor(private readonly logger: Logger) {}

  findDevice(gatewayDeviceId: string): RegisteredDevice | undefined {
    return this.devices.get(gatewayDeviceId);
  }

  listReports(): DeviceReport[] {
    return [...this.devices.values()].map((device) => device.report);
  }

  addReportListener(listener: ReportListener): void {
    this.listeners.push(listener);
  }

  recordReport(driver: DeviceDriver, report: DeviceReport): void {
    const { gatewayDeviceId, type, online } = report;
    const { error } = deviceReportSchema.safeParse(report);
    if (error !== undefined) {
      // The server closes the connection on an invalid report, which would take every other device offline.
      this.logger.error({ gatewayDeviceId, issues: error.issues }, "Discarded an invalid device report");
      return;
    }
    const previousReport = this.devices.get(gatewayDeviceId)?.report;
    this.devices.set(gatewayDeviceId, { driver, report });
    if (previousReport?.online !== online) {
      this.logger.info({ gatewayDeviceId, type }, online ? "Device is online" : "Device is offline");
    }
    this.listeners.forEach((listener) => listener(report, previousReport));
  }
}
