import { spawn, type ChildProcess } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";

const PROJECT_DIRECTORY = path.join(import.meta.dirname, "mobile");

/** Starts the app's bundler on this terminal, where it prints the QR code for Expo Go. */
export function startExpo({ apiUrl, port, isLan }: { apiUrl: string; port: number; isLan: boolean }): ChildProcess {
  const cliPath = createRequire(path.join(PROJECT_DIRECTORY, "package.json")).resolve("expo/bin/cli");
  return spawn(process.execPath, [cliPath, "start", isLan ? "--lan" : "--localhost", "--port", String(port)], {
    cwd: PROJECT_DIRECTORY,
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_PUBLIC_API_URL: apiUrl },
  });
}
