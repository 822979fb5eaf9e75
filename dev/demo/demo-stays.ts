import type { StayStatus } from "@innlatch/domain";
import { getDemoTime } from "./demo-hotel";

export interface StayDefinition {
  roomName: string;
  guestName: string;
  status: StayStatus;
  /** Day offsets from today. */
  arrivalDay: number;
  departureDay: number;
  /** The common areas that the keycode lists besides the main entrance. A stay without this field has no keycode. */
  keycodeAreas?: string[];
  earlyRequest?: { time: string; decision?: "approved" | "declined" };
}

function defineStay(
  status: StayStatus,
  roomName: string,
  guestName: string,
  [arrivalDay, departureDay]: [number, number],
  details: Pick<StayDefinition, "keycodeAreas" | "earlyRequest"> = {},
): StayDefinition {
  return { status, roomName, guestName, arrivalDay, departureDay, ...details };
}

/** Room 101 has no stay, so that it is free for trying things. */
export function listStayDefinitions(): StayDefinition[] {
  // The departures and early requests of a morning move to tomorrow once today's check-out time is near.
  const nextMorning = new Date() < getDemoTime(0, "10:30") ? 0 : 1;
  const lastMorning = new Date() < getDemoTime(0, "06:00") ? -1 : 0;
  return [
    defineStay("checked_out", "102", "Henrik Olsen", [-6, -3], { keycodeAreas: [] }),
    defineStay("checked_out", "108", "Chloé Martin", [-4, -1], { keycodeAreas: ["Pool"] }),
    defineStay("checked_out", "203", "George Whitaker", [-5, -2], { keycodeAreas: ["Gym"] }),
    defineStay("checked_out", "204", "Hannah Becker", [-3, lastMorning], { keycodeAreas: [] }),
    defineStay("checked_out", "301", "Ravi Menon", [-2, lastMorning], { keycodeAreas: [] }),
    defineStay("cancelled", "207", "Isla Murray", [1, 3]),

    defineStay("in_house", "102", "Marco Bianchi", [-2, nextMorning], { keycodeAreas: [] }),
    defineStay("in_house", "103", "Aiko Tanaka", [-1, 3], { keycodeAreas: ["Pool"] }),
    defineStay("in_house", "106", "Priya Nair", [-3, nextMorning], { keycodeAreas: [] }),
    defineStay("in_house", "107", "Liam O'Connor", [-1, 2], { keycodeAreas: ["Bike store"] }),
    defineStay("in_house", "201", "Zainab Hussain", [-2, 2], { keycodeAreas: ["Pool", "Sauna"] }),
    defineStay("in_house", "202", "Jonas Weber", [-1, nextMorning], { keycodeAreas: [] }),
    defineStay("in_house", "203", "Elena Rossi", [-2, 2], { keycodeAreas: ["Gym"] }),
    defineStay("in_house", "206", "Mateo Álvarez", [-4, 1], { keycodeAreas: ["Gym"] }),
    defineStay("in_house", "303", "Grace Adeyemi", [-1, 4], { keycodeAreas: [] }),
    defineStay("in_house", "305", "Sven Karlsson", [-2, 1], { keycodeAreas: ["Sauna"] }),
    defineStay("in_house", "308", "Mei Lin Zhang", [-3, 3], { keycodeAreas: ["Gym", "Pool"] }),

    defineStay("booked", "108", "Tomasz Wójcik", [0, 2], { keycodeAreas: [] }),
    defineStay("booked", "208", "Kenji Mori", [0, 4], { keycodeAreas: ["Gym"] }),
    defineStay("booked", "301", "Amara Okafor", [0, 1]),
    defineStay("booked", "304", "Pierre Dubois", [0, 3]),
    defineStay("booked", "204", "Ines Carvalho", [nextMorning, 4], {
      keycodeAreas: [],
      earlyRequest: { time: "11:00" },
    }),
    defineStay("booked", "106", "Noah Berger", [nextMorning, 3], { keycodeAreas: [], earlyRequest: { time: "12:30" } }),
    defineStay("booked", "105", "Freya Lindqvist", [1, 3], {
      keycodeAreas: ["Sauna"],
      earlyRequest: { time: "12:00", decision: "approved" },
    }),
    defineStay("booked", "206", "Omar Haddad", [1, 6], { earlyRequest: { time: "09:00", decision: "declined" } }),
    defineStay("booked", "302", "Lucía Ferrer", [1, 2]),
    defineStay("booked", "205", "Daniel Kim", [2, 5]),
    defineStay("booked", "307", "Fatima El-Sayed", [4, 7]),
  ];
}
