import { listTimeZoneOptions } from "./time-zone-options";

const TIME_ZONES = [
  {
    name: "America/New_York",
    aliases: [],
    commonName: "Eastern Time",
    abbreviation: "EST",
    countryName: "United States",
    mainCities: ["Queens"],
    utcOffsetMinutes: -300,
  },
  {
    name: "Asia/Kolkata",
    aliases: ["Asia/Calcutta"],
    commonName: "India Time",
    abbreviation: "IST",
    countryName: "India",
    mainCities: ["Mumbai"],
    utcOffsetMinutes: 330,
  },
];

it("labels each zone with its city and UTC offset", () => {
  const labels = listTimeZoneOptions(TIME_ZONES, "").map(({ label }) => label);

  expect(labels).toEqual(["New York (UTC−5)", "Kolkata (UTC+5:30)"]);
});

it("describes a zone by its common name, abbreviation, country and cities", () => {
  const [firstOption] = listTimeZoneOptions(TIME_ZONES, "");

  expect(firstOption.description).toBe("Eastern Time (EST)\nUnited States · Queens");
});

it("lists the zone of a selected alias first, with the alias as its value", () => {
  const [firstOption] = listTimeZoneOptions(TIME_ZONES, "Asia/Calcutta");

  expect(firstOption).toMatchObject({ value: "Asia/Calcutta", label: "Kolkata (UTC+5:30)" });
});
