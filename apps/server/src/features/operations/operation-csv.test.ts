import { parse } from "csv-parse/sync";
import { expect, it } from "vitest";
import { createInstantFormatter } from "../../time/instant-formatter";
import { CSV_HEADER, formatCsvRows } from "./operation-csv";

function exportCheckIn(guestName) {
  const row = {
    id: "7",
    at: new Date("2027-06-10T13:05:00Z"),
    action: "check_in",
    params: { cause: "keypad_entry" },
    result: "done",
    error: null,
    actorType: "guest",
    actorName: guestName,
    deviceName: null,
    spaceName: "203",
    spaceKind: "room",
    guestName,
    keycodeLast2: "07",
    memberName: null,
  };
  const text = CSV_HEADER + formatCsvRows([row], createInstantFormatter("Europe/Warsaw"));
  // LibreOffice splits at all three delimiters by default.
  return parse(text, { bom: true, columns: true, delimiter: [",", ";", "\t"] })[0];
}

it("writes names and the hotel's time with its offset", () => {
  expect(exportCheckIn("Elena Rossi")).toMatchObject({
    Time: "2027-06-10T15:05:00.000+02:00",
    Event: "Elena Rossi checked in to Room 203",
    User: "Elena Rossi's keycode",
    "Room or area": "Room 203",
    Device: "",
    Keycode: "••••07",
  });
});

it.each(["Tomasz Wójcik 王 🙂", "Rossi, Elena", 'Elena "Lena" Rossi', "Two\nlines", "Two\r\nlines", "Rossi;=1+1"])(
  "keeps the name %j in one cell",
  (guestName) => {
    expect(exportCheckIn(guestName).Guest).toBe(guestName);
  },
);

it.each(["=1+1", "+1+1", "-1+1", "@SUM(A1)", "＝1+1"])("keeps the name %s as text in every column", (guestName) => {
  const record = exportCheckIn(guestName);

  expect(record.Guest).toBe(`'${guestName}`);
  expect(Object.values(record).filter((cell) => cell.startsWith(guestName))).toEqual([]);
});
