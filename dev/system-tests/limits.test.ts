import { MAX_GATEWAY_MESSAGE_BYTES } from "@innlatch/contracts/gateway";
import { range } from "es-toolkit";
import { describe, expect } from "vitest";
import { DEMO_PASSWORD } from "../demo/demo-logins";
import { createTestMember, createTestStay, fetchDevice, openTestStream, patchStay } from "../testing";
import { createApiTest } from "../testing/api-test";
import { createGatewaySecret, createLockReport, GatewaySocket } from "./support/gateway-socket";

const GATEWAY_MESSAGE_LIMIT = 50;

const it = createApiTest({
  rateLimits: { perGateway: GATEWAY_MESSAGE_LIMIT, signInPerAccount: 1, signInPerIpAddress: 2 },
});

it("returns 413 for a body above 64 KiB", async ({ hotel }) => {
  const response = await hotel.client.post("/stays", { guestName: "x".repeat(64 * 1024) });

  expect(response).toMatchObject({ status: 413, data: { code: "payload_too_large" } });
});

describe("sign-in throttling", () => {
  async function attemptSignIn({ app }, remoteAddress, email, password = "a wrong guess") {
    const response = await app.inject({ method: "POST", url: "/auth/login", remoteAddress, body: { email, password } });
    return response.statusCode;
  }

  it("counts the addresses of one IPv6 network together", async ({ backend, hotel }) => {
    await attemptSignIn(backend, "2001:db8:0:1::1", hotel.admin.email);

    expect(await attemptSignIn(backend, "2001:db8:0:1::2", hotel.admin.email)).toBe(429);
  });

  it("does not lock an account for its owner at another address", async ({ backend, hotel }) => {
    await Promise.all(range(3).map(() => attemptSignIn(backend, "192.0.2.1", hotel.admin.email)));

    expect(await attemptSignIn(backend, "192.0.2.2", hotel.admin.email, DEMO_PASSWORD)).toBe(200);
  });

  it("limits guesses that one address spreads over accounts", async ({ backend }) => {
    const attempts = range(3).map((index) => attemptSignIn(backend, "192.0.2.3", `user-${index}@innlatch.example`));

    expect((await Promise.all(attempts)).sort()).toEqual([401, 401, 429]);
  });
});

describe("the length of a stay", () => {
  const DATES = { checkInAt: "2030-01-10T14:00", checkOutAt: "2031-01-10T11:00" };
  const TOO_LONG_RESPONSE = { status: 422, data: { fields: { checkOutAt: expect.stringContaining("365 days") } } };

  it("is refused for a new stay with a mistyped year", async ({ hotel }) => {
    const body = { ...DATES, roomId: hotel.room.id, guestName: "Elena Rossi", guestPhone: "+447700900142" };

    expect(await hotel.client.post("/stays", { ...body, checkOutAt: "2031-01-11T11:00" })).toMatchObject(
      TOO_LONG_RESPONSE,
    );
  });

  it("cannot be extended beyond a year", async ({ hotel }) => {
    const stay = await createTestStay(hotel, DATES);

    expect(await patchStay(hotel, stay, { checkOutAt: "2031-01-11T11:00" })).toMatchObject(TOO_LONG_RESPONSE);
  });
});

describe("a member with 20 open streams", () => {
  function openStreams(hotel) {
    return Promise.all(range(20).map(() => openTestStream(hotel)));
  }

  it("gets 429 for another until one closes", async ({ hotel }) => {
    const [stream] = await openStreams(hotel);

    const response = await hotel.client.get("/operations/stream", { responseType: "stream" });
    stream.close();

    expect(response.status).toBe(429);
    await expect.poll(() => openTestStream(hotel)).toMatchObject({ isClosed: false });
  });

  it("does not block another member", async ({ hotel }) => {
    await openStreams(hotel);

    expect(await openTestStream(await createTestMember(hotel))).toMatchObject({ isClosed: false });
  });
});

describe("a gateway", () => {
  it("is disconnected for a message above the size limit", async ({ hotel }) => {
    const gateway = await GatewaySocket.connect(hotel);

    await gateway.deliverMessages("x".repeat(MAX_GATEWAY_MESSAGE_BYTES));

    // 1006 when the connection is reset before the close frame with 1009 is read.
    expect(gateway.closeCode).toBeOneOf([1009, 1006]);
  });

  it("is disconnected above its message rate, which a new connection does not reset", async ({ hotel }) => {
    const secret = await createGatewaySecret(hotel);
    const gateway = await GatewaySocket.connect(hotel, secret);

    await gateway.deliverMessages(...range(GATEWAY_MESSAGE_LIMIT).map(() => ({ type: "device_states", devices: [] })));
    const nextConnection = await GatewaySocket.connect(hotel, secret);

    expect([gateway.closeCode, nextConnection.closeCode]).toEqual([1008, 1008]);
  });

  it("with 10,000 known devices can add only those that an admin has assigned", async ({ backend, hotel }) => {
    const { pool } = backend.context;
    const gateway = await GatewaySocket.connect(hotel);
    const { data: assignedLock } = await hotel.client.post("/devices", {
      spaceId: hotel.room.id,
      gatewayDeviceId: "assigned",
      type: "lock",
    });
    await pool.query(
      `INSERT INTO device_reports (property_id, gateway_device_id, type, online, state, reported_at)
       SELECT $1, 'known-' || device_index, 'light', false, '{}', now() FROM generate_series(1, 9998) AS device_index`,
      [hotel.property.id],
    );

    await gateway.deliverMessages({
      type: "device_states",
      devices: ["last", "excess", "assigned"].map(createLockReport),
    });

    const { data: discoveredPage } = await hotel.client.get("/devices/discovered");
    expect(discoveredPage.items.filter(({ online }) => online)).toMatchObject([{ gatewayDeviceId: "last" }]);
    expect(await fetchDevice(hotel, assignedLock)).toMatchObject({ online: true });
  });
});
