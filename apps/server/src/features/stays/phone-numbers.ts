import { foldFullWidth, foldPunctuation } from "@innlatch/domain";
import {
  formatIncompletePhoneNumber,
  isSupportedCountry,
  Metadata,
  parseDigits,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type CountryCode,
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

/** Whether `text` starts with the prefix that `country` dials for international calls, such as Australia's 0011. */
function hasDialingPrefix(text: string, country: CountryCode): boolean {
  const metadata = new Metadata();
  metadata.selectNumberingPlan(country);
  const prefixPattern = metadata.numberingPlan?.IDDPrefix();
  return prefixPattern !== undefined && new RegExp(`^(${prefixPattern})[1-9]`).test(parseDigits(text));
}

/**
 * Converts a number as people type it to E.164.
 * `countryCode` applies to national formats, and `field` is the key in the 422 field map.
 */
export function normalizePhoneNumber(text: string, countryCode: string | null, field: string): string {
  const defaultCountry = countryCode !== null && isSupportedCountry(countryCode) ? countryCode : undefined;
  const asciiText = toAsciiPhoneText(text);
  const internationalText = asciiText.replace(INTERNATIONAL_PREFIX_PATTERN, "+");
  // Such a prefix can also be read as 00 and a country code: in South Korea, 0086 is both 008 6… and 00 86….
  const isAmbiguous = defaultCountry !== undefined && hasDialingPrefix(asciiText, defaultCountry);
  const candidates = (isAmbiguous ? [asciiText, internationalText] : [internationalText])
    .flatMap((candidateText) => parsePhoneNumberFromString(candidateText, { defaultCountry, extract: false }) ?? [])
    .filter((candidate) => candidate.isPossible());
  const validCandidates = candidates.filter((candidate) => candidate.isValid());
  const bestCandidates = validCandidates.length > 0 ? validCandidates : candidates;
  const [phoneNumber, otherPhoneNumber] = new Set(bestCandidates.map((candidate) => candidate.number));
  if (otherPhoneNumber !== undefined) {
    throw new ValidationError(`${field} has two readings for countryCode ${countryCode ?? "null"}`, {
      [field]: "That could be two different numbers. Start with + and the country code.",
    });
  }
  if (phoneNumber !== undefined) {
    return phoneNumber;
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
