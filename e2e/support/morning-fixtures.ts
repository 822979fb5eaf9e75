import { createTestHotel, getTimeZoneAtHour } from "@innlatch/dev/testing";
import { test as baseTest } from "./fixtures";

/** The same fixtures, with a `hotel` at which it is now between 09:00 and 10:00. */
export const test = baseTest.extend({
  hotel: async ({ backend }, use) => {
    const hotel = await createTestHotel(backend, { timeZone: getTimeZoneAtHour(9) });
    await use(hotel);
    await backend.gateways.stopGateway(hotel.property.id);
  },
});
