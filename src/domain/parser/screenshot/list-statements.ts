import type { Term } from '@/domain/parser/note/term';
import { QUALIFIERS } from '@/domain/parser/note/vocabulary/cue-words';
import { FUNCTION_WORDS } from '@/domain/parser/note/vocabulary/word-classes';
import { createWordSet } from '@/domain/parser/readers/word-set';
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
	/** 0 if the caption names no field. */
	readonly labelWordCount: number;
	/** The caption's other words, such as "Visceral" in "Visceral fat". */
	readonly unknownWordCount: number;
	/** The caption has a word such as "Today". */
	readonly isCurrent: boolean;
}

const MIN_TICK_COUNT = 3;
const NEUTRAL_WORDS = createWordSet(
	'latest current result measurement todays day daily time duration',
);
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
	locale: string,
): Statement | undefined {
	const { terms: captionTerms, unit } = caption
		? splitCaption(caption, locale)
		: { terms: line.terms, unit: '' };
	const words = captionTerms.filter(({ kind }) => kind === 'word');
	if (namesOtherMeasurement(captionTerms)) return undefined;

	const unknownWordCount = words.filter(
		(word) => !FUNCTION_WORDS.has(word.text) && !NEUTRAL_WORDS.has(word.text),
	).length;
	const labels = captionTerms.filter((term) => term.kind === 'label');
	// "Body" alone can stand for "Body fat", but not in "Body water".
	const partialLabel = unknownWordCount === 0 ? labels.at(-1) : undefined;
	const label = labels.findLast(({ value }) => !value.isPartial) ?? partialLabel;
	const labelText = label && (caption ?? line).text.slice(label.start, label.end);
	const valueText = /\d$/.test(line.text) ? `${line.text} ${unit}`.trim() : line.text;
	const hasOwnLabel = line.terms.some(({ kind, text }) => kind === 'label' && text.length !== 1);
	return {
		text: caption && labelText ? `${labelText}: ${valueText}` : valueText,
		frame: line.frame,
		labelWordCount: labelText?.split(' ').length ?? Number(hasOwnLabel),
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

export function listStatements(lines: readonly ScreenLine[], locale: string): Statement[] {
	const captionByValue = pairCaptions(lines);
	return lines
		.filter(
			(line) =>
				captionByValue.has(line) ||
				line.role === 'sentence' ||
				(line.role === 'value' && !isInSeries(line, lines, captionByValue)),
		)
		.flatMap((line) => createStatement(line, captionByValue.get(line), locale) ?? []);
}
