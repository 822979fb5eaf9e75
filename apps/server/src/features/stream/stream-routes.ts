import { pipeline } from "node:stream/promises";
import { getMember, getSession } from "../../http/access-control";
import type { HttpApp } from "../../http/http-app";
import type { ServerContext } from "../../server-context";
import { EventStream } from "./event-stream";
import { PropertyChannel } from "./property-channel";

export function registerStreamRoutes(app: HttpApp, context: ServerContext): void {
  const channelsByPropertyId = new Map<string, PropertyChannel>();

  app.addHook("preClose", (done) => {
    for (const channel of channelsByPropertyId.values()) {
      channel.endStreams();
    }
    done();
  });

  app.get(
    "/operations/stream",
    { config: { access: "staff" }, sse: { kind: "manual", heartbeat: false } },
    async (request, reply) => {
      const { property } = getMember(request);
      const channel = channelsByPropertyId.get(property.id) ?? new PropertyChannel(context, property);
      channelsByPropertyId.set(property.id, channel);
      const stream = new EventStream(getSession(request));
      channel.streams.add(stream);
      try {
        // Without this header, the idle keep-alive connection would delay the server's shutdown.
        void reply.header("Connection", "close");
        reply.sse.sendHeaders();
        await pipeline(stream.messages, reply.sse.stream(), reply.raw);
      } catch (error) {
        request.log.debug({ err: error }, "The client closed the event stream");
      } finally {
        channel.streams.delete(stream);
        if (channel.streams.size === 0) {
          channel.unsubscribe();
          channelsByPropertyId.delete(property.id);
        }
      }
    },
  );
}
