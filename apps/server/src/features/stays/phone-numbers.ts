import { foldFullWidth, foldPunctuation } from "@innlatch/domain";
import {
  formatIncompletePhoneNumber,
  isSupportedCountry,
  parseDigits,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type ValidatePhoneNumberLengthResult,
} from "libphonenumber-js";
import { ValidationError } from "../../http/errors";

const PHONE_SEARCH_PATTERN = /^[\d\s+()./-]+$/;
/** Shorter digit strings are treated as room numbers only. */
const MIN_SEARCH_DIGIT_COUNT = 4;
/** "+", "00" or both, after an optional bracket or the apostrophe that marks a spreadsheet cell as text. */
const INTERNATIONAL_PREFIX_PATTERN = /^['([]?\s*(\+\s*00|\+|00)/;

const ERROR_MESSAGES: Record<ValidatePhoneNumberLengthResult, string> = {
  INVALID_COUNTRY: "Start with a valid country code, like +44 7700 900123.",
  NOT_A_NUMBER: "Enter only the number, without letters or symbols.",
  TOO_SHORT: "That isn't a complete phone number. Check the digits.",
  TOO_LONG: "That's too many digits for one phone number.",
  INVALID_LENGTH: "That number has a digit too many or too few.",
};

function toAsciiPhoneText(text: string): string {
  return foldPunctuation(foldFullWidth(text))
    .replace(/\p{Nd}/gu, (digit) => parseDigits(digit) || digit)
    .replace(/^tel:\s*|[,;]$/gi, "");
}

/**
 * Converts a number as people type it to E.164.
 * `countryCode` applies to national formats, and `field` is the key in the 422 field map.
 */
export function normalizePhoneNumber(text: string, countryCode: string | null, field: string): string {
  const defaultCountry = countryCode !== null && isSupportedCountry(countryCode) ? countryCode : undefined;
  const asciiText = toAsciiPhoneText(text);
  const internationalText = asciiText.replace(INTERNATIONAL_PREFIX_PATTERN, "+");
  // The second candidate covers a country whose own international prefix is longer, such as Australia's 0011.
  for (const candidate of [internationalText, asciiText]) {
    const phoneNumber = parsePhoneNumberFromString(candidate, { defaultCountry, extract: false });
    if (phoneNumber?.isPossible()) {
      return phoneNumber.number;
    }
  }
  const cause = validatePhoneNumberLength(internationalText, defaultCountry) ?? "INVALID_LENGTH";
  throw new ValidationError(`${field} is not a possible number for countryCode ${countryCode ?? "null"}: ${cause}`, {
    [field]: ERROR_MESSAGES[cause],
  });
}

/** Groups the digits of an E.164 number as its country does: "+44 7700 900142". */
export function formatPhoneNumber(phoneNumber: string | null): string | null {
  return phoneNumber === null ? null : formatIncompletePhoneNumber(phoneNumber);
}

/** The digits to find in an E.164 number, or null when `search` is not part of a phone number. */
export function getPhoneSearchDigits(search = ""): string | null {
  const asciiText = toAsciiPhoneText(search);
  const digits = parseDigits(asciiText.replace("(0)", ""));
  // Leading zeros are a trunk or international prefix, which E.164 omits.
  const significantDigits = digits.length > MIN_SEARCH_DIGIT_COUNT ? digits.replace(/^00?/, "") : digits;
  return PHONE_SEARCH_PATTERN.test(asciiText) && digits.length >= MIN_SEARCH_DIGIT_COUNT ? significantDigits : null;
}
