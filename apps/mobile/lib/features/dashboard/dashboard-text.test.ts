import { formatBarLabel, formatDeviceStatus, formatTimeOfDayGreeting } from "./dashboard-text";

it.each([
  ["04:59", "Good evening"],
  ["05:00", "Good morning"],
  ["12:00", "Good afternoon"],
  ["18:00", "Good evening"],
])("greets at %s hotel time with %s", (time, expectedGreeting) => {
  expect(formatTimeOfDayGreeting(`2027-06-11T${time}:00.000+09:00`)).toBe(expectedGreeting);
});

it.each([
  [0, 0, true, "No devices yet"],
  [1, 0, true, "1 device online"],
  [96, 2, true, "94 of 96 devices online"],
  [96, 2, false, "96 devices"],
])(
  "formats %i devices with %i offline and isGatewayConnected %s",
  (deviceCount, offlineDeviceCount, isGatewayConnected, expectedText) => {
    expect(formatDeviceStatus({ deviceCount, offlineDeviceCount }, isGatewayConnected)).toBe(expectedText);
  },
);

it.each([
  [640.2, 999.4, "640.2"],
  [999.96, 999.96, "1,000"],
  [640.2, 1312, "640"],
  [1312, 1312, "1,312"],
])("labels a bar of %d kWh with maxKwh %d as %s", (kwh, maxKwh, expectedLabel) => {
  expect(formatBarLabel(kwh, maxKwh)).toBe(expectedLabel);
});
