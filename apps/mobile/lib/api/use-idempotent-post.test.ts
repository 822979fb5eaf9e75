import { renderHook } from "@testing-library/react-native";
import { createSignedInSession } from "@/testing/test-session";
import { useIdempotentPost } from "./use-idempotent-post";

it.each([
  { title: "reuses the key after a lost response", response: "disconnect", expectedKeyCount: 1 },
  { title: "uses a new key after a success", response: { body: {} }, expectedKeyCount: 2 },
  { title: "uses a new key for another body", response: "disconnect", secondStayId: "stay-2", expectedKeyCount: 2 },
  { title: "uses a new key after keyLifetimeMs", response: "disconnect", keyLifetimeMs: 0, expectedKeyCount: 2 },
])("$title", async ({ response, secondStayId = "stay-1", keyLifetimeMs, expectedKeyCount }) => {
  const { server } = await createSignedInSession();
  server.setHandler("POST /keycodes", () => response);
  const { result } = renderHook(() => useIdempotentPost(keyLifetimeMs));

  await Promise.allSettled([result.current("/keycodes", { stayId: "stay-1" })]);
  await Promise.allSettled([result.current("/keycodes", { stayId: secondStayId })]);

  const keys = server.getRequests("POST /keycodes").map(({ headers }) => headers["idempotency-key"]);
  expect(new Set(keys).size).toBe(expectedKeyCount);
});
