import { cross } from 'd3-array';

import type { NoteContext } from '@/domain/parser/note/note-context';
import { readTerms } from '@/domain/parser/note/read/read-terms';
import { readNote } from '@/domain/parser/note/read-note';
import type { Term } from '@/domain/parser/note/term';
import { readUnit } from '@/domain/parser/readers/read-unit';
import { getText } from '@/domain/parser/readers/tokenize-text';
import type { RecognizedLine } from '@/domain/recognized-line';

import { getHorizontalGap, getVerticalGap, isSameColumn, isSameRow } from './frame-geometry';

export interface ScreenLine extends RecognizedLine {
	/** "78.4 kg", "kg", "Weight" or "Weight 78.4 kg". */
	readonly role: 'value' | 'unit' | 'caption' | 'sentence';
	readonly terms: readonly Term[];
}

/** A longer word after a number is a noun, not an unknown unit such as "spm". */
const MAX_UNKNOWN_UNIT_LENGTH = 4;
/** In multiples of the value's height. */
const MAX_UNIT_DISTANCE = 2;
/** In a line of its own, "3 hr, 42 min" is one quantity. */
const COMPOUND_COMMA_PATTERN = /^(\d+ ?[a-z]+),(?= \d+ ?[a-z]+$)/;

/** The digits of "SpO2" and "Pace /500m" are part of a caption, and so are "Today" and "Last night". */
function isValueTerm(term: Term, index: number, terms: readonly Term[]): boolean {
	if (['word', 'symbol', 'label', 'name'].includes(term.kind)) return false;
	if (['today', 'yesterday', 'last_night'].includes(term.text)) return false;
	const isNameSuffix = term.isAttached && terms[index - 1]?.kind === 'word';
	return !isNameSuffix && getText(terms, index - 1) !== '/';
}

function getRole(terms: readonly Term[]): ScreenLine['role'] {
	const valueIndex = terms.findIndex(isValueTerm);
	if (valueIndex < 0) return 'caption';
	const hasOwnCaption = terms.some(({ kind, text }, index) =>
		index < valueIndex
			? kind !== 'symbol'
			: kind === 'word' && text.length > MAX_UNKNOWN_UNIT_LENGTH,
	);
	return hasOwnCaption ? 'sentence' : 'value';
}

function classifyLine({ text, frame }: RecognizedLine, context: NoteContext): ScreenLine {
	const note = readNote(text, context.language);
	const tokens = note.englishTokens;
	const terms = readTerms(note, context);
	const isUnit =
		text.startsWith('/') || readUnit(tokens, 0, context.findUnits)?.nextIndex === tokens.length;
	const isLabel = terms.length === 1 && terms[0]?.kind === 'label' && !terms[0].value.isPartial;
	return { text, frame, terms, role: isUnit && !isLabel ? 'unit' : getRole(terms) };
}

function isAbove(
	{ frame: upper }: ScreenLine,
	{ frame: lower }: ScreenLine,
	maxGap: number,
): boolean {
	return (
		upper.top < lower.top && isSameColumn(upper, lower) && getVerticalGap(upper, lower) < maxGap
	);
}

/** Returns the distance to a unit that is to the right of or below `value`, in the value's heights. */
function measureUnitDistance({ frame: value }: ScreenLine, { frame: unit }: ScreenLine): number {
	if (isSameRow(value, unit) && unit.left > value.left)
		return getHorizontalGap(value, unit) / value.height;
	if (isSameColumn(value, unit) && unit.top > value.top)
		return getVerticalGap(value, unit) / value.height;
	return Infinity;
}

/**
 * A unit belongs to the nearest value in its row, and otherwise to the value above it, unless it is
 * closer to a value below it, as the caption "Calories" is.
 */
function isUnitOf(unit: ScreenLine, value: ScreenLine, values: readonly ScreenLine[]): boolean {
	const distance = measureUnitDistance(value, unit);
	const isInRow = isSameRow(value.frame, unit.frame);
	if (distance >= (isInRow ? MAX_UNIT_DISTANCE : MAX_UNIT_DISTANCE / 2)) return false;
	return !values.some((other) => {
		if (!isInRow && isAbove(unit, other, getVerticalGap(value.frame, unit.frame))) return true;
		const otherDistance = measureUnitDistance(other, unit);
		return (
			isSameRow(other.frame, unit.frame) &&
			otherDistance < (isInRow ? distance : MAX_UNIT_DISTANCE)
		);
	});
}

/** A unit that follows no value can be the caption of the value below it: "SPM" above "26". */
function isHeadingOf(unit: ScreenLine, value: ScreenLine, values: readonly ScreenLine[]): boolean {
	return (
		isAbove(unit, value, unit.frame.height) &&
		!values.some((other) => isUnitOf(unit, other, values))
	);
}

/** Joins neighbouring values of a row that are the parts of one quantity: "7 hr" and "18 min". */
function joinCompounds(lines: readonly ScreenLine[], context: NoteContext): ScreenLine[] {
	const joinedLines = new Set(lines);
	const values = lines.filter(({ role, text }) => role === 'value' && !/\d$/.test(text));
	for (const [head, tail] of cross(values, values)) {
		if (
			!isSameRow(head.frame, tail.frame) ||
			measureUnitDistance(head, tail) > MAX_UNIT_DISTANCE
		)
			continue;
		const frame = {
			...head.frame,
			width: tail.frame.left + tail.frame.width - head.frame.left,
		};
		const compound = classifyLine({ text: `${head.text} ${tail.text}`, frame }, context);
		if (compound.terms.length > 1 && !head.text.endsWith('/')) continue;
		joinedLines.delete(head);
		joinedLines.delete(tail);
		joinedLines.add(compound);
	}
	return [...joinedLines];
}

/** Classifies each line, and appends a unit that is a separate line to its number. */
export function classifyLines(
	recognizedLines: readonly RecognizedLine[],
	context: NoteContext,
): ScreenLine[] {
	const lines = recognizedLines.map(({ text, frame }) =>
		classifyLine({ text: text.replace(COMPOUND_COMMA_PATTERN, '$1'), frame }, context),
	);
	const values = lines.filter(({ role }) => role === 'value');
	const units = lines.filter(({ role }) => role === 'unit');
	const linesWithUnits = lines
		.filter(({ role, terms }) => role !== 'unit' && terms.some(({ kind }) => kind !== 'symbol'))
		.map((line) => {
			const lacksUnit = line.role === 'value' && /\d$/.test(line.text);
			const unit = lacksUnit
				? (units.find((candidate) => isUnitOf(candidate, line, values)) ??
					units.find((candidate) => isHeadingOf(candidate, line, values)))
				: undefined;
			const joinedLine =
				unit &&
				classifyLine({ text: `${line.text} ${unit.text}`, frame: line.frame }, context);
			// A duration such as "52:06" cannot take every unit.
			const isRejected =
				line.text.includes(':') && joinedLine?.terms.length !== line.terms.length;
			return joinedLine && !isRejected ? joinedLine : line;
		});
	return joinCompounds(linesWithUnits, context);
}
