import { appendFileSync, existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseJson } from "@innlatch/gateway/parse-json";
import { fakeDeviceSchema, type FakeDevice } from "./fake-device";

/** Reads the last complete line of each device, and rewrites the file without the superseded lines. */
export function loadHardwareFile(filePath: string): Map<string, FakeDevice> {
  const lines = existsSync(filePath) ? readFileSync(filePath, "utf8").split("\n") : [];
  const versions = lines.flatMap((line) => parseJson(line, fakeDeviceSchema) ?? []);
  const devices = new Map(versions.map((device) => [device.gatewayDeviceId, device]));

  const temporaryPath = `${filePath}.tmp`;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(temporaryPath, [...devices.values()].map(serializeDevice).join(""), { mode: 0o600 });
  renameSync(temporaryPath, filePath);
  return devices;
}

/** Synchronous, because a lock has stored a code by the time it confirms the write. */
export function appendToHardwareFile(filePath: string, device: FakeDevice): void {
  appendFileSync(filePath, serializeDevice(device));
}

function serializeDevice(device: FakeDevice): string {
  return `${JSON.stringify(device)}\n`;
}
