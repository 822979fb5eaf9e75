import { pino } from "pino";
import { expect, it } from "vitest";
import { OutageLogger } from "./outage-logger";

function createTestOutageLogger() {
  const causes = [];
  const logger = pino({ level: "warn" }, { write: (line) => causes.push(JSON.parse(line).cause) });
  return { outageLogger: new OutageLogger(logger, "the MQTT broker"), causes };
}

it("logs a repeated cause once per outage", () => {
  const { outageLogger, causes } = createTestOutageLogger();
  const error = new Error("connect ECONNREFUSED");

  outageLogger.logFailure(error);
  outageLogger.logDisconnect();
  outageLogger.logFailure(error);
  outageLogger.logConnect();
  outageLogger.logFailure(error);

  expect(causes).toEqual(["connect ECONNREFUSED", "connect ECONNREFUSED"]);
});

it("logs the cause for each address of a host name", () => {
  const { outageLogger, causes } = createTestOutageLogger();

  outageLogger.logFailure(new AggregateError([new Error("ECONNREFUSED ::1"), new Error("ECONNREFUSED 127.0.0.1")]));

  expect(causes).toEqual(["ECONNREFUSED ::1; ECONNREFUSED 127.0.0.1"]);
});
