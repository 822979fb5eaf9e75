import type {
  Alert,
  DashboardSummary,
  Device,
  Grant,
  MessageLog,
  Operation,
  PropertyMember,
  Space,
  StayDetail,
  Template,
  Verification,
} from "@innlatch/contracts";
import { TEST_MEMBERSHIP, TEST_PROPERTY } from "./fixtures";
import { createJuneInstant, createStayFixture } from "./stay-fixtures";

const propertyId = TEST_PROPERTY.id;
const EVENT_TIME = createJuneInstant(10, "09:00");

export const TEST_STAY: StayDetail = {
  ...createStayFixture(),
  guestUrl: "https://innlatch.example/g/token",
  formattedGuestPhone: "+44 7700 900142",
};

export const TEST_ROOM: Space = {
  id: TEST_STAY.roomId,
  propertyId,
  name: TEST_STAY.roomName,
  kind: "room",
  floor: 0,
  capacity: 2,
  isDefaultKeycodeSpace: false,
  deviceCount: 3,
  lockCount: 1,
  currentStay: TEST_STAY,
};

const ROOM_FIELDS = { spaceId: TEST_ROOM.id, spaceName: TEST_ROOM.name, spaceKind: TEST_ROOM.kind };

const TEST_LOCK: Device = {
  ...ROOM_FIELDS,
  id: "lock-1",
  propertyId,
  gatewayDeviceId: "lock-101",
  name: "Door",
  type: "lock",
  online: true,
  batteryPct: 0,
  rssiDbm: -81,
  state: { isLocked: true },
  lastSeenAt: EVENT_TIME,
  activeKeycodeCount: 1,
  currentStay: TEST_STAY,
};

const LOCK_FIELDS = { deviceId: TEST_LOCK.id, deviceName: TEST_LOCK.name, deviceType: TEST_LOCK.type };

export const TEST_DEVICES: Device[] = [
  TEST_LOCK,
  { ...TEST_LOCK, id: "light-1", name: "Lamp", type: "light", batteryPct: null, state: { isOn: false } },
  {
    ...TEST_LOCK,
    id: "thermostat-1",
    name: "Thermostat",
    type: "thermostat",
    state: { temperatureC: 21, ambientTemperatureC: 19.5 },
  },
];

export const TEST_GRANT: Grant = {
  ...ROOM_FIELDS,
  ...LOCK_FIELDS,
  id: null,
  stayId: TEST_STAY.id,
  isDeviceOnline: true,
  allowed: true,
  grantAllowed: null,
  updatedBy: null,
  updatedByName: null,
  updatedAt: null,
  lastUsedAt: null,
  lockSyncStatus: "scheduled",
  lockSyncError: null,
};

export const TEST_TEMPLATE: Template = {
  id: "template-1",
  propertyId,
  event: "keycode_issued",
  channel: "email",
  subject: "Your code for {property}",
  body: "Dear {guest_name}, your code is {code}.",
  enabled: true,
  defaultText: { subject: "Your code", body: "Your code is {code}." },
  sampleGuestUrl: "https://innlatch.example/g/sample",
};

export const TEST_MESSAGE: MessageLog = {
  id: "message-1",
  stayId: TEST_STAY.id,
  templateId: TEST_TEMPLATE.id,
  keycodeId: "keycode-1",
  event: "keycode_issued",
  channel: "sms",
  to: TEST_STAY.guestPhone,
  status: "failed",
  error: "rejected",
  at: EVENT_TIME,
  isResendable: true,
};

export const TEST_OPERATION: Operation = {
  ...ROOM_FIELDS,
  ...LOCK_FIELDS,
  id: "1",
  propertyId,
  action: "unlock",
  kind: "command",
  params: {},
  result: "failed",
  error: "timeout",
  at: EVENT_TIME,
  finishedAt: EVENT_TIME,
  actorType: "member",
  actorId: TEST_MEMBERSHIP.id,
  actorName: TEST_MEMBERSHIP.name,
  stayId: TEST_STAY.id,
  guestName: TEST_STAY.guestName,
  keycodeId: null,
  keycodeLast2: null,
  memberName: null,
  previousSpaceName: null,
};

export const TEST_VERIFICATION: Verification = {
  isValid: true,
  verifiedAt: EVENT_TIME,
  checkedCount: 12_480,
  invalidCount: 0,
  violation: null,
  firstInvalidOperationId: null,
  precedingOperationId: null,
  isRunning: false,
  progress: 0,
};

export const TEST_MEMBER: PropertyMember = {
  id: "member-3",
  userId: "user-3",
  propertyId,
  role: "staff",
  name: "Jonas Weber",
  email: "jonas@example.com",
  active: true,
  joinedAt: EVENT_TIME,
  invitation: null,
  deletionRequestedAt: null,
};

export const TEST_ALERT: Alert = {
  ...LOCK_FIELDS,
  id: "alert-1",
  propertyId,
  type: "low_battery",
  stayId: null,
  raisedAt: EVENT_TIME,
  deviceName: "Room 101 door",
  guestName: null,
  roomName: null,
  occupantName: null,
  affectedCount: 1,
  referenceTime: null,
  params: { batteryPct: 0 },
};

export const TEST_DASHBOARD_SUMMARY: DashboardSummary = {
  date: "2027-06-11",
  roomCount: 1,
  hasStay: true,
  arrivalCount: 1,
  inHouseCount: 0,
  departureCount: 0,
  arrivalsWithoutKeycode: { count: 1, items: [TEST_STAY] },
  overdueDepartures: { count: 0, items: [] },
  noShows: { count: 0, items: [] },
  pendingEarlyRequestCount: 1,
  nextEarlyRequest: { roomName: TEST_ROOM.name, requestedTime: createJuneInstant(11, "10:00") },
  deviceCount: TEST_DEVICES.length,
  offlineDeviceCount: 0,
  lowBatteryLockCount: 1,
  weakSignalDeviceCount: TEST_DEVICES.length,
  activeKeycodeCount: 1,
  issuedTodayKeycodeCount: 0,
  energySavedKwh: 4.5,
  energyReadings: [
    { date: "2027-06-09", kwhBaseline: 20, kwhActual: null, kwhSaved: null },
    { date: "2027-06-10", kwhBaseline: 20, kwhActual: 22, kwhSaved: 0 },
    { date: "2027-06-11", kwhBaseline: 8, kwhActual: 3.5, kwhSaved: 4.5 },
  ],
  alertCount: 1,
  alerts: [TEST_ALERT],
};
