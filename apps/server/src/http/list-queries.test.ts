import { createTestStay } from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { expect } from "vitest";

it("treats empty query parameters as absent", async ({ hotel }) => {
  const stay = await createTestStay(hotel);

  const response = await hotel.client.get("/stays?status=&search=&cursor=&limit=");

  expect(response).toMatchObject({ status: 200, data: { items: [{ id: stay.id }] } });
});

it.for(["/templates", "/properties"])("returns 422 for a limit above 200 on %s", async (path, { hotel }) => {
  const response = await hotel.client.get(path, { params: { limit: 201 } });

  expect(response).toMatchObject({ status: 422, data: { fields: { limit: expect.any(String) } } });
});
