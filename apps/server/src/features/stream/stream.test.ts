import { createTestProperty, createTestSpace, createTestStay, openTestStream } from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect, onTestFinished } from "vitest";

async function openStream(owner) {
  const stream = await openTestStream(owner);
  onTestFinished(() => stream.close());
  return stream;
}

describe("GET /operations/stream", () => {
  it("sends a ping as soon as it opens", async ({ hotel }) => {
    const stream = await openStream(hotel);

    await expect.poll(() => stream.events[0]).toEqual({ type: "ping", data: {} });
  });

  it("sends a command's result", async ({ hotel }) => {
    const stream = await openStream(hotel);

    const { data } = await hotel.client.post(`/devices/${hotel.lock.id}/commands`, { action: "unlock" });

    await expect
      .poll(() => stream.events)
      .toContainEqual({ type: "operation", data: expect.objectContaining({ id: data.id, result: "done" }) });
  });

  it("names device_connections when a device goes offline", async ({ hotel }) => {
    const stream = await openStream(hotel);

    hotel.gateway.driver.updateDevice(hotel.lock.gatewayDeviceId, { online: false });

    await expect
      .poll(() => stream.events)
      .toContainEqual({ type: "entity_changed", data: { entities: ["device_connections"] } });
  });

  it("sends no event of another property", async ({ backend, hotel }) => {
    const otherProperty = await createTestProperty(backend);
    const stream = await openStream(otherProperty);

    await createTestStay(hotel);
    await createTestSpace(otherProperty, { name: "201" });

    await expect.poll(() => stream.events).toContainEqual({ type: "entity_changed", data: { entities: ["spaces"] } });
    expect(JSON.stringify(stream.events)).not.toMatch(/stay_create|"stays"/);
  });
});
