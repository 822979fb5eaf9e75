import { QueryObserver } from "@tanstack/react-query";
import { defineQuery, queryClient } from "@/lib/api";
import { TEST_PROPERTY } from "@/testing/fixtures";
import { TEST_STAY } from "@/testing/hotel-fixtures";
import { createSignedInSession } from "@/testing/test-session";
import { definePropertyQuery } from "./property-query";

it.each([
  ["removes a cached stay when lastErasedAt has changed", "2027-06-11T09:00:00.000+02:00", undefined],
  ["keeps a cached stay when lastErasedAt is unchanged", TEST_PROPERTY.lastErasedAt, TEST_STAY],
])("%s", async (_title, lastErasedAt, expectedStay) => {
  const { server } = await createSignedInSession();
  const { queryKey } = defineQuery({ path: `/stays/${TEST_STAY.id}`, dependsOn: ["stays"] });
  const observer = new QueryObserver(queryClient, {
    ...definePropertyQuery(TEST_PROPERTY.id),
    initialData: TEST_PROPERTY,
  });
  observer.subscribe(jest.fn());
  queryClient.setQueryData(queryKey, TEST_STAY);

  server.setHandler(`GET /properties/${TEST_PROPERTY.id}`, () => ({ body: { ...TEST_PROPERTY, lastErasedAt } }));
  await observer.refetch();
  observer.destroy();

  expect(queryClient.getQueryData(queryKey)).toEqual(expectedStay);
});
