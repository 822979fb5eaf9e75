import { expect, it } from "vitest";
import { parseConfiguration } from "./configuration";

const ENVIRONMENT = { DATA_DIRECTORY: "/var/lib/innlatch-gateway", ZWAVE_JS_URL: "ws://localhost:3000" };

it("names every missing variable", () => {
  expect(() => parseConfiguration({}, { isDriverRequired: true })).toThrow(/DATA_DIRECTORY.*ZWAVE_JS_URL.*MQTT_URL/s);
});

it("treats a blank variable as unset", () => {
  const configuration = parseConfiguration({ ...ENVIRONMENT, MQTT_URL: " " }, { isDriverRequired: true });

  expect(configuration).toEqual({ ...ENVIRONMENT, LOG_LEVEL: "info" });
});

it.each([
  ["ZWAVE_JS_URL", "http://localhost:8091"],
  ["MQTT_URL", "user:password@localhost"],
  ["LOG_LEVEL", "verbose"],
])("names an invalid %s without quoting its value", (name, value) => {
  const parseEnvironment = () => parseConfiguration({ ...ENVIRONMENT, [name]: value }, { isDriverRequired: true });

  expect(parseEnvironment).toThrow(`${name} must be`);
  expect(parseEnvironment).not.toThrow(value);
});
