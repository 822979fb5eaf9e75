import { DEVICE_TYPES } from "@innlatch/domain";
import { z } from "zod";
import { deviceStateSchema, gatewayDeviceIdSchema, temperatureSchema } from "./devices";
import { lockSyncErrorSchema, lockSyncStatusSchema } from "./keycodes";
import { commandErrorSchema, DOOR_EVENT_ACTIONS } from "./operations";
import { createRequiredTextSchema, idSchema, operationIdSchema } from "./primitives";

export const GATEWAY_PAIRING_PATH = "/gateway/pair";
/** The upgrade request carries `Authorization: Bearer <secret>`. An unknown or revoked secret gets HTTP 401. */
export const GATEWAY_SOCKET_PATH = "/gateway/socket";
export const GATEWAY_SUBPROTOCOL = "innlatch.gateway.v1";

export const HEARTBEAT_INTERVAL_MS = 15_000;
/** Either side closes a connection that has been silent for this long. */
export const CONNECTION_IDLE_TIMEOUT_MS = 40_000;
export const MAX_GATEWAY_MESSAGE_BYTES = 1024 * 1024;
/** The maximum number of reports in `device_states` and of events in `events`. */
export const MAX_GATEWAY_BATCH_SIZE = 500;

/** The protected header of `encryptedCode`, a compact JWE whose plaintext is the six digits. */
export const CODE_ENCRYPTION_HEADER = { alg: "ECDH-ES", enc: "A256GCM" } as const;

const utcInstantSchema = z.iso.datetime().regex(/^(19|2\d)/);
const slotIndexSchema = z.int().min(0).max(65_535);
const versionSchema = z.int32().min(1);

export const gatewayPublicKeySchema = z.object({
  kty: z.literal("EC"),
  crv: z.literal("P-256"),
  x: z.base64url().length(43),
  y: z.base64url().length(43),
});
export type GatewayPublicKey = z.infer<typeof gatewayPublicKeySchema>;

export const pairGatewayBodySchema = z.object({ token: z.string().min(1).max(100), publicKey: gatewayPublicKeySchema });
export type PairGatewayBody = z.infer<typeof pairGatewayBodySchema>;

export const pairGatewayResponseSchema = z.object({
  gatewayId: idSchema,
  propertyName: z.string(),
  secret: z.string(),
});
export type PairGatewayResponse = z.infer<typeof pairGatewayResponseSchema>;

export const deviceCommandSchema = z.discriminatedUnion("action", [
  z.object({ action: z.enum(["lock", "unlock", "turn_on", "turn_off"]) }),
  z.object({ action: z.literal("set_temperature"), temperatureC: temperatureSchema }),
]);
export type DeviceCommand = z.infer<typeof deviceCommandSchema>;

/** The complete last known state of one device. The server stores out-of-range battery and RSSI values as null. */
export const deviceReportSchema = z.object({
  gatewayDeviceId: gatewayDeviceIdSchema,
  type: z.enum(DEVICE_TYPES),
  online: z.boolean(),
  state: deviceStateSchema,
  batteryPct: z.number().nullable(),
  rssiDbm: z.number().nullable(),
  /** The cumulative meter reading. It restarts from zero when the meter resets. */
  energyKwh: z.number().nullable(),
  /** A lock's slot indexes run from 1 to slotCount. */
  slotCount: slotIndexSchema.nullable(),
});
export type DeviceReport = z.infer<typeof deviceReportSchema>;

const snapshotLockSchema = z.object({
  gatewayDeviceId: gatewayDeviceIdSchema,
  /** False when the server awaits confirmation that the lock does not hold the code. */
  shouldInstall: z.boolean(),
  /** Increments when `shouldInstall` or the validity window changes. Each `lock_sync` event echoes it. */
  version: versionSchema,
  /** The slot that a gateway last reported. Only a gateway with no record of the keycode adopts it. */
  slotIndex: slotIndexSchema.nullable(),
  /** The code's last two digits, when an earlier gateway may have written it to a slot that it never reported. */
  unlocatedCodeSuffix: z.string().nullish(),
});
export type SnapshotLock = z.infer<typeof snapshotLockSchema>;

/** The desired state of one keycode. A lock that is not listed must not hold the code. */
export const snapshotKeycodeSchema = z.object({
  id: idSchema,
  /** False after revocation or expiry: the gateway discards the digits, and the record once `locks` is empty. */
  isActive: z.boolean(),
  validFrom: utcInstantSchema,
  validTo: utcInstantSchema,
  /** Null once a gateway has acknowledged it. */
  encryptedCode: z.string().nullable(),
  locks: z.array(snapshotLockSchema),
});
export type SnapshotKeycode = z.infer<typeof snapshotKeycodeSchema>;

const gatewayEventPayloadSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("command_result"), operationId: operationIdSchema, error: commandErrorSchema.nullable() }),
  /** A lock command that the gateway sent by itself: after `relockDelayMs`, or after an unlock that landed late. */
  z.object({
    type: z.literal("automatic_lock"),
    gatewayDeviceId: gatewayDeviceIdSchema,
    cause: z.enum(["relock", "late_unlock"]),
    error: commandErrorSchema.nullable(),
  }),
  z.object({
    type: z.literal("door_event"),
    gatewayDeviceId: gatewayDeviceIdSchema,
    action: z.enum(DOOR_EVENT_ACTIONS),
    slotIndex: slotIndexSchema.nullable(),
    /** The keycode that held `slotIndex` when the event occurred. */
    keycodeId: idSchema.nullable(),
  }),
  /** Sent when `version`, `status` or `slotIndex` changes. The server ignores a repeat. */
  z.object({
    type: z.literal("lock_sync"),
    keycodeId: idSchema,
    gatewayDeviceId: gatewayDeviceIdSchema,
    version: versionSchema,
    status: lockSyncStatusSchema.exclude(["suspended"]),
    /** The slot that holds or may hold the code. */
    slotIndex: slotIndexSchema.nullable(),
    error: lockSyncErrorSchema.nullable(),
  }),
]);
export type GatewayEventPayload = z.infer<typeof gatewayEventPayloadSchema>;

export const gatewayEventSchema = z.object({
  sequence: z.int().min(1),
  occurredAt: utcInstantSchema,
  payload: gatewayEventPayloadSchema,
});
export type GatewayEvent = z.infer<typeof gatewayEventSchema>;

/** Messages from the gateway to the server. `handshake` must be first. */
export const gatewayMessageSchema = z.discriminatedUnion("type", [
  /** `storeId` identifies the event outbox. Sequences restart from 1 when it changes. */
  z.object({
    type: z.literal("handshake"),
    storeId: idSchema,
    softwareVersion: createRequiredTextSchema(40, "Required"),
  }),
  z.object({ type: z.literal("heartbeat") }),
  z.object({ type: z.literal("device_states"), devices: z.array(deviceReportSchema).max(MAX_GATEWAY_BATCH_SIZE) }),
  z.object({
    type: z.literal("keycode_ack"),
    revision: z.int(),
    /** Keycodes whose `encryptedCode` was in that snapshot and whose digits are now on disk. */
    storedKeycodeIds: z.array(idSchema),
    /** Active keycodes in that snapshot whose digits the gateway neither has nor can decrypt. */
    missingKeycodeIds: z.array(idSchema),
  }),
  /** In ascending `sequence`, starting at the oldest unacknowledged event on each connection. */
  z.object({ type: z.literal("events"), events: z.array(gatewayEventSchema).min(1).max(MAX_GATEWAY_BATCH_SIZE) }),
]);
export type GatewayMessage = z.infer<typeof gatewayMessageSchema>;

const commandMessageSchema = z.object({
  type: z.literal("command"),
  operationId: operationIdSchema,
  gatewayDeviceId: gatewayDeviceIdSchema,
  command: deviceCommandSchema,
  /** In server time. The gateway never starts the command after it. */
  expiresAt: utcInstantSchema,
  /** Set on the unlock of a room's door. */
  relockDelayMs: z.int().nullable(),
});
export type CommandMessage = z.infer<typeof commandMessageSchema>;

const keycodeSnapshotMessageSchema = z.object({
  type: z.literal("keycode_snapshot"),
  /** Increments with each snapshot on one connection. */
  revision: z.int(),
  /**
   * True on connect: a keycode that is absent is revoked.
   * False after a change: only the changed keycodes are listed, so the cost does not grow with the hotel.
   */
  isComplete: z.boolean(),
  keycodes: z.array(snapshotKeycodeSchema),
});
export type KeycodeSnapshotMessage = z.infer<typeof keycodeSnapshotMessageSchema>;

/** Messages from the server to the gateway. */
export const serverMessageSchema = z.discriminatedUnion("type", [
  /** The reply to `handshake` and `heartbeat`. It precedes every other server message on a connection. */
  z.object({ type: z.literal("server_time"), serverTime: utcInstantSchema }),
  commandMessageSchema,
  keycodeSnapshotMessageSchema,
  /** Every event up to and including `sequence` is committed. */
  z.object({ type: z.literal("events_ack"), sequence: z.int() }),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;
