import type { RecognizedLine } from '@/domain/recognized-line';
import type { FieldDef, FieldValues } from '@tare/protocol/field';

import { parseNote } from './parse-note';
import type { ParseOptions } from './parse-result';

export interface ParsedScreenshot {
	readonly values: FieldValues;
}

export function parseScreenshot(
	lines: readonly RecognizedLine[],
	fields: readonly FieldDef[],
	options: ParseOptions,
): ParsedScreenshot {
	const sortedLines = [...lines].sort((first, second) => first.frame.top - second.frame.top);
	return {
		values: parseNote(sortedLines.map(({ text }) => text).join('\n'), fields, options).values,
	};
}
