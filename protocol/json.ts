import type { z } from 'zod';

/** Returns undefined if `text` is not JSON or does not satisfy `schema`. */
export function parseJson<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
	try {
		return schema.parse(JSON.parse(text));
	} catch {
		return undefined;
	}
}
