import type { CreatePropertyBody, Device, Property, Space } from "@innlatch/contracts";
import type { AxiosInstance } from "axios";
import type { DevBackend } from "../backend/dev-backend";
import type { FakeGateway } from "../fake-gateway/fake-gateway";
import { createApiClient, getResponseData } from "./api-client";
import { createSpaceWithLock } from "./factories";
import { createTestUser, signInTestMember, signInTestUser, type TestMember } from "./test-accounts";

export interface TestProperty {
  backend: DevBackend;
  property: Property;
  admin: TestMember;
  /** The admin's client. */
  client: AxiosInstance;
}

export interface TestHotel extends TestProperty {
  gateway: FakeGateway;
  /** Room 101. */
  room: Space;
  /** The online lock of Room 101. */
  lock: Device;
}

/** A new admin with an empty property. */
export async function createTestProperty(
  backend: DevBackend,
  { adminEmail, ...overrides }: Partial<CreatePropertyBody> & { adminEmail?: string } = {},
): Promise<TestProperty> {
  const user = await createTestUser(backend, { canCreateProperty: true, ...(adminEmail && { email: adminEmail }) });
  const { accessToken } = await signInTestUser(backend, user.email);
  const property = await getResponseData(
    createApiClient(backend.url, { accessToken }).post<Property>("/properties", {
      name: "Harbour House",
      timeZone: "Europe/London",
      countryCode: "GB",
      standardCheckIn: "14:00",
      checkOut: "11:00",
      ...overrides,
    }),
  );
  const admin = await signInTestMember(backend, user.email, property.id);
  return { backend, property, admin, client: admin.client };
}

/** A new property with a connected gateway, Room 101 and its lock. */
export async function createTestHotel(
  backend: DevBackend,
  overrides: Partial<CreatePropertyBody> = {},
): Promise<TestHotel> {
  const testProperty = await createTestProperty(backend, overrides);
  const { gateway } = await backend.gateways.syncProperty(testProperty.property.id);
  const { space: room, lock } = await createSpaceWithLock(testProperty, { name: "101" });
  return { ...testProperty, gateway, room, lock };
}
