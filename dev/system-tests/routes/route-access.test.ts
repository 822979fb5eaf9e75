import { mapValues } from "es-toolkit";
import { describe, expect } from "vitest";
import { createApiClient, createTestMember, fetchOperations } from "../../testing";
import { it as apiTest } from "../../testing/api-test";
import { getRegisteredRoutes } from "./registered-routes";
import { sendRouteRequest } from "./route-requests";
import { ROUTE_TABLE } from "./route-table";
import { createPopulatedHotel, fillPlaceholders, listPlaceholderNames } from "./route-values";

// The requests are refused, so the tests share two hotels.
const it = apiTest
  .extend("ownHotel", { scope: "file" }, ({ backend }) => createPopulatedHotel(backend))
  .extend("otherHotel", { scope: "file" }, ({ backend }) => createPopulatedHotel(backend))
  .extend("staff", { scope: "file" }, ({ ownHotel }) => createTestMember(ownHotel))
  .extend("registeredRoutes", { scope: "file" }, ({ backend }) => getRegisteredRoutes(backend.context));

function listRouteNames(...accessLevels) {
  return Object.keys(ROUTE_TABLE).filter((routeName) => accessLevels.includes(ROUTE_TABLE[routeName].access));
}

function sendSample(client, routeName, values) {
  return sendRouteRequest(client, routeName, fillPlaceholders(ROUTE_TABLE[routeName], values));
}

describe("ROUTE_TABLE", () => {
  it("has every registered route, with its access level", ({ registeredRoutes }) => {
    const getAccess = ({ access }) => access;

    expect(mapValues(ROUTE_TABLE, getAccess)).toEqual(mapValues(registeredRoutes, getAccess));
  });

  it("has every id field of each query and body", ({ registeredRoutes }) => {
    const missingFields = Object.entries(registeredRoutes).flatMap(([routeName, { queryFields, bodyFields }]) => {
      const sampleFields = { ...ROUTE_TABLE[routeName]?.query, ...ROUTE_TABLE[routeName]?.body };
      return [...queryFields, ...bodyFields]
        .filter((field) => /Ids?$/.test(field) && field !== "gatewayDeviceId")
        .filter((field) => !/^\{\w+Id\}$/.test(sampleFields[field]))
        .map((field) => `${routeName} ${field}`);
    });

    expect(missingFields).toEqual([]);
  });
});

describe("without a token", () => {
  it.for(listRouteNames("user", "staff", "admin"))("%s returns 401", async (routeName, { backend, ownHotel }) => {
    const client = createApiClient(backend.url, { propertyId: ownHotel.property.id });

    expect(await sendSample(client, routeName, ownHotel.values)).toMatchObject({ status: 401 });
  });
});

describe("for the staff role", () => {
  it.for([...listRouteNames("admin"), "POST /properties"])("%s returns 403", async (routeName, { ownHotel, staff }) => {
    expect(await sendSample(staff.client, routeName, ownHotel.values)).toMatchObject({ status: 403 });
  });

  it.for(listRouteNames("staff"))("%s is authorized", async (routeName, { ownHotel, otherHotel, staff }) => {
    // The other hotel's entity ids keep an authorized request from changing anything.
    const values = { ...otherHotel.values, propertyId: ownHotel.property.id };

    const { status } = await sendSample(staff.client, routeName, values);

    expect(status).toBeOneOf([200, 404]);
  });
});

describe("for another property", () => {
  const routeNames = listRouteNames("staff", "admin");
  const idCases = routeNames.flatMap((routeName) =>
    listPlaceholderNames(ROUTE_TABLE[routeName])
      .filter((name) => name.endsWith("Id"))
      .map((idName) => [routeName, idName]),
  );

  it.for(routeNames)("%s returns 404 with its X-Property-Id", async (routeName, { backend, ownHotel, otherHotel }) => {
    const propertyId = otherHotel.property.id;
    const client = createApiClient(backend.url, { accessToken: ownHotel.admin.session.accessToken, propertyId });

    const response = await sendSample(client, routeName, otherHotel.values);

    expect(response).toEqual({ status: 404, text: expect.stringContaining(`Property ${propertyId} was not found`) });
  });

  it.for(idCases)("%s returns 404 for its %s", async ([routeName, idName], { ownHotel, otherHotel }) => {
    const otherId = otherHotel.values[idName];

    const response = await sendSample(ownHotel.client, routeName, { ...ownHotel.values, [idName]: otherId });

    expect(response).toEqual({ status: 404, text: expect.stringContaining(`${otherId} was not found`) });
  });

  it("the guest page refuses its device", async ({ ownHotel, otherHotel }) => {
    const { thermostatId } = otherHotel.values;

    await sendSample(ownHotel.client, "POST /g/:token/commands", { ...ownHotel.values, thermostatId });

    const commands = await fetchOperations(ownHotel, { kind: "command" });
    expect(commands).toMatchObject([{ error: "access_denied", deviceId: null }]);
  });
});
