import {
  formatIncompletePhoneNumber,
  isSupportedCountry,
  parseDigits,
  parsePhoneNumberFromString,
} from "libphonenumber-js";
import { ValidationError } from "../../http/errors";

const PHONE_SEARCH_PATTERN = /^[\d\s+()./\u2010-\u2015-]+$/;
/** Shorter digit strings are treated as room numbers only. */
const MIN_SEARCH_DIGIT_COUNT = 4;

/** Converts a number as people type it to E.164. `countryCode` applies to national formats. */
export function normalizePhoneNumber(text: string, countryCode: string | null): string {
  const defaultCountry = countryCode !== null && isSupportedCountry(countryCode) ? countryCode : undefined;
  const internationalText = text.replace(/^tel:\s*/i, "").replace(/^\(?\s*(00|\+)/, "+");
  const phoneNumber = parsePhoneNumberFromString(internationalText, { defaultCountry, extract: false });
  if (phoneNumber?.isPossible()) {
    return phoneNumber.number;
  }
  const lacksCountry = defaultCountry === undefined && !internationalText.startsWith("+");
  throw new ValidationError(`guestPhone is not a possible number for countryCode ${countryCode ?? "null"}`, {
    guestPhone: lacksCountry
      ? "Start with the country code, like +44 7700 900123."
      : "That isn't a complete phone number. Check the digits.",
  });
}

/** Groups the digits of an E.164 number as its country does: "+44 7700 900142". */
export function formatPhoneNumber(phoneNumber: string | null): string | null {
  return phoneNumber === null ? null : formatIncompletePhoneNumber(phoneNumber);
}

/** The digits to find in an E.164 number, or null when `search` is not part of a phone number. */
export function getPhoneSearchDigits(search = ""): string | null {
  const digits = parseDigits(search.replace("(0)", ""));
  // Leading zeros are a trunk or international prefix, which E.164 omits.
  const significantDigits = digits.length > MIN_SEARCH_DIGIT_COUNT ? digits.replace(/^00?/, "") : digits;
  return PHONE_SEARCH_PATTERN.test(search) && digits.length >= MIN_SEARCH_DIGIT_COUNT ? significantDigits : null;
}
