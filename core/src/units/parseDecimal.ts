const DECIMAL_PATTERN = /^-?(\d+(\.\d*)?|\.\d+)$/;

/** Parses a typed number with a decimal point or comma. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  // NFKC maps the full-width digits of East Asian keyboards to ASCII.
  const normalizedText = text.normalize('NFKC').trim().replace(',', '.');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}
