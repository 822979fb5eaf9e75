import { openPropertyPicker, selectProperty, signOut } from "@/lib/session";
import { createTestAccount, OTHER_MEMBERSHIP, TEST_MEMBERSHIP } from "@/testing/fixtures";
import { createSignedInSession } from "@/testing/test-session";
import { queryClient } from "./query-client";
import { defineAllItemsQuery, definePagedQuery, defineQuery, findCachedListItem } from "./query-definitions";

const SPACES_REQUEST = { path: "/spaces", dependsOn: ["spaces"] };

beforeEach(async () => {
  const { server } = await createSignedInSession(createTestAccount([TEST_MEMBERSHIP, OTHER_MEMBERSHIP]));
  selectProperty(TEST_MEMBERSHIP.propertyId);
  server.setHandler("GET /spaces", ({ query }) => ({
    body: query.has("cursor") ? { items: ["102"], nextCursor: null } : { items: ["101"], nextCursor: "page-2" },
  }));
});

it("loads every page of an all-items query", async () => {
  expect(await queryClient.fetchQuery(defineAllItemsQuery(SPACES_REQUEST))).toEqual(["101", "102"]);
});

it("finds an item on any cached page of a list", async () => {
  await queryClient.infiniteQuery({ ...definePagedQuery(SPACES_REQUEST), pages: 2 });

  expect(findCachedListItem("/spaces", (name) => name === "102")).toMatchObject({ item: "102" });
});

it("does not serve one property's cached data to another", async () => {
  await queryClient.fetchQuery(defineQuery(SPACES_REQUEST));

  openPropertyPicker();
  selectProperty(OTHER_MEMBERSHIP.propertyId);

  expect(queryClient.getQueryData(defineQuery(SPACES_REQUEST).queryKey)).toBeUndefined();
});

it("removes all cached data at sign-out", async () => {
  await queryClient.fetchQuery(defineQuery(SPACES_REQUEST));

  await signOut();

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});
