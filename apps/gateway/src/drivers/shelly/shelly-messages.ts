import { z } from "zod";

/** `<prefix>/online`, `<prefix>/announce` or `<prefix>/events/rpc`. The prefix defaults to the device id. */
export const DEVICE_TOPIC_SUFFIXES = ["online", "announce", "events/rpc"] as const;
export type DeviceTopicSuffix = (typeof DEVICE_TOPIC_SUFFIXES)[number];

const SWITCH_KEY_PATTERN = /^switch:(\d+)$/;

export const responseFrameSchema = z.object({
  id: z.int(),
  result: z.unknown().optional(),
  error: z.object({ code: z.number(), message: z.string() }).optional(),
});

/** A notification holds only the attributes that changed. `aenergy.total` is in watt-hours. */
const switchChangeSchema = z.object({
  output: z.boolean().optional(),
  aenergy: z.object({ total: z.number() }).optional().catch(undefined),
});
export type SwitchChange = z.infer<typeof switchChangeSchema>;

export const switchStatusSchema = switchChangeSchema.required({ output: true });

export interface DeviceStatus {
  rssiDbm?: number;
  switchesByChannel: Map<number, SwitchChange>;
}

/** The result of Shelly.GetStatus and the params of a status notification, keyed by component. */
export const deviceStatusSchema = z
  .looseObject({ wifi: z.object({ rssi: z.number() }).optional().catch(undefined) })
  .transform((components): DeviceStatus => {
    const switchesByChannel = new Map<number, SwitchChange>();
    for (const [key, component] of Object.entries(components)) {
      const channel = SWITCH_KEY_PATTERN.exec(key)?.[1];
      const change = switchChangeSchema.safeParse(component).data;
      if (channel !== undefined && change) {
        switchesByChannel.set(Number(channel), change);
      }
    }
    return { rssiDbm: components.wifi?.rssi, switchesByChannel };
  });

export const statusNotificationSchema = z.object({
  method: z.enum(["NotifyStatus", "NotifyFullStatus"]),
  params: deviceStatusSchema,
});
