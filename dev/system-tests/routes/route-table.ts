import type { AccessLevel } from "@innlatch/server/http/access-control";
import { TEST_PUBLIC_KEY } from "../support/gateway-socket";

/** A valid request for a route. `{name}` stands for that value of RouteValues. */
export interface RouteSample {
  access: AccessLevel;
  /** The value of the path parameter. */
  param?: string;
  query?: object;
  body?: object;
  /** The body is an HTML form, not JSON. */
  isForm?: true;
}

const EMAIL = "sofia@innlatch.example";
const PASSWORD = "harbour lantern seven";
const PASSWORD_FORM = { isForm: true, body: { password: PASSWORD, confirmation: PASSWORD } } as const;
const STAY_DATES = { checkInAt: "2090-06-10T14:00", checkOutAt: "2090-06-12T11:00" };
const OUTAGE_FILTER = { deviceId: "{deviceId}", spaceId: "{roomId}" };
const OPERATION_FILTER = { ...OUTAGE_FILTER, actorId: "{memberId}", stayId: "{stayId}" };

/** Every route of the server. A sample must include each id that its route accepts. */
export const ROUTE_TABLE: Record<string, RouteSample> = {
  "GET /health": { access: "public" },
  "GET /openapi.json": { access: "public" },
  "GET /assets/*": { access: "public", param: "base.css" },

  "POST /auth/login": { access: "public", body: { email: EMAIL, password: PASSWORD } },
  "POST /auth/forgot": { access: "public", body: { email: EMAIL } },
  "POST /auth/refresh": { access: "public", body: { refreshToken: "unknown" } },
  "POST /auth/logout": { access: "public", body: { refreshToken: "unknown" } },
  "GET /set-password/:token": { access: "public", param: "{passwordToken}" },
  "POST /set-password/:token": { access: "public", param: "{passwordToken}", ...PASSWORD_FORM },
  "GET /invitation/:token": { access: "public", param: "{invitationToken}" },
  "POST /invitation/:token": { access: "public", param: "{invitationToken}", ...PASSWORD_FORM },

  "GET /g": { access: "public" },
  "GET /g/:token": { access: "public", param: "{guestToken}" },
  "GET /g/:token/*": { access: "public", param: "{guestToken}" },
  "POST /g/:token/commands": {
    access: "public",
    param: "{inHouseGuestToken}",
    isForm: true,
    body: { formKey: "key", deviceId: "{thermostatId}", action: "set_temperature", temperatureC: 20 },
  },
  "POST /g/:token/early-request": {
    access: "public",
    param: "{guestToken}",
    isForm: true,
    body: { requestedTime: "{requestedTime}" },
  },
  "POST /g/:token/deletion-request": { access: "public", param: "{guestToken}", isForm: true },

  "POST /gateway/pairing-tokens": { access: "admin" },
  "POST /gateway/pair": { access: "public", body: { token: "{pairingToken}", publicKey: TEST_PUBLIC_KEY } },
  "GET /gateway/socket": { access: "public" },

  "GET /me": { access: "user" },
  "PATCH /me": { access: "user", body: { name: "Maya Chen" } },
  "DELETE /me": { access: "user" },
  "POST /me/password": { access: "user", body: { currentPassword: "unknown", newPassword: PASSWORD } },
  "POST /me/deletion-request": { access: "user" },
  "DELETE /me/deletion-request": { access: "user" },
  "GET /time-zones": { access: "user" },
  "GET /countries": { access: "user" },

  "GET /properties": { access: "user" },
  "POST /properties": {
    access: "user",
    body: { name: "Dune Lodge", timeZone: "Europe/London", standardCheckIn: "14:00", checkOut: "11:00" },
  },
  "GET /properties/:id": { access: "staff", param: "{propertyId}" },
  "PATCH /properties/:id": { access: "admin", param: "{propertyId}", body: { name: "Dune Lodge" } },
  "DELETE /properties/:id": { access: "admin", param: "{propertyId}" },

  "GET /members": { access: "admin" },
  "POST /members": { access: "admin", body: { name: "Sofia Marchetti", email: EMAIL, role: "staff" } },
  "PATCH /members/:id": { access: "admin", param: "{memberId}", body: { role: "admin" } },
  "DELETE /members/:id": { access: "admin", param: "{memberId}" },
  "POST /members/:id/resend": { access: "admin", param: "{memberId}" },
  "POST /members/:id/erase": { access: "admin", param: "{memberId}" },

  "GET /deletion-requests": { access: "admin" },
  "POST /stays/:id/deletion-request": { access: "staff", param: "{stayId}" },
  "DELETE /stays/:id/deletion-request": { access: "admin", param: "{stayId}" },
  "POST /stays/:id/erase": { access: "admin", param: "{stayId}" },

  "GET /spaces": { access: "staff" },
  "POST /spaces": { access: "admin", body: { name: "201", kind: "room", capacity: 2 } },
  "GET /spaces/:id": { access: "staff", param: "{roomId}" },
  "GET /spaces/:id/departure": { access: "staff", param: "{roomId}", query: { checkInAt: STAY_DATES.checkInAt } },
  "PATCH /spaces/:id": { access: "admin", param: "{roomId}", body: { capacity: 3 } },
  "DELETE /spaces/:id": { access: "admin", param: "{roomId}" },

  "GET /devices": { access: "staff", query: { spaceId: "{roomId}" } },
  "POST /devices": { access: "admin", body: { spaceId: "{roomId}", gatewayDeviceId: "light-101", type: "light" } },
  "GET /devices/discovered": { access: "admin" },
  "GET /devices/:id": { access: "staff", param: "{deviceId}" },
  "PATCH /devices/:id": { access: "admin", param: "{deviceId}", body: { spaceId: "{roomId}" } },
  "DELETE /devices/:id": { access: "admin", param: "{deviceId}" },
  "POST /devices/:id/commands": {
    access: "staff",
    param: "{thermostatId}",
    body: { action: "set_temperature", params: { temperatureC: 20, reason: "maintenance" } },
  },
  "GET /devices/:id/guests": { access: "staff", param: "{deviceId}" },

  "GET /stays": { access: "staff" },
  "POST /stays": {
    access: "staff",
    body: { ...STAY_DATES, roomId: "{roomId}", guestName: "Elena Rossi", guestPhone: "+447700900142" },
  },
  "GET /stays/overlapping": { access: "staff", query: { ...STAY_DATES, excludedStayId: "{stayId}" } },
  "GET /stays/:id": { access: "staff", param: "{stayId}" },
  "PATCH /stays/:id": { access: "staff", param: "{stayId}", body: { roomId: "{roomId}" } },
  "GET /stays/:id/warnings": { access: "staff", param: "{stayId}" },
  "POST /stays/:id/check-in": { access: "staff", param: "{stayId}" },
  "POST /stays/:id/check-out": { access: "staff", param: "{stayId}" },
  "POST /stays/:id/cancel": { access: "staff", param: "{stayId}" },
  "POST /stays/:id/guest-link/reset": { access: "staff", param: "{stayId}" },

  "GET /early-requests": { access: "staff", query: { stayId: "{stayId}" } },
  "POST /early-requests": { access: "staff", body: { stayId: "{stayId}", requestedTime: "{requestedTime}" } },
  "GET /early-requests/counts": { access: "staff" },
  "GET /early-requests/:id": { access: "staff", param: "{earlyRequestId}" },
  "PATCH /early-requests/:id": {
    access: "staff",
    param: "{earlyRequestId}",
    body: { status: "approved", roomId: "{roomId}" },
  },
  "GET /early-requests/:id/alternative-rooms": { access: "staff", param: "{earlyRequestId}" },
  "POST /stays/:id/early-invitation": { access: "staff", param: "{stayId}" },

  "GET /keycodes": { access: "staff", query: { stayId: "{stayId}" } },
  "POST /keycodes": { access: "staff", body: { stayId: "{stayId}", spaceIds: ["{roomId}"], channels: ["sms"] } },
  "GET /keycodes/:id": { access: "staff", param: "{keycodeId}" },
  "DELETE /keycodes/:id": { access: "staff", param: "{keycodeId}" },
  "POST /keycodes/:id/resend": { access: "staff", param: "{keycodeId}", body: { channels: ["sms"] } },
  "GET /stays/:id/keycode-options": { access: "staff", param: "{stayId}" },

  "GET /grants": { access: "staff", query: { stayId: "{stayId}" } },
  "PATCH /grants": { access: "staff", body: { stayId: "{stayId}", deviceIds: ["{deviceId}"], allowed: true } },

  "GET /stays/:id/messages": { access: "staff", param: "{stayId}" },
  "GET /stays/:id/message-previews": { access: "staff", param: "{stayId}", query: { event: "keycode_issued" } },
  "POST /messages/:id/resend": { access: "staff", param: "{messageId}" },
  "GET /templates": { access: "admin" },
  "PATCH /templates/:id": { access: "admin", param: "{templateId}", body: { enabled: true } },

  "GET /operations": { access: "staff", query: OPERATION_FILTER },
  "GET /operations.csv": { access: "staff", query: OPERATION_FILTER },
  "GET /operations/count": { access: "staff", query: OPERATION_FILTER },
  "GET /operations/outages": { access: "staff", query: OUTAGE_FILTER },
  "GET /operations/actors": { access: "staff" },
  "GET /operations/stream": { access: "staff" },
  "GET /operations/:id": { access: "staff", param: "{operationId}" },
  "POST /operations/verifications": { access: "admin" },
  "GET /operations/verifications/latest": { access: "staff" },

  "GET /dashboard": { access: "staff" },
  "GET /alerts": { access: "staff" },
};
