import { createInterface } from "node:readline";
import { parseArgs } from "node:util";
import { z } from "zod";
import { startZwaveNetwork } from "./zwave-network";

const { values } = parseArgs({ options: { port: { type: "string", default: "3000" } } });
const port = z.coerce.number().int().min(1).max(65_535).safeParse(values.port).data;
if (port === undefined) {
  console.error(`--port (${values.port}) must be an integer from 1 to 65535`);
  process.exit(1);
}

const network = await startZwaveNetwork(
  ["userCodeLock", "dimmer", "meteredPlug", "thermostat", "fahrenheitAirConditioner"],
  port,
);
const lock = network.getNode("userCodeLock");
const input = createInterface({ input: process.stdin });

input.on("line", (line) => {
  handleInput(line.trim()).catch(console.error);
});
for (const signal of ["SIGINT", "SIGTERM"]) {
  process.once(signal, () => {
    input.close();
    network.stop().catch(console.error);
  });
}
console.log(`A mock lock, light, socket, thermostat and air conditioner are ready: ZWAVE_JS_URL=${network.url}`);
console.log("Type a code to enter it on the lock's keypad, or an empty line to list the lock's slots.");

async function handleInput(code: string): Promise<void> {
  if (code === "") {
    console.log("Codes by slot:", await lock.readCodes());
  } else {
    console.log((await lock.enterCode(code)) ? "The lock accepted the code." : "The lock refused the code.");
  }
}
