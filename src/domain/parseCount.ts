/** The zero of the Arabic-Indic, Persian, Devanagari, Bengali, Thai and full-width digits. */
const ZERO_CODES = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0xff10];

export function toAsciiDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zeroCode = ZERO_CODES.find((zero) => code >= zero && code <= zero + 9);
  return zeroCode === undefined ? character : String(code - zeroCode);
}

/** Parses a whole number typed on any language's keypad. Returns null for anything else. */
export function parseCount(text: string): number | null {
  const digits = Array.from(text.trim(), toAsciiDigit).join('');
  return /^\d{1,9}$/.test(digits) ? Number(digits) : null;
}
