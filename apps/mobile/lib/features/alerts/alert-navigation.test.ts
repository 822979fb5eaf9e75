import { getAlertHref } from "./alert-navigation";

it.each([
  [{ type: "low_battery", deviceId: "lock" }, "/devices/lock"],
  [{ type: "device_offline", affectedCount: 9 }, "/devices?filter=offline"],
  [{ type: "gateway_offline" }, "/gateway"],
  [{ type: "keycode_not_installed", deviceId: "lock", stayId: "stay" }, "/stays/stay"],
  [{ type: "keycode_not_installed", deviceId: "lock", stayId: "stay", affectedCount: 4 }, "/devices/lock"],
  [{ type: "keycode_suspended", deviceId: "lock", stayId: "stay", affectedCount: 2 }, "/stays/stay"],
  [{ type: "message_failed", stayId: "stay" }, "/stays/stay"],
  [{ type: "early_request", stayId: "stay" }, "/early-requests"],
])("maps %j to %s", (target, expectedHref) => {
  expect(getAlertHref({ deviceId: null, stayId: null, affectedCount: 1, ...target })).toBe(expectedHref);
});
