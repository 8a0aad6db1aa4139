import { utf8toString } from '@exodus/bytes/utf8.js';
import type { z } from 'zod';

/**
 * Returns undefined if `source` is not JSON or does not satisfy `schema`. Bytes must be valid UTF-8:
 * replacement characters would triple their size after it has been checked.
 */
export function parseJson<Value>(
	source: string | Uint8Array,
	schema: z.ZodType<Value>,
): Value | undefined {
	try {
		return schema.parse(JSON.parse(typeof source === 'string' ? source : utf8toString(source)));
	} catch {
		return undefined;
	}
}
