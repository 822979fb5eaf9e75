import { parseArgs } from "node:util";
import { SetupError } from "./setup-error";

export const USAGE = `Usage:
  innlatch-gateway pair --server URL --token TOKEN   Pair with a property. An admin creates the token in the app.
  innlatch-gateway start                             Run until SIGINT or SIGTERM.

Environment variables:
  DATA_DIRECTORY   Required. Holds the credentials, keycodes and unsent events.
  ZWAVE_JS_URL     The WebSocket server of Z-Wave JS, such as ws://localhost:3000.
  MQTT_URL         The broker of the Shelly devices, such as mqtt://localhost:1883.
                   start requires at least one of ZWAVE_JS_URL and MQTT_URL.
  SERVER_URL       The default for --server. For start, it overrides the URL stored at pairing.
  LOG_LEVEL        debug, info (default), warn, error or silent.`;

const OPTIONS = {
  server: { type: "string" },
  token: { type: "string" },
  help: { type: "boolean", short: "h" },
} as const;

export type Invocation =
  { command: "help" } | { command: "start" } | { command: "pair"; serverUrl: string | undefined; token: string };

interface ParsedArguments {
  values: { server?: string; token?: string; help?: boolean };
  positionals: string[];
}

export function parseInvocation(args: string[]): Invocation {
  const { values, positionals } = parseArguments(args);
  const [command] = positionals;
  if (values.help) {
    return { command: "help" };
  }
  if (positionals.length > 1 || (command !== "pair" && command !== "start")) {
    throw createUsageError("Expected exactly one command: pair or start");
  }
  if (command === "start") {
    if (Object.keys(values).length > 0) {
      throw createUsageError("--server and --token apply only to pair");
    }
    return { command };
  }
  if (!values.token?.trim()) {
    throw createUsageError("pair requires --token");
  }
  return { command, serverUrl: values.server, token: values.token };
}

export function createUsageError(message: string): SetupError {
  return new SetupError(`${message}\n\n${USAGE}`);
}

function parseArguments(args: string[]): ParsedArguments {
  try {
    return parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw error instanceof TypeError ? createUsageError(error.message) : error;
  }
}
