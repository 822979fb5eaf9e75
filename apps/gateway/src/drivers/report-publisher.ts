import { isDeepStrictEqual } from "node:util";
import type { DeviceReport } from "@innlatch/contracts/gateway";
import { type DoorEvent, DriverError, type DriverListener } from "./device-driver";

/** Passes a driver's reports to its listener, except those that equal the device's previous report. */
export class ReportPublisher {
  private readonly lastReports = new Map<string, DeviceReport>();
  private listener: DriverListener | null = null;

  /** Null detaches the listener, so that a stopped driver reports nothing. */
  setListener(listener: DriverListener | null): void {
    this.listener = listener;
  }

  reportDoorEvent(event: DoorEvent): void {
    this.listener?.onDoorEvent(event);
  }

  reportDevice(report: DeviceReport): void {
    if (!isDeepStrictEqual(report, this.lastReports.get(report.gatewayDeviceId))) {
      this.lastReports.set(report.gatewayDeviceId, report);
      this.listener?.onDeviceReport(report);
    }
  }

  /** Reports the devices as offline with their last known state. The default is every reported device. */
  reportOffline(gatewayDeviceIds: Iterable<string> = this.lastReports.keys()): void {
    for (const gatewayDeviceId of gatewayDeviceIds) {
      const report = this.lastReports.get(gatewayDeviceId);
      if (report) {
        this.reportDevice({ ...report, online: false });
      }
    }
  }

  /** The error for a device that the driver cannot address now. */
  createUnavailableError(gatewayDeviceId: string): DriverError {
    return this.lastReports.has(gatewayDeviceId)
      ? new DriverError("device_offline", `Device ${gatewayDeviceId} is offline`)
      : new DriverError("unknown_device", `Device ${gatewayDeviceId} has not been discovered`);
  }
}
