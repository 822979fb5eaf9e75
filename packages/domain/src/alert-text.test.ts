import { expect, it } from "vitest";
import { describeAlert } from "./alert-text";

const VALUES = {
  deviceName: "Gym door",
  guestName: "Ines",
  roomName: "204",
  occupantName: "Priya",
  affectedCount: 1,
  referenceTime: "2027-06-11T15:00",
  params: {},
};

it.each([
  [{ type: "low_battery", params: { batteryPct: 15 } }, "Low battery: Gym door", "Battery 15% · guest arrives 15:00"],
  [{ type: "low_battery", referenceTime: null }, "Low battery: Gym door", "Battery low"],
  [{ type: "device_offline", affectedCount: 12 }, "12 devices are offline", "Since 15:00"],
  [{ type: "gateway_offline", affectedCount: 0 }, "Gateway is offline", "Since 15:00"],
  [{ type: "gateway_offline" }, "Gateway is offline", "Since 15:00 · 1 keycode waiting"],
  [
    { type: "keycode_not_installed", params: { cause: "no_free_slot" } },
    "Keycode not on Gym door",
    "Ines · the lock is full",
  ],
  [
    { type: "keycode_not_removed", params: { cause: "lock_offline" } },
    "Old keycode still on Gym door",
    "Ines · the lock is offline",
  ],
  [
    { type: "keycode_suspended" },
    "Room 204 is still occupied",
    "Ines's keycode won't open it until Priya is checked out",
  ],
  [
    { type: "message_failed", params: { messageEvent: "keycode_issued", messageChannel: "email" } },
    "Keycode e-mail failed",
    "Ines · Room 204",
  ],
])("describes %j", (overrides, headline, detail) => {
  expect(describeAlert({ ...VALUES, ...overrides }, (instant) => instant.slice(-5))).toMatchObject({
    headline,
    detail,
  });
});
