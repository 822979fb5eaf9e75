import { createInterface } from "node:readline";
import { parseArgs } from "node:util";
import { z } from "zod";
import { portSchema } from "../backend/listening-port";
import { exitWithStartupError } from "../startup-error";
import { waitForStopSignal } from "../stop-signal";
import { startZwaveNetwork } from "./zwave-network";
import type { SimulatedZwaveNode } from "./zwave-node";

const flagsSchema = z.object({ port: portSchema.default(3000) });

async function handleInput(lock: SimulatedZwaveNode, code: string): Promise<void> {
  if (code === "") {
    console.log("Codes by slot:", await lock.readCodes());
  } else {
    console.log((await lock.enterCode(code)) ? "The lock accepted the code." : "The lock refused the code.");
  }
}

async function runZwaveNetwork(): Promise<void> {
  const { port } = flagsSchema.parse(parseArgs({ options: { port: { type: "string" } } }).values);
  const network = await startZwaveNetwork(
    ["userCodeLock", "dimmer", "meteredPlug", "thermostat", "fahrenheitAirConditioner"],
    port,
  );
  const input = createInterface({ input: process.stdin }).on("line", (line) => {
    handleInput(network.getNode("userCodeLock"), line.trim()).catch(console.error);
  });
  console.log(`A mock lock, light, socket, thermostat and air conditioner are ready: ZWAVE_JS_URL=${network.url}`);
  console.log("Type a code to enter it on the lock's keypad, or an empty line to list the lock's slots.");

  await waitForStopSignal();
  input.close();
  await network.stop();
}

await runZwaveNetwork().catch(exitWithStartupError);
