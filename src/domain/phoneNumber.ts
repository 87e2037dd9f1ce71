// Format characters, such as the direction marks around a number copied from a contacts app.
const INVISIBLE_CHARACTERS = /\p{Cf}/gu;
// Whitespace, periods, every Unicode dash and the minus sign.
const SEPARATORS = /[\s.\p{Pd}\u2212]/gu;
// The trunk prefix "(0)" is not dialed after a country code, as in "+44(0)20" or "(0044)(0)20".
const TRUNK_PREFIX = /^(\(?(?:\+|00|011)\d{1,3}\)?)\(0\)/;
// From a three-digit short code to the 15 digits of E.164.
const DIALABLE_NUMBER = /^\+?\d{3,15}$/;

/** The number for display: as it was typed, without invisible or compatibility characters. */
export function normalizePhoneNumber(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim();
}

/**
 * Returns the digits of `text` with an optional leading `+`, which are safe in a `tel:` or `sms:`
 * URL. Returns null if `text` contains anything else, because dropping it could dial another number.
 */
export function parsePhoneNumber(text: string): string | null {
  const dialableNumber = normalizePhoneNumber(text)
    .replace(SEPARATORS, '')
    .replace(TRUNK_PREFIX, '$1')
    .replace(/[()]/g, '');
  return DIALABLE_NUMBER.test(dialableNumber) ? dialableNumber : null;
}
