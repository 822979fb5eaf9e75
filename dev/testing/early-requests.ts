import type {
  CreatePropertyBody,
  CreateStayBody,
  DecideEarlyRequestBody,
  EarlyRequest,
  Property,
  Space,
  StayDetail,
} from "@innlatch/contracts";
import { toHotelTime } from "@innlatch/server/time/hotel-time";
import type { AxiosResponse } from "axios";
import { getResponseData } from "./api-client";
import { createTestStay } from "./factories";
import type { ClientOwner } from "./queries";

type RoomOwner = ClientOwner & { property: Property; room: Space };

/** A fixed-offset zone in which it is now between `hour`:00 and `hour`:59, for tests that depend on the time of day. */
export function getTimeZoneAtHour(hour: number): CreatePropertyBody["timeZone"] {
  const offsetHours = ((hour - new Date().getUTCHours() + 36) % 24) - 12;
  // Etc zones have the opposite sign to their UTC offset.
  return offsetHours > 0 ? `Etc/GMT-${offsetHours}` : `Etc/GMT+${Math.abs(offsetHours)}`;
}

/** The hotel's local date-time at `timeOfDay` ("10:00"), `dayCount` days from today. */
export function getLocalTimeInDays({ property }: { property: Property }, dayCount: number, timeOfDay: string): string {
  return `${toHotelTime(new Date(), property.timeZone).plus({ days: dayCount }).toISODate()}T${timeOfDay}`;
}

/** A booked two-night stay that starts at the standard check-in time, `dayCount` days from today. */
export function createArrivingStay(
  hotel: RoomOwner,
  dayCount: number,
  overrides: Partial<CreateStayBody> = {},
): Promise<StayDetail> {
  return createTestStay(hotel, {
    guestName: "Ines Carvalho",
    checkInAt: getLocalTimeInDays(hotel, dayCount, hotel.property.standardCheckIn),
    checkOutAt: getLocalTimeInDays(hotel, dayCount + 2, hotel.property.checkOut),
    ...overrides,
  });
}

/** A booked stay that began yesterday and ends at the standard check-out time, `dayCount` days from today. */
export function createPrecedingStay(
  hotel: RoomOwner,
  dayCount: number,
  overrides: Partial<CreateStayBody> = {},
): Promise<StayDetail> {
  return createTestStay(hotel, {
    guestName: "Priya Nair",
    guestPhone: "+447700900377",
    checkInAt: getLocalTimeInDays(hotel, -1, hotel.property.standardCheckIn),
    checkOutAt: getLocalTimeInDays(hotel, dayCount, hotel.property.checkOut),
    ...overrides,
  });
}

/** createPrecedingStay, checked in. */
export async function createOccupyingStay(
  hotel: RoomOwner,
  dayCount: number,
  overrides: Partial<CreateStayBody> = {},
): Promise<StayDetail> {
  const stay = await createPrecedingStay(hotel, dayCount, overrides);
  return getResponseData(hotel.client.post<StayDetail>(`/stays/${stay.id}/check-in`));
}

/** Records a request for `timeOfDay` on the stay's arrival day. */
export function createTestEarlyRequest(
  { client }: ClientOwner,
  stay: { id: string; checkInAt: string },
  timeOfDay = "10:00",
): Promise<EarlyRequest> {
  const requestedTime = stay.checkInAt.replace(/T.+/, `T${timeOfDay}`);
  return getResponseData(client.post<EarlyRequest>("/early-requests", { stayId: stay.id, requestedTime }));
}

export function fetchEarlyRequest({ client }: ClientOwner, request: { id: string }): Promise<EarlyRequest> {
  return getResponseData(client.get<EarlyRequest>(`/early-requests/${request.id}`));
}

/** The default decision approves the requested time. */
export function sendEarlyDecision(
  { client }: ClientOwner,
  request: { id: string },
  body: Partial<DecideEarlyRequestBody> = {},
): Promise<AxiosResponse<EarlyRequest>> {
  return client.patch<EarlyRequest>(`/early-requests/${request.id}`, { status: "approved", ...body });
}
