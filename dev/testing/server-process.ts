import { z } from "zod";
import { startChildProgram, type ChildProgram } from "./child-program";

const MEGABYTE = 1_000_000;
/** As in `npm start` and the systemd unit. */
const HEAP_LIMIT_FLAG = "--max-old-space-size=1024";

export const serverProcessOptionsSchema = z.object({
  databaseUrl: z.string(),
  /** A Kannel endpoint that replaces the fake SMS sender. */
  smsUrl: z.string().optional(),
});

export interface ServerProcess extends Pick<ChildProgram, "stop" | "kill"> {
  url: string;
  databaseUrl: string;
  getResidentMegabytes(): Promise<number>;
}

/** Runs a backend in its own process, which can be measured or killed independently of its clients. */
export async function startServerProcess(databaseUrl: string, smsUrl?: string): Promise<ServerProcess> {
  const program = startChildProgram(new URL("server-entry.ts", import.meta.url), { databaseUrl, smsUrl }, [
    HEAP_LIMIT_FLAG,
  ]);
  return {
    ...program,
    url: String(await program.receiveMessage()),
    databaseUrl,
    async getResidentMegabytes() {
      program.sendMessage("memory");
      return Number(await program.receiveMessage()) / MEGABYTE;
    },
  };
}
