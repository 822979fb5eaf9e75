import { z } from "zod";
import { isLoopbackUrl } from "./security/loopback";

const MIN_SECRET_LENGTH = 32;

/** Variables that must be set together. */
const VARIABLE_GROUPS = [
  ["TLS_CERT_FILE", "TLS_KEY_FILE"],
  ["SMTP_URL", "MAIL_FROM"],
  ["KANNEL_URL", "KANNEL_USERNAME", "KANNEL_PASSWORD", "SMS_FROM"],
];

export class ConfigurationError extends Error {}

function createUrlSchema(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, error: `must be set to a URL such as ${example}`, abort: true });
}

const SECRET_MESSAGE = `must be set to at least ${MIN_SECRET_LENGTH} random characters (openssl rand -hex 32)`;
const secretSchema = z.string(SECRET_MESSAGE).min(MIN_SECRET_LENGTH, SECRET_MESSAGE);

const environmentSchema = z.object({
  DATABASE_URL: z
    .string("must be set to a URL such as postgres://innlatch:password@localhost/innlatch")
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
  PUBLIC_URL: createUrlSchema(/^https?$/, "https://innlatch.example.com")
    .transform((text) => new URL(text))
    .refine((url) => url.protocol === "https:" || isLoopbackUrl(url), "must use https://")
    .refine((url) => url.href === `${url.origin}/`, "must not have a path or query")
    .transform((url) => url.origin),
  ACCESS_TOKEN_SECRET: secretSchema,
  KEYCODE_SECRET: secretSchema,
  GUEST_LINK_SECRET: secretSchema,
  HISTORY_SECRET: secretSchema,
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number("must be a number").int().min(1).max(65_535).default(4000),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error"]).default("info"),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((text) => text.split(",").map((address) => address.trim()))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], "must list IP addresses or CIDR ranges")))
    .default([]),
  SMTP_URL: createUrlSchema(/^smtps?$/, "smtps://user:password@mail.example.com").optional(),
  MAIL_FROM: z.string().optional(),
  KANNEL_URL: createUrlSchema(/^https?$/, "http://127.0.0.1:13013/cgi-bin/sendsms").optional(),
  KANNEL_USERNAME: z.string().optional(),
  KANNEL_PASSWORD: z.string().optional(),
  SMS_FROM: z.string().optional(),
});
export type Configuration = z.infer<typeof environmentSchema>;

function listCombinationProblems(variables: NodeJS.ProcessEnv): string[] {
  const problems = VARIABLE_GROUPS.flatMap((group) => {
    const presentName = group.find((name) => name in variables);
    const missingNames = group.filter((name) => !(name in variables));
    return presentName === undefined
      ? []
      : missingNames.map((name) => `${name} must be set when ${presentName} is set`);
  });
  if (
    URL.parse(variables.PUBLIC_URL ?? "")?.protocol === "https:" &&
    !("TLS_CERT_FILE" in variables) &&
    !("TRUSTED_PROXIES" in variables)
  ) {
    problems.push("TLS_CERT_FILE and TLS_KEY_FILE must be set, or TRUSTED_PROXIES when a proxy terminates TLS");
  }
  return problems;
}

/** Throws a ConfigurationError that names every missing or invalid variable. An empty value counts as unset. */
function parseVariables<Variables>(
  environment: NodeJS.ProcessEnv,
  schema: z.ZodType<Variables>,
  listOtherProblems: (variables: NodeJS.ProcessEnv) => string[] = () => [],
): Variables {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const result = schema.safeParse(variables);
  const schemaProblems = result.error?.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`) ?? [];
  const problems = [...schemaProblems, ...listOtherProblems(variables)];
  if (!result.success || problems.length > 0) {
    throw new ConfigurationError(["Invalid configuration:", ...problems].join("\n  "));
  }
  return result.data;
}

export function parseConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  return parseVariables(environment, environmentSchema, listCombinationProblems);
}

export function parseCreateAdminConfiguration(
  environment: NodeJS.ProcessEnv,
): Pick<Configuration, "DATABASE_URL" | "PUBLIC_URL"> {
  return parseVariables(environment, environmentSchema.pick({ DATABASE_URL: true, PUBLIC_URL: true }));
}
