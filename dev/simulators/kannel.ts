import { type ChildProcess, spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import getPort from "get-port";
import { parseFakesmscOutput, type ReceivedSms } from "./fakesmsc-output";

const HOST = "127.0.0.1";
const SHIPPED_CONFIGURATION_URL = new URL("../../deploy/kannel.conf", import.meta.url);
/** Paths in Debian's kannel and kannel-extras packages. */
const PROGRAM_PATHS = {
  bearerbox: "/usr/sbin/bearerbox",
  smsbox: "/usr/sbin/smsbox",
  fakesmsc: "/usr/lib/kannel/test/fakesmsc",
};

export interface LocalKannel {
  url: string;
  username: string;
  password: string;
  /** The messages that have reached the fake carrier, oldest first. */
  listMessages(): ReceivedSms[];
  /** The content of the log files that the shipped configuration enables. */
  readLogFiles(): Promise<string>;
  stop(): Promise<void>;
}

class KannelProcess {
  output = "";
  private readonly child: ChildProcess;
  private readonly closed: Promise<unknown>;

  constructor(
    private readonly path: string,
    args: string[],
  ) {
    // stdin stays open because fakesmsc waits on it for messages to send.
    this.child = spawn(path, args, { stdio: ["pipe", "ignore", "pipe"] });
    this.closed = new Promise((resolve) => this.child.once("close", resolve));
    this.child.on("error", (error) => {
      this.output += `${error.message}. Install the Debian packages kannel and kannel-extras.`;
    });
    this.child.stderr?.setEncoding("utf8").on("data", (text: string) => {
      this.output += text;
    });
  }

  waitForOutput(expectedText: string): Promise<void> {
    return new Promise((resolve, reject) => {
      const checkOutput = (): void => {
        if (this.output.includes(expectedText)) {
          this.child.stderr?.off("data", checkOutput);
          resolve();
        }
      };
      this.child.stderr?.on("data", checkOutput);
      checkOutput();
      void this.closed.then(() => reject(new Error(`${this.path} exited during startup:\n${this.output}`)));
    });
  }

  async stop(): Promise<void> {
    this.child.kill("SIGKILL");
    await this.closed;
  }
}

/** Runs real Kannel on loopback with the shipped configuration, changing only its ports, paths and passwords. */
export async function startKannel(): Promise<LocalKannel> {
  const directory = await mkdtemp(join(tmpdir(), "innlatch-kannel-"));
  const password = randomBytes(16).toString("hex");
  const sendsmsPort = await getPort({ host: HOST });
  const smscPort = await getPort({ host: HOST });

  const configurationPath = join(directory, "kannel.conf");
  const configuration = (await readFile(SHIPPED_CONFIGURATION_URL, "utf8"))
    .replace(/(?<=^admin-port = )\d+/m, String(await getPort({ host: HOST })))
    .replace(/(?<=^smsbox-port = )\d+/m, String(await getPort({ host: HOST })))
    .replace(/(?<=^sendsms-port = )\d+/m, String(sendsmsPort))
    .replaceAll(/REPLACE_\w+_PASSWORD/g, password)
    .replaceAll(/\/var\/log\/kannel|\/etc\/kannel/g, directory);
  await writeFile(configurationPath, configuration);
  await writeFile(
    join(directory, "smsc.conf"),
    `group = smsc\nsmsc = fake\nour-host = ${HOST}\nport = ${smscPort}\nconnect-allow-ip = ${HOST}\n`,
  );

  const processes: KannelProcess[] = [];
  function startProcess(path: string, args: string[]): KannelProcess {
    const kannelProcess = new KannelProcess(path, args);
    processes.push(kannelProcess);
    return kannelProcess;
  }
  async function stop(): Promise<void> {
    await Promise.all(processes.map((kannelProcess) => kannelProcess.stop()));
    await rm(directory, { recursive: true, force: true });
  }
  async function readLogFiles(): Promise<string> {
    const logs = await Promise.all(["bearerbox.log", "smsbox.log"].map((name) => readFile(join(directory, name))));
    return Buffer.concat(logs).toString();
  }

  try {
    const bearerbox = startProcess(PROGRAM_PATHS.bearerbox, [configurationPath]);
    await bearerbox.waitForOutput("Start-up done, entering mainloop");
    const fakesmsc = startProcess(PROGRAM_PATHS.fakesmsc, ["-H", HOST, "-r", String(smscPort)]);
    await fakesmsc.waitForOutput("fakesmsc starting");
    await bearerbox.waitForOutput("Fakesmsc client connected");
    await startProcess(PROGRAM_PATHS.smsbox, [configurationPath]).waitForOutput("Connected to bearerbox");
    return {
      url: `http://${HOST}:${sendsmsPort}/cgi-bin/sendsms`,
      username: "innlatch",
      password,
      listMessages: () => parseFakesmscOutput(fakesmsc.output),
      readLogFiles,
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
