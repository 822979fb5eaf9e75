import type { DeviceCommand, DeviceReport } from "@innlatch/contracts/gateway";
import { type Logger, pino } from "pino";
import { expect, onTestFinished } from "vitest";
import type { DeviceDriver, DoorEvent } from "../device-driver";

export interface DriverHarness {
  driver: DeviceDriver;
  reports: DeviceReport[];
  doorEvents: DoorEvent[];
  logLines: string[];
  getLastReport(gatewayDeviceId: string): DeviceReport | undefined;
  waitForReport(gatewayDeviceId: string, expectedReport: Partial<DeviceReport>): Promise<void>;
  executeCommand(gatewayDeviceId: string, command: DeviceCommand, signal?: AbortSignal): Promise<void>;
}

/** Starts a driver, records everything that it reports and logs, and stops it after the current test. */
export function startDriverHarness(createDriver: (logger: Logger) => DeviceDriver): DriverHarness {
  const reports: DeviceReport[] = [];
  const doorEvents: DoorEvent[] = [];
  const logLines: string[] = [];
  const driver = createDriver(pino({ level: "trace" }, { write: (line) => logLines.push(line) }));
  driver.start({ onDeviceReport: (report) => reports.push(report), onDoorEvent: (event) => doorEvents.push(event) });
  onTestFinished(() => driver.stop());

  function getLastReport(gatewayDeviceId: string): DeviceReport | undefined {
    return reports.findLast((report) => report.gatewayDeviceId === gatewayDeviceId);
  }

  return {
    driver,
    reports,
    doorEvents,
    logLines,
    getLastReport,
    async waitForReport(gatewayDeviceId, expectedReport) {
      await expect.poll(() => getLastReport(gatewayDeviceId), { interval: 10 }).toMatchObject(expectedReport);
    },
    executeCommand: (gatewayDeviceId, command, signal = new AbortController().signal) =>
      driver.executeCommand(gatewayDeviceId, command, signal),
  };
}
