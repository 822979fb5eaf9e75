import { once } from "node:events";
import { PassThrough } from "node:stream";
import { text } from "node:stream/consumers";
import { OperationExporter } from "@innlatch/server/features/operations/operation-exporter";
import { expect, it, onTestFinished, vi } from "vitest";
import { openTestStream } from "../testing";
import { holdPropertyLock } from "./support/database-faults";
import { GatewaySocket } from "./support/gateway-socket";
import { startIsolatedHotel } from "./support/isolated-hotel";

// Without a deadline on shutdown, an idle connection or a stalled export delays it for a minute or more.
vi.setConfig({ testTimeout: 55_000 });

it("tells streams to reconnect", async () => {
  const hotel = await startIsolatedHotel();
  const stream = await openTestStream(hotel);

  await hotel.backend.stop();

  await expect.poll(() => stream.events.at(-1).type).toBe("reconnect");
});

it("closes gateway sockets with a close frame", async () => {
  const hotel = await startIsolatedHotel();
  const gateway = await GatewaySocket.connect(hotel);

  await hotel.backend.stop();

  await expect.poll(() => gateway.closeCode).toBe(1005);
});

it("answers a request in progress", async () => {
  const hotel = await startIsolatedHotel();
  const { server } = hotel.backend.app;
  const lock = await holdPropertyLock(hotel);
  const response = hotel.client.post("/spaces", { name: "102", kind: "room", capacity: 2 });
  await once(server, "request");

  const shutdown = hotel.backend.stop();
  await expect.poll(() => server.listening).toBe(false);
  await lock.commit();
  await shutdown;

  expect(await response).toMatchObject({ status: 201 });
});

it("aborts a stalled export and a gateway that does not answer the close frame", async () => {
  const hotel = await startIsolatedHotel();
  const gateway = await GatewaySocket.connect(hotel);
  gateway.socket.pause();
  const stalledExport = new PassThrough();
  stalledExport.write("Time,Action\r\n");
  const openExport = vi.spyOn(OperationExporter.prototype, "openExport").mockResolvedValue(stalledExport);
  onTestFinished(() => openExport.mockRestore());
  const { data: download } = await hotel.client.get("/operations.csv", { responseType: "stream" });

  const results = await Promise.allSettled([hotel.backend.stop(), text(download)]);

  expect(results).toMatchObject([{ status: "fulfilled" }, { status: "rejected", reason: { code: "ECONNRESET" } }]);
});
