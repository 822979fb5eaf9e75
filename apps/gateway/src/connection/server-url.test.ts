import { expect, it } from "vitest";
import { resolveEndpointUrl } from "./server-url";

it.each([
  "https://innlatch.example.com",
  "https://example.com/innlatch",
  "http://localhost:4000",
  "http://127.0.0.1:4000",
  "http://[::1]:4000",
])("accepts %s", (serverUrl) => {
  expect(resolveEndpointUrl(serverUrl, "/gateway/socket").href).toBe(`${serverUrl}/gateway/socket`);
});

it.each(["http://innlatch.example.com", "http://192.0.2.1", "http://127.0.0.1.example.com"])(
  "requires TLS for %s",
  (serverUrl) => {
    expect(() => resolveEndpointUrl(serverUrl, "/gateway/socket")).toThrow("must use https://");
  },
);

it.each(["", "innlatch.example.com", "localhost:4000"])("rejects %j as invalid", (serverUrl) => {
  expect(() => resolveEndpointUrl(serverUrl, "/gateway/socket")).toThrow("is invalid");
});
