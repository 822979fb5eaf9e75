import { QueryClientProvider } from "@tanstack/react-query";
import { renderHook, waitFor } from "@testing-library/react-native";
import { queryClient } from "./query-client";
import { useApiMutation } from "./use-api-mutation";

function renderMutation() {
  const sendRequest = jest.fn(async () => ({ data: {} }));
  const { result } = renderHook(() => useApiMutation({ sendRequest, invalidates: [] }), {
    wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
  });

  /** Calls `mutate` with each of `values` in one tick, and waits for the results. */
  async function mutateTogether(values) {
    values.forEach((allowed) => result.current.mutate({ allowed }));
    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  }

  return { sendRequest, mutateTogether };
}

it("sends one request for two simultaneous calls with equal variables", async () => {
  const { sendRequest, mutateTogether } = renderMutation();

  await mutateTogether([true, true]);

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

it("sends each call whose variables differ from the previous call's", async () => {
  const { sendRequest, mutateTogether } = renderMutation();

  await mutateTogether([true, false, true]);

  expect(sendRequest).toHaveBeenCalledTimes(3);
});

it("sends equal variables again after the first request has finished", async () => {
  const { sendRequest, mutateTogether } = renderMutation();
  await mutateTogether([true]);

  await mutateTogether([true]);

  expect(sendRequest).toHaveBeenCalledTimes(2);
});
