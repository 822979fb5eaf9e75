import { z } from "zod";

/** The version of the Z-Wave JS server API that these schemas describe. */
export const SCHEMA_VERSION = 52;

export const NODE_STATUS_DEAD = 3;

const valueIdSchema = z.object({
  commandClass: z.int(),
  endpoint: z.int().default(0),
  property: z.union([z.string(), z.number()]),
  propertyKey: z.union([z.string(), z.number()]).optional().catch(undefined),
});
export type ValueId = z.infer<typeof valueIdSchema>;

/** Strings and buffers become undefined, so the plain codes in state dumps and events do not pass the parser. */
export const scalarValueSchema = z.union([z.number(), z.boolean()]).optional().catch(undefined);
export type ScalarValue = z.infer<typeof scalarValueSchema>;

const valueMetadataSchema = z.object({
  unit: z.string().optional().catch(undefined),
  states: z.record(z.string(), z.string()).optional().catch(undefined),
});
export type ValueMetadata = z.infer<typeof valueMetadataSchema>;

const nodeStateSchema = z.object({
  nodeId: z.int(),
  status: z.int(),
  /** `values` is empty until the node is ready. */
  ready: z.boolean(),
  canSleep: z.boolean().default(false),
  values: z.array(valueIdSchema.extend({ value: scalarValueSchema, metadata: valueMetadataSchema })),
});
export type NodeState = z.infer<typeof nodeStateSchema>;

export const networkStateSchema = z.object({
  controller: z.object({ homeId: z.int() }),
  nodes: z.array(nodeStateSchema),
});
export type NetworkState = z.infer<typeof networkStateSchema>;

const notificationArgsSchema = z.object({
  type: z.int().optional(),
  event: z.int().optional(),
  parameters: z
    .object({ userId: z.int(), "user ID": z.int(), data: z.array(z.int()) })
    .partial()
    .catch({}),
});
export type NotificationArgs = z.infer<typeof notificationArgsSchema>;

const nodeSourceSchema = z.object({ source: z.literal("node"), nodeId: z.int() });

const nodeEventSchema = z.discriminatedUnion("event", [
  nodeSourceSchema.extend({ event: z.enum(["dead", "alive", "interview started"]) }),
  nodeSourceSchema.extend({
    event: z.enum(["value added", "value updated", "value removed"]),
    args: valueIdSchema.extend({ newValue: scalarValueSchema }),
  }),
  nodeSourceSchema.extend({
    event: z.literal("metadata updated"),
    args: valueIdSchema.extend({ metadata: valueMetadataSchema }),
  }),
  nodeSourceSchema.extend({ event: z.literal("notification"), ccId: z.int(), args: notificationArgsSchema }),
]);
export type NodeEvent = z.infer<typeof nodeEventSchema>;

const networkEventSchema = z.discriminatedUnion("event", [
  ...nodeEventSchema.options,
  z.object({ event: z.literal("ready"), nodeState: nodeStateSchema }),
  z.object({ event: z.literal("node removed"), node: z.object({ nodeId: z.int() }) }),
  z.object({ event: z.literal("driver ready") }),
]);
export type NetworkEvent = z.infer<typeof networkEventSchema>;

const resultMessageSchema = z.object({
  type: z.literal("result"),
  messageId: z.coerce.number(),
  success: z.boolean(),
  result: z.unknown().optional(),
  // The error messages are left out because they may quote a code.
  errorCode: z.string().optional(),
  zwaveErrorCodeName: z.string().optional(),
});
export type ResultMessage = z.infer<typeof resultMessageSchema>;

/** The messages that the driver acts on. The server sends many other events. */
export const incomingMessageSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("version"), maxSchemaVersion: z.int() }),
  resultMessageSchema,
  z.object({ type: z.literal("event"), event: networkEventSchema }),
]);
