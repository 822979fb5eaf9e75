import { listTimeZoneOptions } from "./time-zone-options";

const TIME_ZONES = [
  {
    name: "America/New_York",
    aliases: [],
    countryName: "United States",
    mainCities: ["Queens"],
    utcOffsetMinutes: -300,
  },
  {
    name: "Asia/Kolkata",
    aliases: ["Asia/Calcutta"],
    countryName: "India",
    mainCities: ["Mumbai"],
    utcOffsetMinutes: 330,
  },
];

it("labels each zone with its city and UTC offset", () => {
  const labels = listTimeZoneOptions(TIME_ZONES, "").map(({ label }) => label);

  expect(labels).toEqual(["New York (UTC−5)", "Kolkata (UTC+5:30)"]);
});

it("lists the zone of a selected alias first, with the alias as its value", () => {
  const [firstOption] = listTimeZoneOptions(TIME_ZONES, "Asia/Calcutta");

  expect(firstOption).toMatchObject({ value: "Asia/Calcutta", description: "India · Mumbai" });
});
