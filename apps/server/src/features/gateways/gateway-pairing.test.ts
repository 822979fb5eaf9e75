import { generateKeyPairSync } from "node:crypto";
import { createApiClient } from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

const PUBLIC_KEY = generateKeyPairSync("ec", { namedCurve: "P-256" }).publicKey.export({ format: "jwk" });

async function createToken(hotel) {
  const response = await hotel.client.post("/gateway/pairing-tokens");
  return response.data.token;
}

function postPairing(backend, token, publicKey = PUBLIC_KEY) {
  return createApiClient(backend.url).post("/gateway/pair", { token, publicKey });
}

describe("POST /gateway/pair", () => {
  it("replaces the property's gateway", async ({ backend, hotel }) => {
    const pairing = await postPairing(backend, await createToken(hotel));

    const { data: property } = await hotel.client.get(`/properties/${hotel.property.id}`);
    expect(property).toMatchObject({ gatewayId: pairing.data.gatewayId, isGatewayConnected: false });
  });

  it("ignores the case and separators of the token", async ({ backend, hotel }) => {
    const token = await createToken(hotel);

    const response = await postPairing(backend, token.toLowerCase().replaceAll("-", " "));

    expect(response.status).toBe(201);
  });

  it("rejects a used token", async ({ backend, hotel }) => {
    const token = await createToken(hotel);
    await postPairing(backend, token);

    expect(await postPairing(backend, token)).toMatchObject({ status: 401, data: { code: "invalid_token" } });
  });

  it("rejects an expired token", async ({ backend, hotel }) => {
    const token = await createToken(hotel);
    await backend.context.database
      .updateTable("pairingTokens")
      .set({ expiresAt: new Date(0) })
      .execute();

    expect(await postPairing(backend, token)).toMatchObject({ status: 401, data: { code: "invalid_token" } });
  });

  it("returns 422 for a public key that is not on the curve", async ({ backend, hotel }) => {
    const response = await postPairing(backend, await createToken(hotel), { ...PUBLIC_KEY, y: PUBLIC_KEY.x });

    expect(response).toMatchObject({ status: 422, data: { fields: { publicKey: expect.any(String) } } });
  });
});
