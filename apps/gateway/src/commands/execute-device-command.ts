import type { CommandError } from "@innlatch/contracts";
import type { DeviceCommand } from "@innlatch/contracts/gateway";
import { isActionSupported } from "@innlatch/domain";
import { describeDriverFailure } from "../devices/driver-failure";
import type { GatewayContext } from "../gateway-context";

/** Returns null on success, which can be after `expiresAtMs` if the driver had already transmitted the command. */
export async function executeDeviceCommand(
  { clock, devices, reporter, logger }: GatewayContext,
  gatewayDeviceId: string,
  command: DeviceCommand,
  expiresAtMs: number,
): Promise<CommandError | null> {
  if (clock.getTimeMs() >= expiresAtMs) {
    return "timeout";
  }
  const device = devices.findDevice(gatewayDeviceId);
  if (device === undefined) {
    return "unknown_device";
  }
  if (!device.report.online) {
    return "device_offline";
  }
  if (!isActionSupported(device.report.type, command.action)) {
    return "refused";
  }

  const abortController = new AbortController();
  const expiryTimer = clock.scheduleAt(expiresAtMs, () => abortController.abort());
  try {
    await device.driver.executeCommand(gatewayDeviceId, command, abortController.signal);
    return null;
  } catch (exception) {
    const failure = describeDriverFailure(exception);
    logger.warn({ gatewayDeviceId, action: command.action, ...failure }, "Driver failed to execute a command");
    return failure.error;
  } finally {
    expiryTimer.cancel();
    // The server must have the resulting state before it receives the command's result.
    reporter.flushReports();
  }
}
