import type { FieldDef } from '@tare/protocol/field';

import { assignTerms } from './note/assign-terms';
import { createNoteContext } from './note/note-context';
import { readTerms } from './note/read/read-terms';
import { suggestTime } from './note/suggest-time';
import type { ParsedNote, ParseOptions } from './parse-result';
import { tokenizeText } from './readers/tokenize-text';

/** Reads the values of the visible `fields` from free text. docs/notations.md lists the notations. */
export function parseNote(
	text: string,
	fields: readonly FieldDef[],
	options: ParseOptions,
): ParsedNote {
	const context = createNoteContext(fields, options);
	const terms = readTerms(tokenizeText(text), context);
	const assignments = assignTerms(terms, text, context);
	return {
		values: Object.fromEntries(assignments.map(({ fieldId, value }) => [fieldId, value])),
		matchRanges: assignments.map(({ fieldId, start, end, isConverted }) =>
			isConverted
				? { fieldId, start, end, conversionSource: text.slice(start, end) }
				: { fieldId, start, end },
		),
		timeSuggestion: suggestTime(terms, text, options.referenceTime),
	};
}
