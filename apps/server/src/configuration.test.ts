import { describe, expect, it } from "vitest";
import { parseConfiguration } from "./configuration";

const SECRET = "x".repeat(32);
const ENVIRONMENT = {
  DATABASE_URL: "postgres://localhost/innlatch",
  PUBLIC_URL: "http://localhost:4000",
  ACCESS_TOKEN_SECRET: SECRET,
  KEYCODE_SECRET: SECRET,
  GUEST_LINK_SECRET: SECRET,
  HISTORY_SECRET: SECRET,
};

describe("parseConfiguration", () => {
  it("listens on loopback and trusts no proxy by default", () => {
    expect(parseConfiguration(ENVIRONMENT)).toMatchObject({ HOST: "127.0.0.1", PORT: 4000, TRUSTED_PROXIES: [] });
  });

  it("treats a blank value as unset", () => {
    expect(parseConfiguration({ ...ENVIRONMENT, SMTP_URL: " " }).SMTP_URL).toBeUndefined();
  });

  it("accepts an https PUBLIC_URL behind trusted proxies", () => {
    const variables = { PUBLIC_URL: "https://innlatch.example/", TRUSTED_PROXIES: "10.0.0.0/8, ::1" };

    expect(parseConfiguration({ ...ENVIRONMENT, ...variables })).toMatchObject({
      PUBLIC_URL: "https://innlatch.example",
      TRUSTED_PROXIES: ["10.0.0.0/8", "::1"],
    });
  });

  it.each([
    [{ PUBLIC_URL: "http://innlatch.example" }, "PUBLIC_URL must use https://"],
    [{ PUBLIC_URL: "http://localhost/hotel" }, "PUBLIC_URL must not have a path"],
    [{ PUBLIC_URL: "https://innlatch.example" }, "TLS_CERT_FILE and TLS_KEY_FILE must be set"],
    [{ PUBLIC_URL: " HTTPS://innlatch.example" }, "TLS_CERT_FILE and TLS_KEY_FILE must be set"],
    [{ KEYCODE_SECRET: "short" }, "KEYCODE_SECRET must be set to at least 32"],
    [{ TRUSTED_PROXIES: "proxy.example" }, "TRUSTED_PROXIES must list IP addresses"],
    [{ SMTP_URL: "smtp://localhost" }, "MAIL_FROM must be set when SMTP_URL is set"],
  ])("rejects %j with %j", (variables, expectedMessage) => {
    expect(() => parseConfiguration({ ...ENVIRONMENT, ...variables })).toThrow(expectedMessage);
  });
});
