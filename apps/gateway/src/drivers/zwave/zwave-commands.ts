import { setTimeout as delay } from "node:timers/promises";
import type { DeviceCommand } from "@innlatch/contracts/gateway";
import PQueue from "p-queue";
import { z } from "zod";
import { type DeviceDriver, DriverError } from "../device-driver";
import { enqueueTask, RADIO_PRIORITY } from "./radio-queue";
import { type CommandPlan, planCommand } from "./zwave-command-plans";
import type { ZwaveContext } from "./zwave-context";
import { getActiveThermostatMode, type ZwaveDevice } from "./zwave-devices";
import type { ScalarValue } from "./zwave-messages";
import type { CachedValue } from "./zwave-node";
import { pollValue } from "./zwave-polling";

/** A motorized bolt takes several seconds to travel. */
const MAX_CONFIRMATION_POLL_COUNT = 8;
/** Some locks do not answer while the motor runs. */
const MAX_UNANSWERED_POLL_COUNT = 3;

/** SetValueStatus members Working, SuccessUnsupervised and Success. */
const ACCEPTED_SET_STATUSES = [1, 254, 255];
const setValueResultSchema = z.object({ result: z.object({ status: z.int() }) });

interface CommandExecution {
  device: ZwaveDevice;
  plan: CommandPlan;
  currentValue: CachedValue;
  priority: number;
  signal: AbortSignal;
}

async function transmitCommand({ radio }: ZwaveContext, execution: CommandExecution): Promise<void> {
  const { device, plan, priority, signal } = execution;
  const valueId = { ...plan.target, endpoint: device.endpoint };
  const request = { command: "node.set_value", nodeId: device.node.nodeId, valueId, value: plan.targetValue };
  const { result } = await radio.sendRequest(request, setValueResultSchema, { priority, signal });
  if (!ACCEPTED_SET_STATUSES.includes(result.status)) {
    throw new DriverError("refused", `Device ${device.gatewayDeviceId} returned SetValueStatus ${result.status}`);
  }
}

/** Returns the last polled value, or undefined when the device stops answering. */
async function pollUntilConfirmed(context: ZwaveContext, execution: CommandExecution): Promise<ScalarValue> {
  const { device, plan, currentValue, priority } = execution;
  let unansweredPollCount = 0;

  for (let pollCount = 1; ; pollCount++) {
    const value = await pollValue(context, device.node, currentValue, priority);
    if (value === undefined) {
      unansweredPollCount++;
    } else if (plan.isConfirmed(value)) {
      return value;
    }
    if (pollCount === MAX_CONFIRMATION_POLL_COUNT || unansweredPollCount === MAX_UNANSWERED_POLL_COUNT) {
      return value;
    }
    await delay(context.timings.confirmationIntervalMs);
  }
}

async function confirmCommand(context: ZwaveContext, execution: CommandExecution): Promise<void> {
  const { device, plan, currentValue } = execution;
  const { gatewayDeviceId } = device;
  const value = await pollUntilConfirmed(context, execution).catch((error: unknown) => {
    context.logger.warn({ err: error, gatewayDeviceId }, "Failed to poll a device after a command");
    return undefined;
  });

  if (value === undefined) {
    // The device may have executed the command, so its previous state no longer counts.
    context.store.storeValue(device.node, currentValue, undefined);
    throw new DriverError("timeout", `Device ${gatewayDeviceId} did not report its state after the command`);
  }
  if (!plan.isConfirmed(value)) {
    const message = `Device ${gatewayDeviceId} reports ${String(value)}; expected ${String(plan.targetValue)}`;
    throw new DriverError("refused", message);
  }
}

async function runCommand(
  context: ZwaveContext,
  gatewayDeviceId: string,
  command: DeviceCommand,
  signal: AbortSignal,
): Promise<void> {
  const device = context.store.getOnlineDevice(gatewayDeviceId);
  const { node, endpoint } = device;
  const plan = planCommand(device, command);
  if (!plan) {
    throw new DriverError("refused", `Device ${gatewayDeviceId} does not support ${command.action}`);
  }
  if (node.canSleep) {
    // Z-Wave JS would hold the command until the next wake-up, which can be hours after its expiry.
    throw new DriverError("refused", `Device ${gatewayDeviceId} sleeps between wake-ups and cannot take commands`);
  }
  if (device.kind === "ac") {
    node.resumeModesByEndpoint.set(endpoint, getActiveThermostatMode(device));
  }

  const currentValue = node.getOrCreateValue({ ...plan.current, endpoint });
  const priority = command.action === "unlock" ? RADIO_PRIORITY.unlock : RADIO_PRIORITY.command;
  const execution = { device, plan, currentValue, priority, signal };
  currentValue.isIgnoringEvents = true;
  try {
    await transmitCommand(context, execution);
    await confirmCommand(context, execution);
  } catch (error) {
    currentValue.isUnverified = true;
    throw error;
  } finally {
    currentValue.isIgnoringEvents = false;
  }
}

/** Commands for one device run in order, so an unlock overtakes other devices' commands but not its own lock's. */
export function createCommandExecutor(context: ZwaveContext): DeviceDriver["executeCommand"] {
  const queuesByDeviceId = new Map<string, PQueue>();

  return (gatewayDeviceId, command, signal) => {
    const queue = queuesByDeviceId.get(gatewayDeviceId) ?? new PQueue({ concurrency: 1 });
    queuesByDeviceId.set(gatewayDeviceId, queue);
    return enqueueTask(queue, () => runCommand(context, gatewayDeviceId, command, signal), { signal });
  };
}
