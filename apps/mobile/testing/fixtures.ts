import type { Account, Membership, Property, TokenPair } from "@innlatch/contracts";

export const TEST_TOKENS: TokenPair = { accessToken: "access-1", refreshToken: "refresh-1" };

export const TEST_PROPERTY: Property = {
  id: "property-1",
  name: "Harbour House",
  timeZone: "Europe/Berlin",
  utcOffsetMinutes: 120,
  countryCode: "DE",
  frontDeskPhone: null,
  formattedFrontDeskPhone: null,
  standardCheckIn: "15:00",
  checkOut: "11:00",
  earlyWindowMinutes: 60,
  guestMinTemperatureC: 16,
  guestMaxTemperatureC: 30,
  dailyBaselineKwh: null,
  gatewayId: "gateway-1",
  isGatewayConnected: true,
  lastErasedAt: null,
  gatewayLastSeenAt: "2027-06-11T09:00:00.000+02:00",
  createdAt: "2027-06-01T09:00:00.000+02:00",
};

export const TEST_MEMBERSHIP: Membership = {
  id: "member-1",
  userId: "user-1",
  propertyId: TEST_PROPERTY.id,
  propertyName: TEST_PROPERTY.name,
  role: "admin",
  name: "Maya Chen",
  active: true,
};

export const OTHER_MEMBERSHIP: Membership = {
  ...TEST_MEMBERSHIP,
  id: "member-2",
  propertyId: "property-2",
  propertyName: "The Old Mill",
};

export function createTestAccount(members = [TEST_MEMBERSHIP]): Account {
  return {
    user: {
      id: "user-1",
      email: "maya@example.com",
      name: "Maya Chen",
      canCreateProperty: true,
      hasDeletionRequest: false,
    },
    members,
  };
}
