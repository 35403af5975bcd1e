/** The complement of XML 1.0's `Char` production. Not even a character reference can encode these. */
const FORBIDDEN_CHARACTER_PATTERN = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Escapes `text` as the content of an XML or HTML element. A character that XML forbids becomes a space. */
export function escapeMarkup(text: string): string {
  return text
    .replace(FORBIDDEN_CHARACTER_PATTERN, ' ')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}
