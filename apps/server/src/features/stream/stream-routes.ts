import { pipeline } from "node:stream/promises";
import { MINUTE_MS } from "@innlatch/domain";
import { getMember, getSession } from "../../http/access-control";
import { HttpError } from "../../http/errors";
import type { HttpApp } from "../../http/http-app";
import { createStreamResponseSchema } from "../../http/openapi";
import type { ServerContext } from "../../server-context";
import { EventStream } from "./event-stream";
import { PropertyChannel } from "./property-channel";

const MAX_OPEN_STREAMS_PER_MEMBER = 20;
/** Several ping intervals, so it ends only a stream whose client has stopped reading. */
const STREAM_IDLE_TIMEOUT_MS = MINUTE_MS;

function assertBelowStreamLimit(channel: PropertyChannel, userId: string): void {
  const openCount = [...channel.streams].filter((stream) => stream.session.userId === userId).length;
  if (openCount >= MAX_OPEN_STREAMS_PER_MEMBER) {
    throw new HttpError(429, "rate_limited", `User ${userId} already has ${openCount} open streams of the property`);
  }
}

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
    {
      config: { access: "staff" },
      schema: { response: createStreamResponseSchema("text/event-stream", "The property's server-sent events.") },
      sse: { kind: "manual", heartbeat: false },
      exposeHeadRoute: false,
    },
    async (request, reply) => {
      const { property, userId } = getMember(request);
      const channel = channelsByPropertyId.get(property.id) ?? new PropertyChannel(context, property);
      assertBelowStreamLimit(channel, userId);
      channelsByPropertyId.set(property.id, channel);
      const stream = new EventStream(getSession(request));
      channel.streams.add(stream);
      try {
        // Without this header, the idle keep-alive connection would delay the server's shutdown.
        void reply.header("Connection", "close");
        reply.raw.setTimeout(STREAM_IDLE_TIMEOUT_MS, () => reply.raw.destroy());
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
