import { createErrorResponse } from "@/testing/stub-server";
import { createSignedInSession } from "@/testing/test-session";
import { createExportFileName, downloadHistory } from "./download-history";

const NEW_AUTHORIZATION = "Bearer access-2";

/** A platform whose download succeeds only with the refreshed token. */
function createFileSharing() {
  return {
    downloadFile: jest.fn(({ headers }) =>
      headers.Authorization === NEW_AUTHORIZATION
        ? Promise.resolve("file:///history.csv")
        : Promise.reject(new Error("Unable to download")),
    ),
  };
}

function startDownload(fileSharing, controller = new AbortController()) {
  const options = { fileName: "history.csv", signal: controller.signal, onProgress: jest.fn() };
  return downloadHistory(fileSharing, { result: "failed", includeOutages: false }, options);
}

it("refreshes an expired token and downloads again", async () => {
  const { server } = await createSignedInSession();
  server.setHandler("POST /auth/refresh", () => ({ body: { accessToken: "access-2", refreshToken: "refresh-2" } }));
  server.setHandler("GET /operations", ({ headers }) =>
    headers.authorization === NEW_AUTHORIZATION ? { body: {} } : createErrorResponse(401, "token_expired"),
  );

  const file = await startDownload(createFileSharing());

  expect(file).toMatchObject({ uri: "file:///history.csv", mimeType: "text/csv" });
});

it("does not repeat a download that failed with a valid token", async () => {
  const { server } = await createSignedInSession();
  server.setHandler("GET /operations", () => ({ body: {} }));
  const fileSharing = createFileSharing();

  await expect(startDownload(fileSharing)).rejects.toThrow("Unable to download");

  expect(fileSharing.downloadFile).toHaveBeenCalledTimes(1);
});

it("sends no further request after a cancellation", async () => {
  const { server } = await createSignedInSession();
  const controller = new AbortController();
  controller.abort();

  await expect(startDownload(createFileSharing(), controller)).rejects.toThrow();

  expect(server.getRequests("GET /operations")).toEqual([]);
});

it.each([
  ["Harbour House", "harbour-house-history-2027-06-11-0941.csv"],
  ["B&B / Łódź: #1?", "b-b-łódź-1-history-2027-06-11-0941.csv"],
  ["★★★", "history-2027-06-11-0941.csv"],
])("names the file of %s %s", (propertyName, expectedFileName) => {
  expect(createExportFileName(propertyName, "2027-06-11T09:41:00.000+02:00")).toBe(expectedFileName);
});
