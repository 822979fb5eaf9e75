import type { CommandError } from "@innlatch/contracts";
import type { DeviceCommand } from "@innlatch/contracts/gateway";
import { isActionSupported } from "@innlatch/domain";
import { describeDriverFailure } from "../devices/driver-failure";
import type { GatewayContext } from "../gateway-context";

interface CommandRequest {
  gatewayDeviceId: string;
  command: DeviceCommand;
  expiresAtMs: number;
  /** Called just before the driver receives the command. From then on, even a failed command may have had an effect. */
  onStart?: () => void;
}

/** Returns null on success, which can be after `expiresAtMs` if the driver had already transmitted the command. */
export async function executeDeviceCommand(
  { clock, devices, logger }: GatewayContext,
  { gatewayDeviceId, command, expiresAtMs, onStart }: CommandRequest,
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

  onStart?.();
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
  }
}
