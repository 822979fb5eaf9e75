import {
  createInHouseStay,
  createTestDevice,
  createTestHotel,
  createTestSpace,
  createTestStay,
  fetchGuestPage,
  fetchOperations,
  setDeviceOnline,
  setGatewayConnected,
  setGrant,
  submitGuestCommand,
  submitGuestForm,
  type TestHotel,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

const DENIED = { actorType: "guest", result: "failed", error: "access_denied" };

function createLight(hotel: TestHotel, spaceId = hotel.room.id) {
  return createTestDevice(hotel, { spaceId, type: "light", name: "Ceiling light" });
}

function fetchCommands(hotel: TestHotel) {
  return fetchOperations(hotel, { kind: "command" });
}

describe("an allowed guest command", () => {
  it("changes the device and is attributed to the guest", async ({ hotel }) => {
    const light = await createLight(hotel);
    const stay = await createInHouseStay(hotel);

    await submitGuestCommand(stay, light, { action: "turn_on" });

    await expect
      .poll(() => fetchCommands(hotel))
      .toMatchObject([{ actorType: "guest", actorId: stay.id, result: "done" }]);
    expect(hotel.gateway.driver.getDevice(light.gatewayDeviceId).state.isOn).toBe(true);
  });

  it("operates a common device that a grant allows", async ({ hotel }) => {
    const sauna = await createTestSpace(hotel, { name: "Sauna", kind: "common" });
    const light = await createLight(hotel, sauna.id);
    const stay = await createInHouseStay(hotel);
    await setGrant(hotel, stay, light, true);

    await submitGuestCommand(stay, light, { action: "turn_on" });

    await expect.poll(() => fetchCommands(hotel)).toMatchObject([{ result: "done" }]);
  });

  it("is sent once when its form is submitted twice", async ({ hotel }) => {
    const light = await createLight(hotel);
    const stay = await createInHouseStay(hotel);
    const fields = { action: "turn_on", formKey: "same-form" } as const;

    await Promise.all([submitGuestCommand(stay, light, fields), submitGuestCommand(stay, light, fields)]);

    expect(await fetchCommands(hotel)).toHaveLength(1);
  });

  it("refreshes the page while it is pending", async ({ hotel }) => {
    const light = await createLight(hotel);
    const stay = await createInHouseStay(hotel);
    hotel.gateway.driver.setMode("timeout");

    const { data, headers } = await submitGuestCommand(stay, light, { action: "turn_on" });

    expect(data).toContain("Turning on…");
    expect(headers.refresh).toMatch(/^1; url=\/g\/[\w-]+\?command=\d+/);
  });

  it("names an offline device as the cause of its failure", async ({ hotel }) => {
    const light = await createLight(hotel);
    const stay = await createInHouseStay(hotel);
    await setDeviceOnline(hotel, light, false);

    await submitGuestCommand(stay, light, { action: "turn_on" });
    const [command] = await fetchCommands(hotel);

    await expect
      .poll(async () => (await fetchGuestPage(stay, `?command=${command?.id}`)).data)
      .toContain("It&#39;s offline");
  });

  it("fails without a refresh when the gateway is disconnected", async ({ hotel }) => {
    const light = await createLight(hotel);
    const stay = await createInHouseStay(hotel);
    await setGatewayConnected(hotel, false);

    const { data, headers } = await submitGuestCommand(stay, light, { action: "turn_on" });

    expect(data).toContain("Couldn&#39;t turn on the ceiling light");
    expect(headers.refresh).toBeUndefined();
  });
});

describe("a refused guest command", () => {
  it("is recorded and not sent after the grant is withdrawn", async ({ hotel }) => {
    const light = await createLight(hotel);
    const stay = await createInHouseStay(hotel);
    await setGrant(hotel, stay, light, false);

    const { data } = await submitGuestCommand(stay, light, { action: "turn_on" });

    expect(data).toContain("available to you");
    expect(await fetchCommands(hotel)).toMatchObject([{ ...DENIED, deviceId: light.id, stayId: stay.id }]);
    expect(hotel.gateway.driver.getDevice(light.gatewayDeviceId).state.isOn).toBe(false);
  });

  it.for([
    { status: "booked", transitions: [] },
    { status: "checked_out", transitions: ["check-in", "check-out"] },
    { status: "cancelled", transitions: ["cancel"] },
  ])("is recorded when the stay is $status", async ({ transitions }, { hotel }) => {
    const light = await createLight(hotel);
    const stay = await createTestStay(hotel);
    for (const transition of transitions) {
      await hotel.client.post(`/stays/${stay.id}/${transition}`);
    }

    const { data } = await submitGuestCommand(stay, light, { action: "turn_on" });

    expect(data).toContain("Room controls work only while");
    expect(await fetchCommands(hotel)).toMatchObject([DENIED]);
  });

  it("is recorded for an unlock of the guest's own door", async ({ hotel }) => {
    await submitGuestCommand(await createInHouseStay(hotel), hotel.lock, { action: "unlock" });

    expect(await fetchCommands(hotel)).toMatchObject([{ ...DENIED, action: "unlock" }]);
  });

  it("does not reveal the name of another room's device", async ({ hotel }) => {
    const otherRoom = await createTestSpace(hotel, { name: "102" });
    const light = await createLight(hotel, otherRoom.id);

    const { data } = await submitGuestCommand(await createInHouseStay(hotel), light, { action: "turn_on" });

    expect(data).not.toMatch(/ceiling light/i);
    expect(await fetchCommands(hotel)).toMatchObject([DENIED]);
  });

  it("does not store the id of another property's device", async ({ hotel, backend }) => {
    const light = await createLight(await createTestHotel(backend));

    await submitGuestCommand(await createInHouseStay(hotel), light, { action: "turn_on" });

    expect(await fetchCommands(hotel)).toMatchObject([{ ...DENIED, deviceId: null }]);
  });

  it.for(["17", "26", ""])(
    "has error out_of_range for temperatureC %j with limits of 18 to 25",
    async (temperatureC, { hotel }) => {
      await hotel.client.patch(`/properties/${hotel.property.id}`, {
        guestMinTemperatureC: 18,
        guestMaxTemperatureC: 25,
      });
      const thermostat = await createTestDevice(hotel, { spaceId: hotel.room.id, type: "thermostat" });
      const stay = await createInHouseStay(hotel);

      const { data } = await submitGuestCommand(stay, thermostat, { action: "set_temperature", temperatureC });

      expect(data).toContain("Choose 18 to 25 °C");
      expect(await fetchCommands(hotel)).toMatchObject([{ ...DENIED, error: "out_of_range" }]);
    },
  );

  it("is not shown on the page of another stay", async ({ hotel }) => {
    const otherStay = await createInHouseStay({ ...hotel, room: await createTestSpace(hotel, { name: "102" }) });
    await submitGuestCommand(await createInHouseStay(hotel), hotel.lock, { action: "unlock" });
    const [command] = await fetchCommands(hotel);

    const { data } = await fetchGuestPage(otherStay, `?command=${command?.id}`);

    expect(data).not.toContain("available to you");
  });
});

it("answers a malformed command with an error page", async ({ hotel }) => {
  const response = await submitGuestForm(await createInHouseStay(hotel), "commands", { action: "dim" });

  expect(response).toMatchObject({ status: 422, data: expect.stringContaining("nothing has changed") });
});
