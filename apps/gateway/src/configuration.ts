import path from "node:path";
import { z } from "zod";
import { SetupError } from "./setup-error";

const LOG_LEVELS = ["debug", "info", "warn", "error", "silent"] as const;

// Messages do not quote the values, because MQTT_URL can contain a password.
const environmentSchema = z.object({
  DATA_DIRECTORY: z
    .string("is required: the directory for credentials and keycodes, such as /var/lib/innlatch-gateway")
    .transform((directory) => path.resolve(directory)),
  SERVER_URL: z.string().optional(),
  ZWAVE_JS_URL: z.url({ protocol: /^wss?$/, error: "must be a URL such as ws://localhost:3000" }).optional(),
  MQTT_URL: z.url({ protocol: /^mqtts?$/, error: "must be a URL such as mqtt://localhost:1883" }).optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`).default("info"),
});
export type Configuration = z.infer<typeof environmentSchema>;

/** Throws a SetupError that names every missing or invalid variable. A blank variable counts as missing. */
export function parseConfiguration(
  environment: NodeJS.ProcessEnv,
  { isDriverRequired }: { isDriverRequired: boolean },
): Configuration {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = environmentSchema.safeParse(variables);
  const issues = result.error?.issues.map((issue) => `${issue.path.join(".")} ${issue.message}`) ?? [];
  if (isDriverRequired && variables.ZWAVE_JS_URL === undefined && variables.MQTT_URL === undefined) {
    issues.push("ZWAVE_JS_URL (Z-Wave devices) or MQTT_URL (Shelly devices) is required; set one or both");
  }
  if (!result.success || issues.length > 0) {
    throw new SetupError(["Invalid environment variables:", ...issues].join("\n  "));
  }
  return result.data;
}
