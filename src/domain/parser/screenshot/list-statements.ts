import { FIELD_LABELS, NEUTRAL_CAPTION_WORDS, QUALIFIERS } from '@/domain/parser/languages/english';
import { isUnknownWord, type NoteContext } from '@/domain/parser/note/note-context';
import { isQuantity, type Term } from '@/domain/parser/note/term';
import type { TextFrame } from '@/domain/recognized-line';
import { findUnit } from '@/domain/units/find-unit';

import type { ScreenLine } from './classify-lines';
import { isMuchTaller, isSameColumn, isSameRow } from './frame-geometry';
import { namesCurrentMeasurement, namesOtherMeasurement } from './other-measurements';
import { pairCaptions } from './pair-captions';

/** One value of a screen, rewritten as a note: "Weight: 78.4 kg". */
export interface Statement {
	readonly text: string;
	readonly frame: TextFrame;
	/** The name or alias of a field, if the statement has one. */
	readonly label: string | undefined;
	/** The label is only a part or a synonym of a name or alias. */
	readonly isPartial: boolean;
	/** Equal for statements that compete for one field: its id, or else the unit. */
	readonly kind: string;
	/** That of the value's unit, if it has one. */
	readonly dimension: string | undefined;
	/** The caption's other words, such as "Visceral" in "Visceral fat". */
	readonly unknownWordCount: number;
	/** The caption has a word such as "Today". */
	readonly isCurrent: boolean;
}

const MIN_TICK_COUNT = 3;
const CAPTION_SUFFIX_PATTERN = /\(([^()]{1,12})\)$| ([^\s()]{1,6})$/;

/** Separates the unit of "Weight (lb)" or "Weight lb" from the caption's other terms. */
function splitCaption(
	{ text, terms }: ScreenLine,
	locale: string,
): { terms: readonly Term[]; unit: string } {
	const suffix = CAPTION_SUFFIX_PATTERN.exec(text);
	const unit = suffix?.[1] ?? suffix?.[2] ?? '';
	// Without brackets, the suffix of "Temp min" is a qualifier.
	const isUnit = findUnit(unit, locale) && !QUALIFIERS.has(suffix?.[2]?.toLowerCase() ?? '');
	if (!suffix || !isUnit || terms.at(-1)?.kind === 'label') return { terms, unit: '' };
	return { terms: terms.filter(({ start }) => start < suffix.index), unit };
}

function createStatement(
	line: ScreenLine,
	caption: ScreenLine | undefined,
	context: NoteContext,
): Statement | undefined {
	const { terms: captionTerms, unit } = caption
		? splitCaption(caption, context.locale)
		: { terms: line.terms, unit: '' };
	const words = captionTerms.filter(({ kind }) => kind === 'word');
	if (namesOtherMeasurement(captionTerms)) return undefined;

	const unknownWordCount = words.filter(
		(word) =>
			FIELD_LABELS.score.has(word.text) ||
			(isUnknownWord(word, context) && !NEUTRAL_CAPTION_WORDS.has(word.text)),
	).length;
	const labels = captionTerms.filter((term) => term.kind === 'label');
	// "Body" alone can stand for "Body fat", but not in "Body water".
	const partialLabel = unknownWordCount === 0 ? labels.at(-1) : undefined;
	const label = labels.findLast(({ value }) => !value.isPartial) ?? partialLabel;
	// "SYS / DIA" labels both values of "137 / 89".
	const firstLabel = captionTerms[1]?.text === '/' ? labels[0] : label;
	const labelText = label && (caption ?? line).text.slice(firstLabel?.start, label.end);
	const valueText = /\d$/.test(line.text) ? `${line.text} ${unit}`.trim() : line.text;
	const ownLabel = line.terms.find(({ kind, text }) => kind === 'label' && text.length !== 1);
	return {
		text: caption && labelText ? `${labelText}: ${valueText}` : valueText,
		frame: line.frame,
		label: labelText ?? ownLabel?.text,
		isPartial: label?.value.isPartial ?? false,
		kind: label?.value.field.id ?? getUnitText(valueText),
		dimension: line.terms.some(({ kind }) => kind === 'clock')
			? 'time'
			: line.terms.findLast(isQuantity)?.value.readings[0]?.unit?.dimension,
		unknownWordCount,
		isCurrent: namesCurrentMeasurement(captionTerms),
	};
}

function getUnitText(valueText: string): string {
	return valueText.replace(/[\d.,\s-]/g, '');
}

/** Returns whether an uncaptioned value is an axis tick, or in another column such as "Yesterday". */
function isInSeries(
	line: ScreenLine,
	lines: readonly ScreenLine[],
	captionByValue: ReadonlyMap<ScreenLine, ScreenLine>,
): boolean {
	const isDated = lines.some(
		({ frame, terms }) => isSameRow(line.frame, frame) && terms[0]?.kind === 'date',
	);
	if (isDated && getUnitText(line.text) !== '') return false;
	const similarValues = lines.filter(
		(other) =>
			other.role === 'value' &&
			(isSameRow(line.frame, other.frame) || isSameColumn(line.frame, other.frame)) &&
			!isMuchTaller(line.frame, other.frame) &&
			getUnitText(other.text) === getUnitText(line.text),
	);
	const tickCount = similarValues.filter((other) => !captionByValue.has(other)).length;
	return (
		tickCount >= MIN_TICK_COUNT ||
		similarValues.some(
			(other) => captionByValue.has(other) && isSameRow(line.frame, other.frame),
		)
	);
}

/** Returns whether `line` is in a table whose rows are numbered, as splits and laps are. */
function isInNumberedRow(line: ScreenLine, lines: readonly ScreenLine[]): boolean {
	const rowNumber = lines.find(
		({ text, frame }) =>
			/^\d$/.test(text) && frame.left < line.frame.left && isSameRow(frame, line.frame),
	);
	return (
		rowNumber !== undefined &&
		['1', '2'].every((number) =>
			lines.some(
				({ text, frame }) => text === number && isSameColumn(frame, rowNumber.frame),
			),
		)
	);
}

/** Returns the statements of a screen from its top to its bottom. */
export function listStatements(lines: readonly ScreenLine[], context: NoteContext): Statement[] {
	const captionByValue = pairCaptions(lines);
	return lines
		.filter(
			(line) =>
				captionByValue.has(line) ||
				line.role === 'sentence' ||
				(line.role === 'value' && !isInSeries(line, lines, captionByValue)),
		)
		.filter((line) => !isInNumberedRow(line, lines))
		.flatMap((line) => createStatement(line, captionByValue.get(line), context) ?? [])
		.sort((first, second) => first.frame.top - second.frame.top);
}
