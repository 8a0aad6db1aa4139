import type { RecognizedLine } from '@/domain/recognized-line';
import type { FieldDef, FieldValue, FieldValues } from '@tare/protocol/field';

import { assignTerms } from './note/assign-terms';
import { createNoteContext, type NoteContext } from './note/note-context';
import { readTerms } from './note/read/read-terms';
import type { ParseOptions } from './parse-result';
import { tokenizeText } from './readers/tokenize-text';
import { classifyLines } from './screenshot/classify-lines';
import { isMuchTaller } from './screenshot/frame-geometry';
import { listStatements, type Statement } from './screenshot/list-statements';
import { removeOtherColumns } from './screenshot/other-measurements';
import { removeStatusBar } from './screenshot/remove-status-bar';

interface ParsedScreenshot {
	readonly values: FieldValues;
}

/** Orders statements from the most to the least reliable. */
function compareStatements(first: Statement, second: Statement): number {
	const differsInSize =
		isMuchTaller(first.frame, second.frame) || isMuchTaller(second.frame, first.frame);
	const sizeOrder = differsInSize ? second.frame.height - first.frame.height : 0;
	return (
		Math.sign(second.labelWordCount) - Math.sign(first.labelWordCount) ||
		// Without labels, a large value with a foreign caption precedes a small axis tick.
		(first.labelWordCount === 0 ? sizeOrder : 0) ||
		first.unknownWordCount - second.unknownWordCount ||
		second.labelWordCount - first.labelWordCount ||
		Number(second.isCurrent) - Number(first.isCurrent) ||
		sizeOrder ||
		first.frame.top - second.frame.top
	);
}

function isReliable(
	statement: Statement,
	lines: readonly RecognizedLine[],
	hasLabels: boolean,
	{ isEnglish }: NoteContext,
): boolean {
	const isMainValue = lines.every(
		(other) => other.frame === statement.frame || isMuchTaller(statement.frame, other.frame),
	);
	if (statement.labelWordCount > 0 || isMainValue) return true;
	// A number with neither label nor unit is typically an axis tick or a time of day.
	if (/^-?\d+(?:[.,:]\d+)?$/.test(statement.text)) return false;

	if (statement.unknownWordCount === 0) return true;
	// Many measurements share "%", so it needs a label on a screen whose other labels match.
	return !isEnglish && !(hasLabels && statement.text.endsWith('%'));
}

/** Reads the values of the visible `fields` from the recognised lines of a screenshot. */
export function parseScreenshot(
	lines: readonly RecognizedLine[],
	fields: readonly FieldDef[],
	options: ParseOptions,
): ParsedScreenshot {
	const context = createNoteContext(fields, options);
	const statements = listStatements(
		removeOtherColumns(classifyLines(removeStatusBar(lines), context)),
		options.locale,
	);
	const hasLabels = statements.some(({ labelWordCount }) => labelWordCount > 0);
	const reliableStatements = statements.filter((statement) =>
		isReliable(statement, lines, hasLabels, context),
	);

	const values: Record<string, FieldValue> = {};
	for (const { text } of reliableStatements.sort(compareStatements)) {
		for (const { fieldId, value } of assignTerms(
			readTerms(tokenizeText(text), context),
			text,
			context,
		)) {
			values[fieldId] ??= value;
		}
	}
	return { values };
}
