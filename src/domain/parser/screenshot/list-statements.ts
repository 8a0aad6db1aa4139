import { isContentWord, type Term } from '@/domain/parser/note/term';
import { HYPOTHETICAL_WORDS, QUALIFIERS } from '@/domain/parser/note/vocabulary';
import { createWordSet } from '@/domain/parser/readers/word-set';
import type { TextFrame } from '@/domain/recognized-line';

import type { ScreenLine } from './classify-lines';
import { pairCaptions } from './pair-captions';

/** One value of a screen, rewritten as a note: "Weight: 78.4 kg". */
export interface Statement {
	readonly text: string;
	readonly frame: TextFrame;
	readonly hasLabel: boolean;
	/** The caption's words that are no label, such as "Visceral" in "Visceral fat". */
	readonly unknownWordCount: number;
}

/** Caption words that denote something other than the current measurement. */
const OTHER_MEASUREMENT_WORDS: ReadonlySet<string> = new Set([
	...HYPOTHETICAL_WORDS,
	...QUALIFIERS,
	...createWordSet(
		'best record remaining left change loss lost trend week weekly month monthly year lifetime starting ago',
	),
]);
const NEUTRAL_WORDS = createWordSet('latest current result measurement todays daily');

function listWords(terms: readonly Term[]): Term[] {
	return terms.filter(({ kind }) => kind === 'word');
}

/** Keeps only the caption's label, and moves the unit of "Weight (lb)" behind the number. */
function joinCaption(caption: ScreenLine, value: ScreenLine): string {
	const label = caption.terms.findLast(({ kind }) => kind === 'label');
	const unit = /\d$/.test(value.text) ? /\(([^()]{1,12})\)/.exec(caption.text)?.[1] : undefined;
	const valueText = unit === undefined ? value.text : `${value.text} ${unit}`;
	return label ? `${caption.text.slice(label.start, label.end)}: ${valueText}` : valueText;
}

function createStatement(line: ScreenLine, caption: ScreenLine | undefined): Statement | undefined {
	const terms = line.role === 'sentence' ? line.terms : (caption?.terms ?? []);
	const words = listWords(terms);
	if (words.some(({ text }) => OTHER_MEASUREMENT_WORDS.has(text))) return undefined;
	return {
		text: caption ? joinCaption(caption, line) : line.text,
		frame: line.frame,
		hasLabel: terms.some(({ kind }) => kind === 'label'),
		unknownWordCount: words.filter(
			(word) => isContentWord(word) && !NEUTRAL_WORDS.has(word.text),
		).length,
	};
}

export function listStatements(lines: readonly ScreenLine[]): Statement[] {
	const captionByValue = pairCaptions(lines);
	return lines
		.filter(({ role }) => role !== 'caption')
		.flatMap((line) => createStatement(line, captionByValue.get(line)) ?? []);
}
