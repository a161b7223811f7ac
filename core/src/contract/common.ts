import { z } from 'zod';

export const idSchema = z.uuid().toLowerCase();

/** An ISO 8601 instant, such as 2027-03-10T10:30:00Z. */
export const instantSchema = z.iso.datetime({ offset: true });

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'Unknown time zone');

/**
 * Trimmed user text, whose length counts code points. PostgreSQL can store neither NUL, which is
 * rejected, nor half of a surrogate pair, which becomes U+FFFD.
 */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .overwrite((text) => text.replace(/[\uD800-\uDFFF]/gu, '\uFFFD'))
    .min(minLength)
    .max(maxLength)
    .refine((text) => !text.includes('\0'), 'Text must not contain the NUL character');
}

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(itemSchema) });
}

/** The query of a list that is paged by instant and id, newest first. */
export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .transform((cursor) => cursor.split('_'))
    .pipe(z.tuple([instantSchema, idSchema]))
    .optional()
    .describe('The cursor of the previous page'),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; cursor: z.ZodNullable<z.ZodString> }> {
  return createListSchema(itemSchema).extend({
    cursor: z.string().nullable().describe('Requests the next, older page; null on the last page'),
  });
}

export const errorResponseSchema = z.object({
  code: z.string().describe('Stable snake_case identifier of the cause'),
  message: z.string(),
  retryAfterMs: z.number().optional().describe('Present when code is rate_limited'),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** The body of a 204 response. */
export const noContentSchema = z.undefined().describe('No content');
