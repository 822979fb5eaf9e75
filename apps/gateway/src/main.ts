import { pino, stdTimeFunctions, type Logger } from "pino";
import { createUsageError, parseInvocation, USAGE } from "./command-line";
import { parseConfiguration, type Configuration } from "./configuration";
import type { DeviceDriver } from "./drivers/device-driver";
import { createShellyDriver } from "./drivers/shelly/shelly-driver";
import { createZwaveDriver } from "./drivers/zwave/zwave-driver";
import { pairGateway, startGateway } from "./gateway";
import { SetupError } from "./setup-error";
import { lockDataDirectory } from "./storage/data-directory-lock";

const SHUTDOWN_SIGNALS = ["SIGINT", "SIGTERM"] as const;
const SHUTDOWN_TIMEOUT_MS = 10_000;

async function runPairCommand(serverOption: string | undefined, token: string): Promise<void> {
  const configuration = parseConfiguration(process.env, { isDriverRequired: false });
  const serverUrl = serverOption ?? configuration.SERVER_URL;
  if (serverUrl === undefined) {
    throw createUsageError("pair requires --server or SERVER_URL");
  }
  const { propertyName } = await pairGateway({ serverUrl, token, dataDirectory: configuration.DATA_DIRECTORY });
  console.log(`Paired with ${propertyName}. Start the gateway, or restart it if it is running.`);
}

async function runStartCommand(): Promise<void> {
  const configuration = parseConfiguration(process.env, { isDriverRequired: true });
  const { DATA_DIRECTORY: dataDirectory, SERVER_URL: serverUrl } = configuration;
  const logger = pino({
    level: configuration.LOG_LEVEL,
    base: null,
    timestamp: stdTimeFunctions.isoTime,
    formatters: { level: (level) => ({ level }) },
  });
  await lockDataDirectory(dataDirectory);
  const shutdownSignal = new Promise<string>((resolve) => {
    SHUTDOWN_SIGNALS.forEach((signal) => process.on(signal, resolve));
  });
  const drivers = createDrivers(configuration, logger);
  const gateway = await startGateway({ dataDirectory, serverUrl, drivers, logger });

  logger.info({ signal: await shutdownSignal }, "Shutting down");
  setTimeout(() => {
    logger.fatal(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await gateway.stop();
}

function createDrivers({ ZWAVE_JS_URL, MQTT_URL }: Configuration, logger: Logger): DeviceDriver[] {
  const drivers: DeviceDriver[] = [];
  if (ZWAVE_JS_URL !== undefined) {
    drivers.push(createZwaveDriver({ url: ZWAVE_JS_URL, logger }));
  }
  if (MQTT_URL !== undefined) {
    drivers.push(createShellyDriver({ url: MQTT_URL, logger }));
  }
  return drivers;
}

try {
  const invocation = parseInvocation(process.argv.slice(2));
  switch (invocation.command) {
    case "help":
      console.log(USAGE);
      break;
    case "pair":
      await runPairCommand(invocation.serverUrl, invocation.token);
      break;
    case "start":
      await runStartCommand();
      break;
  }
} catch (error) {
  // The message of a failed system call names the call and its path, so it needs no stack trace either.
  const isOperatorError = error instanceof SetupError || (error instanceof Error && "syscall" in error);
  console.error(isOperatorError ? error.message : error);
  process.exit(1);
}
