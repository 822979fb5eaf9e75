import { z } from "zod";
import type { ZwaveContext } from "./zwave-context";
import { type ScalarValue, scalarValueSchema } from "./zwave-messages";
import type { CachedValue, ZwaveNode } from "./zwave-node";

const pollResultSchema = z.object({ value: scalarValueSchema });

/** Reads a value from the device itself and reports it. Returns undefined when the device does not answer. */
export async function pollValue(
  { radio, store }: ZwaveContext,
  node: ZwaveNode,
  cachedValue: CachedValue,
  priority: number,
): Promise<ScalarValue> {
  const request = { command: "node.poll_value", nodeId: node.nodeId, valueId: cachedValue.valueId };
  const { value } = await radio.sendRequest(request, pollResultSchema, { priority });
  if (value !== undefined) {
    cachedValue.isUnverified = false;
    store.storeValue(node, cachedValue, value);
  }
  return value;
}
