import type { FieldDef } from '@tare/protocol/field';

import { interpretTerms, toParsedNote } from './note/interpret-terms';
import { getNoteContext } from './note/note-context';
import { readTerms } from './note/read/read-terms';
import { readNote } from './note/read-note';
import type { NoteOptions, ParsedNote } from './parse-result';

/** Reads one entry's values of the visible `fields` from free text. docs/manual/notations.md lists the notations. */
export function parseNote(
	text: string,
	fields: readonly FieldDef[],
	options: NoteOptions,
): ParsedNote {
	const context = getNoteContext(fields, options);
	const note = readNote(text, context.language);
	return toParsedNote(
		interpretTerms(readTerms(note, context), note, context),
		note,
		options.referenceTime,
	);
}
