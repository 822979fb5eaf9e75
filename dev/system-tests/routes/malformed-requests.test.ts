import { partition, sumBy } from "es-toolkit";
import fc from "fast-check";
import { beforeEach, describe, expect, vi } from "vitest";
import { createTestProperty } from "../../testing";
import { createApiTest } from "../../testing/api-test";
import { createLogRecorder } from "../support/log-recorder";
import { createMutationArbitrary, getFuzzParameters, malformedValueArbitrary } from "../support/malformed-values";
import { getRegisteredRoutes } from "./registered-routes";
import { sendRouteRequest } from "./route-requests";
import { ROUTE_TABLE } from "./route-table";
import { createPopulatedHotel, fillPlaceholders } from "./route-values";

// The duration grows with FUZZ_SCALE.
vi.setConfig({ testTimeout: 600_000 });

const RUN_COUNT_PER_INPUT = 6;
const MUTATED_HEADERS = [
  "Authorization",
  "X-Property-Id",
  "Idempotency-Key",
  "Content-Type",
  "Accept",
  "Last-Event-ID",
];
/** These read whatever a request may have stored. */
const READ_BACK_PATHS = ["/dashboard", "/stays", "/devices", "/members", "/operations", "/operations.csv"];
const [READ_ROUTE_NAMES, WRITE_ROUTE_NAMES] = partition(Object.keys(ROUTE_TABLE), (name) => name.startsWith("GET"));
const [BODY_ROUTE_NAMES, ACTION_ROUTE_NAMES] = partition(WRITE_ROUTE_NAMES, (name) => "body" in ROUTE_TABLE[name]);

const { logger, logLines: errorLines } = createLogRecorder("error");

const it = createApiTest({ logger })
  .extend("sharedHotel", { scope: "file" }, ({ backend }) => createPopulatedHotel(backend))
  .extend("registeredRoutes", { scope: "file" }, ({ backend }) => getRegisteredRoutes(backend.context));

beforeEach(() => {
  errorLines.length = 0;
});

/** Between them, the two samples are a valid cursor of every list. */
function createCursorArbitrary({ stayId, operationId }) {
  const instant = "2090-01-01T00:00:00Z";
  const fields = {
    instant,
    at: instant,
    offset: 0,
    kind: "room",
    name: "101",
    spaceKind: "room",
    spaceName: "101",
    type: "lock",
  };
  return fc
    .oneof(...[stayId, operationId].map((id) => createMutationArbitrary({ ...fields, id })))
    .map((cursor) => Buffer.from(JSON.stringify(cursor ?? null)).toString("base64url"));
}

/** Each input has an arbitrary that overrides a part of `sample`, and a weight that is its number of fields. */
function listInputs(sample, { queryFields, bodyFields }, values) {
  const addFields = (fieldNames, fields) => ({ ...Object.fromEntries(fieldNames.map((name) => [name])), ...fields });
  const cursorQuery = createCursorArbitrary(values).map((cursor) => ({ ...sample.query, cursor }));
  const headers = fc
    .tuple(fc.constantFrom(...MUTATED_HEADERS), fc.string())
    .map(([name, value]) => ({ [name]: value }));
  return [
    [queryFields.length, { query: createMutationArbitrary(addFields(queryFields, sample.query)) }],
    [bodyFields.length, { body: createMutationArbitrary(addFields(bodyFields, sample.body)) }],
    [queryFields.includes("cursor") ? 2 : 0, { query: cursorQuery }],
    ["param" in sample ? 1 : 0, { param: malformedValueArbitrary }],
    [1, { headers }],
  ].map(([weight, overrides]) => ({ weight, arbitrary: fc.record(overrides) }));
}

async function assertNoServerError({ client, values }, routeName, registeredRoutes) {
  const sample = fillPlaceholders(ROUTE_TABLE[routeName], values);
  const inputs = listInputs(sample, registeredRoutes[routeName], values);

  await fc.assert(
    fc.asyncProperty(fc.oneof(...inputs), async (overrides) => {
      const { status } = await sendRouteRequest(client, routeName, { ...sample, ...overrides });
      expect(status, errorLines.at(-1)).toBeLessThan(500);
    }),
    getFuzzParameters(RUN_COUNT_PER_INPUT * sumBy(inputs, ({ weight }) => weight), routeName),
  );
  // A pairing that succeeds makes the previous gateway log an error.
  expect(errorLines.filter((line) => !line.includes('"name":"gateway"'))).toEqual([]);
}

async function assertReadable({ client }) {
  for (const path of READ_BACK_PATHS) {
    expect((await client.get(path)).status, path).toBe(200);
  }
}

describe("generated input causes no server error", () => {
  it.for(READ_ROUTE_NAMES)("on %s", async (routeName, { sharedHotel, registeredRoutes }) => {
    await assertNoServerError(sharedHotel, routeName, registeredRoutes);
  });

  it.for(BODY_ROUTE_NAMES)("on %s, or in later reads", async (routeName, { backend, registeredRoutes }) => {
    const hotel = await createPopulatedHotel(backend);

    await assertNoServerError(hotel, routeName, registeredRoutes);

    await assertReadable(hotel);
  });

  it("on the write routes without a body", async ({ backend, registeredRoutes }) => {
    const hotel = await createPopulatedHotel(backend);

    for (const routeName of ACTION_ROUTE_NAMES) {
      await assertNoServerError(hotel, routeName, registeredRoutes);
    }
  });
});

describe.for([
  ["truncated JSON", "application/json", '{"name":'],
  ["JSON null", "application/json", "null"],
  ["deeply nested arrays", "application/json", "[".repeat(30_000) + "]".repeat(30_000)],
  ["a __proto__ key", "application/json", '{"__proto__":{"role":"admin"}}'],
  ["invalid UTF-8", "application/json", [0x7b, 0xff, 0xfe, 0x7d]],
  ["plain text", "text/plain", "name"],
  ["an unsupported type", "application/xml", "<name/>"],
  ["invalid percent-encoding", "application/x-www-form-urlencoded", "%zz=%"],
])("a body with %s", ([, contentType, content]) => {
  it("gets a 4xx from every route that takes a body", async ({ sharedHotel: { client, values } }) => {
    const overrides = { body: Buffer.from(content), headers: { "Content-Type": contentType } };

    for (const routeName of BODY_ROUTE_NAMES) {
      const { status } = await sendRouteRequest(client, routeName, {
        ...fillPlaceholders(ROUTE_TABLE[routeName], values),
        ...overrides,
      });
      expect(status, routeName).toBeOneOf([400, 415, 422]);
    }
  });
});

it.for([{ from: "0000-01-01" }, { to: "9999-12-31" }])(
  "keeps the history readable after an export with %o",
  async (params, { backend }) => {
    const hotel = await createTestProperty(backend, { timeZone: "America/New_York" });

    await hotel.client.get("/operations.csv", { params });

    await assertReadable(hotel);
  },
);
