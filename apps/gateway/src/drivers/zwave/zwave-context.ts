import type { Logger } from "pino";
import type { RadioQueue } from "./radio-queue";
import type { ZwaveClient } from "./zwave-client";
import type { ZwaveNodeStore } from "./zwave-node-store";
import type { ZwaveTimings } from "./zwave-timings";

/** The long-lived parts of one Z-Wave driver. */
export interface ZwaveContext {
  client: ZwaveClient;
  radio: RadioQueue;
  store: ZwaveNodeStore;
  timings: ZwaveTimings;
  logger: Logger;
}
