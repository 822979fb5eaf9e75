import { createApiClient, type ClientOwner, type TestProperty } from "../../testing";

/** A client of the same property on another server process. The default member is the admin. */
export function createRemoteClient(
  server: { url: string },
  { property, admin }: TestProperty,
  member = admin,
): ClientOwner {
  return { client: createApiClient(server.url, { accessToken: member.session.accessToken, propertyId: property.id }) };
}
