import {
	getText,
	type ReadResult,
	type Token,
	tokenizeText,
} from '@/domain/parser/readers/tokenize-text';
import { resolveStoredUnit } from '@/domain/units/find-unit';
import type { FieldDef } from '@tare/protocol/field';

import { FUNCTION_WORDS, IMPLIED_ALIASES, SEQUENCE_WORDS, MEASURE_NOUNS } from './vocabulary';
import { compareWords } from './word-variants';

interface Label {
	readonly field: FieldDef;
	readonly words: readonly string[];
	/** One word or the initials of a longer name, such as "oil" or "FO" of "Fragrance oil". */
	readonly isPartial: boolean;
}

/** Labels by the first two characters of their first word. */
export type LabelIndex = ReadonlyMap<string, readonly Label[]>;

export interface LabelMatch {
	readonly field: FieldDef;
	/** The note has only a part or an abbreviation of the label. */
	readonly isPartial: boolean;
	/** The word negates a boolean field's label: "unfed", "beltless". */
	readonly isNegated: boolean;
}

const PARTIAL_RANK = 1;
const VARIANT_RANK = 2;
const EXACT_RANK = 3;

function getIndexKey(word: string): string {
	return word.length > 2 ? word.slice(0, 2) : word;
}

function splitLabel(label: string): string[] {
	const words = /^[A-Za-z ]+$/.test(label)
		? label.toLowerCase().split(' ')
		: tokenizeText(label.replace(/ \(.*\)$|\?$/, '')).map(({ text }) => text);
	return words.filter((word) => word !== '' && word !== '-');
}

function listLabels(field: FieldDef): Label[] {
	const labels: Label[] = [];
	for (const words of [field.name, ...field.aliases].map(splitLabel)) {
		labels.push({ field, words, isPartial: false });
		if (words.length > 1) labels.push({ field, words: [words.join('')], isPartial: false });
		for (const alias of IMPLIED_ALIASES.get(words.join(' ')) ?? []) {
			labels.push({ field, words: [alias], isPartial: true });
		}
	}
	const nameWords = labels[0]?.words ?? [];

	const initials = nameWords.map((word) => word[0]).join('');
	for (const word of nameWords.length > 1 ? [...nameWords, initials] : []) {
		if (
			word.length < 2 ||
			(FUNCTION_WORDS.has(word) && !MEASURE_NOUNS.has(word)) ||
			SEQUENCE_WORDS.has(word) ||
			/\d/.test(word)
		)
			continue;
		labels.push({ field, words: [word], isPartial: true });
	}
	return labels;
}

/** "18 g in, 40 g out" names the first two fields, if they have one unit of mass. */
function listInputOutputLabels([input, output]: readonly FieldDef[]): Label[] {
	if (input?.unit === undefined || input.unit !== output?.unit) return [];
	if (resolveStoredUnit(input.unit).dimension !== 'mass') return [];
	return [
		{ field: input, words: ['in'], isPartial: true },
		{ field: output, words: ['out'], isPartial: true },
	];
}

export function indexLabels(fields: readonly FieldDef[]): LabelIndex {
	const labelIndex = new Map<string, Label[]>();
	for (const label of [...fields.flatMap(listLabels), ...listInputOutputLabels(fields)]) {
		if (label.words[0] === undefined) continue;
		const key = getIndexKey(label.words[0]);
		const labels = labelIndex.get(key) ?? [];
		labels.push(label);
		labelIndex.set(key, labels);
	}
	return labelIndex;
}

/** Returns the rank of the least similar word, or 0 if the tokens do not spell `label`. */
function rankLabel(tokens: readonly Token[], startIndex: number, label: Label): number {
	let rank = label.isPartial ? PARTIAL_RANK : EXACT_RANK;
	let index = startIndex;
	for (const labelWord of label.words) {
		if (index > startIndex && getText(tokens, index) === '-') index += 1;
		const word = getText(tokens, index);
		index += 1;
		if (word === labelWord) continue;
		// "Round" is a label in "1 round", but an identifier's prefix in "round 1".
		if (`${word}s` === labelWord && ['1', 'one'].includes(getText(tokens, startIndex - 1)))
			continue;
		const similarity =
			tokens[index - 1]?.kind === 'word' ? compareWords(word, labelWord) : 'none';
		if (similarity === 'none') return 0;
		const isWeak = similarity === 'abbreviation' && label.words.length === 1;
		rank = Math.min(rank, isWeak ? PARTIAL_RANK : VARIANT_RANK);
	}
	return rank;
}

function findLabelEnd(tokens: readonly Token[], startIndex: number, { words }: Label): number {
	let index = startIndex + 1;
	for (let wordIndex = 1; wordIndex < words.length; wordIndex += 1) {
		index += getText(tokens, index) === '-' ? 2 : 1;
	}
	return index;
}

function readNegatedLabel(word: string, labelIndex: LabelIndex): LabelMatch | undefined {
	if (word.length < 'unfed'.length || (!word.startsWith('un') && !word.endsWith('less')))
		return undefined;
	const root = word.replace(/^un|less$/, '');
	const label = labelIndex
		.get(getIndexKey(root))
		?.find(
			({ field, words }) =>
				field.type === 'bool' && compareWords(root, words.join('')) === 'variant',
		);
	return label && { field: label.field, isPartial: label.isPartial, isNegated: true };
}

/** Selects the longest, then the most similar, label. Text that suits two fields equally is no label. */
function selectLabel(
	tokens: readonly Token[],
	index: number,
	labels: readonly Label[],
): ReadResult<LabelMatch> | undefined {
	let best: { label: Label; rank: number; score: number } | undefined;
	let isAmbiguous = false;
	for (const label of labels) {
		const rank = rankLabel(tokens, index, label);
		if (rank === 0) continue;
		const score = label.words.length * EXACT_RANK + rank;
		if (score === best?.score && label.field !== best.label.field) isAmbiguous = true;
		if (best && score <= best.score) continue;
		best = { label, rank, score };
		isAmbiguous = false;
	}
	if (!best || isAmbiguous) return undefined;
	return {
		value: { field: best.label.field, isPartial: best.rank === PARTIAL_RANK, isNegated: false },
		nextIndex: findLabelEnd(tokens, index, best.label),
	};
}

/** Reads a field's name or alias. */
export function readLabel(
	tokens: readonly Token[],
	index: number,
	labelIndex: LabelIndex,
): ReadResult<LabelMatch> | undefined {
	const word = getText(tokens, index);
	const labels = labelIndex.get(getIndexKey(word));
	const label = labels && selectLabel(tokens, index, labels);
	if (label) return label;
	const negatedLabel = readNegatedLabel(word, labelIndex);
	return negatedLabel && { value: negatedLabel, nextIndex: index + 1 };
}
