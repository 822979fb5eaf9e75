import { it } from "@innlatch/dev/testing/api-test";
import { expect } from "vitest";

it.for([
  ["/operations.csv", "text/csv"],
  ["/operations/stream", "text/event-stream"],
])("documents the response of %s as %s", async ([path, contentType], { backend }) => {
  const { paths } = (await backend.app.inject("/openapi.json")).json();

  expect(Object.keys(paths[path].get.responses[200].content)).toEqual([contentType]);
});
