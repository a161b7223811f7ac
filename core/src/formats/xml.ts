import { escapeUTF8 } from 'entities/escape';

/** Everything outside XML 1.0's Char production, which not even a character reference may name. */
const FORBIDDEN_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Makes any text safe as element content or as an attribute value. */
export function escapeXmlText(text: string): string {
  return escapeUTF8(text.replace(FORBIDDEN_CHARACTERS, ''));
}
