import { utf8 } from '@scure/base';
import { z } from 'zod';

import { fieldValueSchema } from '../field';
import { parseJson } from '../json';
import { timestampSchema } from '../primitives';
import { MAX_ANSWER_POINT_COUNT } from './limits';

const answerPointSchema = z.object({ measuredAt: timestampSchema, value: fieldValueSchema });
const answerSchema = z.array(answerPointSchema).max(MAX_ANSWER_POINT_COUNT);

/** One value of the requested field, in the community topic's unit. */
export type AnswerPoint = Readonly<z.infer<typeof answerPointSchema>>;

/** Returns an answer's plaintext. Properties other than `measuredAt` and `value` are dropped. */
export function encodeAnswer(points: readonly AnswerPoint[]): Uint8Array {
	return utf8.decode(JSON.stringify(answerSchema.parse(points)));
}

/** Returns undefined if `plaintext` is not a valid answer. */
export function decodeAnswer(plaintext: Uint8Array): AnswerPoint[] | undefined {
	return parseJson(plaintext, answerSchema);
}
