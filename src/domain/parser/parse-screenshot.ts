import type { RecognizedLine } from '@/domain/recognized-line';
import type { FieldDef, FieldValue, FieldValues } from '@tare/protocol/field';

import type { Match } from './note/findings';
import { interpretWords } from './note/interpret-terms';
import { listMentions } from './note/mentions/list-mentions';
import type { Mention } from './note/mentions/mention';
import { getNoteContext } from './note/note-context';
import { readTerms } from './note/read/read-terms';
import { readNote } from './note/read-note';
import { assignQuantities } from './note/score/assign-quantities';
import { listCandidates } from './note/score/list-candidates';
import { findDistance } from './note/score/list-conversions';
import { getTypedNumber } from './note/term';
import type { NoteOptions } from './parse-result';
import { classifyLines } from './screenshot/classify-lines';
import { listLayoutCues } from './screenshot/list-layout-cues';
import { listStatements } from './screenshot/list-statements';
import { removeOtherColumns } from './screenshot/other-measurements';
import { removeStatusBar } from './screenshot/remove-status-bar';

interface ParsedScreenshot {
	readonly values: FieldValues;
}

/** The second number of "Carbs: 190 / 275 g" is a goal. */
function isMeasuredValue(
	{ joint, term }: Mention,
	index: number,
	mentions: readonly Mention[],
): boolean {
	const previous = mentions[index - 1];
	return (
		joint !== 'operator' ||
		!previous?.links.some(({ isDirect }) => isDirect) ||
		getTypedNumber(term) < getTypedNumber(previous.term)
	);
}

/**
 * Reads the values of the visible `fields` from the recognised lines of a screenshot. Each value is
 * read with its caption as a short note, and all of them compete in one assignment.
 */
export function parseScreenshot(
	lines: readonly RecognizedLine[],
	fields: readonly FieldDef[],
	options: NoteOptions,
): ParsedScreenshot {
	const context = getNoteContext(fields, options);
	const statements = listStatements(
		removeOtherColumns(classifyLines(removeStatusBar(lines), context)),
		context,
	);
	const wordMatches: Match[] = [];
	const readings = statements.map((statement) => {
		const note = readNote(statement.text, context.language);
		const { terms, matches } = interpretWords(readTerms(note, context), note, context);
		const layoutCues = listLayoutCues(statement, statements);
		const mentions = listMentions(terms, context)
			.filter(isMeasuredValue)
			.map((mention) => ({
				...mention,
				cues: mention.cues.concat(layoutCues),
				unlabelledCues: [],
			}));
		if (statement.label !== undefined || statement.unknownWordCount === 0)
			wordMatches.push(...matches);
		return { mentions, tokens: note.tokens };
	});
	const distance = findDistance(readings.flatMap(({ mentions }) => mentions));
	const candidateLists = readings.flatMap(({ mentions, tokens }) =>
		listCandidates(mentions, tokens, context, distance),
	);

	const values: Record<string, FieldValue> = {};
	for (const { fieldId, value } of wordMatches.concat(assignQuantities(candidateLists).matches))
		values[fieldId] ??= value;
	return { values };
}
