const MAX_LINE_OCTETS = 75;

/** 20270122T180000, from a local or a UTC millisecond value. */
export function formatIcsDateTime(ms: number): string {
  return new Date(ms).toISOString().slice(0, 19).replace(/[-:]/g, '');
}

/** RFC 5545 section 3.3.11. Control characters other than tab and line feed are not allowed. */
export function escapeIcsText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n?|\n/g, '\\n')
    .replace(/[\u0000-\u0008\u000b-\u001f\u007f]/g, '');
}

function countUtf8Octets(character: string): number {
  if (character.length === 2) return 4;
  const codePoint = character.charCodeAt(0);
  if (codePoint < 0x80) return 1;
  return codePoint < 0x800 ? 2 : 3;
}

/** Folds at 75 octets, never inside a code point. */
export function foldIcsLine(line: string): string {
  let folded = '';
  let octetCount = 0;
  for (const character of line) {
    const characterOctets = countUtf8Octets(character);
    if (octetCount + characterOctets > MAX_LINE_OCTETS) {
      folded += '\r\n ';
      octetCount = 1;
    }
    folded += character;
    octetCount += characterOctets;
  }
  return folded;
}
