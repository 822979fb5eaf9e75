import { expect, it } from "vitest";
import { HOUR_MS } from "./date-arithmetic";
import { formatInstant } from "./hotel-time";
import { createInstantFormatter } from "./instant-formatter";

const INSTANTS_OF_A_YEAR = Array.from(
  { length: 1800 },
  (_, index) => new Date(Date.UTC(2027, 0) + index * 5 * HOUR_MS + index),
);

it.each(["Europe/London", "America/St_Johns", "Australia/Lord_Howe", "Asia/Kathmandu"])(
  "agrees with formatInstant throughout a year in %s",
  (timeZone) => {
    const texts = INSTANTS_OF_A_YEAR.map(createInstantFormatter(timeZone));

    expect(texts).toEqual(INSTANTS_OF_A_YEAR.map((instant) => formatInstant(instant, timeZone)));
  },
);
