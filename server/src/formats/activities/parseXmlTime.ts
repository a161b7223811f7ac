const TIME_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(?::\d\d(?:\.\d+)?)?(Z|[+-]\d\d:?\d\d)?$/;

/** Returns whole Unix seconds, or NaN. A time without an offset is UTC, as GPX and TCX define. */
export function parseXmlTime(text = ''): number {
  const match = TIME_PATTERN.exec(text);
  return match ? Math.floor(Date.parse(match[1] ? text : `${text}Z`) / 1000) : NaN;
}
