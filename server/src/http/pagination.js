// Lists use keyset pagination: a cursor is the last row's sort key, as base64url JSON.
import { MAX_PAGE_SIZE } from '@dawnstall/domain/limits';
import { z } from '@hono/zod-openapi';
import { idSchema, isPrintableText } from './schemas.js';

const DEFAULT_PAGE_SIZE = 50;
const MAX_SEARCH_KEY_LENGTH = 400;

function decodeCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

/** Returns the schema of `limit` and `cursor`. The parsed `cursor` is the sort key as an array. */
export function createPageQuerySchema(sortKeySchemas) {
  return z.object({
    limit: z.coerce
      .number()
      .int()
      .min(1)
      .max(MAX_PAGE_SIZE)
      .default(DEFAULT_PAGE_SIZE),
    cursor: z
      .string()
      .transform(decodeCursor)
      .pipe(z.tuple(sortKeySchemas))
      .optional(),
  });
}

export function createPageSchema(itemSchema) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

/** Builds a page from `rows`, which were read with `LIMIT limit + 1`. */
export function createPage(rows, limit, getSortKey) {
  const items = rows.slice(0, limit);
  const nextCursor =
    rows.length > limit
      ? Buffer.from(JSON.stringify(getSortKey(items.at(-1)))).toString(
          'base64url',
        )
      : null;
  return { items, nextCursor };
}

/** The query of a list that is sorted by `searchKey`, then `id`. */
export const namePageQuerySchema = createPageQuerySchema([
  z.string().max(MAX_SEARCH_KEY_LENGTH).refine(isPrintableText),
  idSchema,
]);
