import { SEQUENCE_WORDS } from '@/domain/parser/note/vocabulary/cue-words';
import { IMPLIED_ALIASES } from '@/domain/parser/note/vocabulary/field-labels';
import { FUNCTION_WORDS, MEASURE_NOUNS } from '@/domain/parser/note/vocabulary/word-classes';
import {
	getText,
	type ReadResult,
	type Token,
	tokenizeText,
} from '@/domain/parser/readers/tokenize-text';
import { resolveStoredUnit } from '@/domain/units/find-unit';
import type { FieldDef } from '@tare/protocol/field';

import { compareWords } from './word-variants';

interface Label {
	readonly field: FieldDef;
	readonly words: readonly string[];
	/** One word or the initials of a longer name, such as "oil" or "FO" of "Fragrance oil". */
	readonly isPartial: boolean;
}

/** Labels by the first KEY_LENGTH characters of their first word. */
export type LabelIndex = ReadonlyMap<string, readonly Label[]>;

export interface LabelMatch {
	readonly field: FieldDef;
	/** The note has only a part or an abbreviation of the label. */
	readonly isPartial: boolean;
	/** The word negates a boolean field's label: "unfed", "beltless". */
	readonly isNegated: boolean;
}

const KEY_LENGTH = 2;
const PARTIAL_RANK = 1;
const VARIANT_RANK = 2;
const EXACT_RANK = 3;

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
		const isCommon = SEQUENCE_WORDS.has(word) || FUNCTION_WORDS.has(word);
		if (/^\D{2,}$/.test(word) && (!isCommon || MEASURE_NOUNS.has(word)))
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
		const key = label.words[0].slice(0, KEY_LENGTH);
		const labels = labelIndex.get(key) ?? [];
		labels.push(label);
		labelIndex.set(key, labels);
	}
	return labelIndex;
}

/** Reads `label`, if the tokens spell it. The value is the rank of the least similar word. */
function matchLabel(
	tokens: readonly Token[],
	startIndex: number,
	label: Label,
): ReadResult<number> | undefined {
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
		if (similarity === 'none') return undefined;
		const isWeak = similarity === 'abbreviation' && label.words.length === 1;
		rank = Math.min(rank, isWeak ? PARTIAL_RANK : VARIANT_RANK);
	}
	return { value: rank, nextIndex: index };
}

function readNegatedLabel(word: string, labelIndex: LabelIndex): LabelMatch | undefined {
	if (word.length < 'unfed'.length || (!word.startsWith('un') && !word.endsWith('less')))
		return undefined;
	const root = word.replace(/^un|less$/, '');
	const label = labelIndex
		.get(root.slice(0, KEY_LENGTH))
		?.find(
			({ field, words }) =>
				field.type === 'bool' && compareWords(root, words.join('')) === 'variant',
		);
	return label && { field: label.field, isPartial: label.isPartial, isNegated: true };
}

/** Reads the longest, then the most similar, name or alias. One that suits two fields is no label. */
export function readLabel(
	tokens: readonly Token[],
	index: number,
	labelIndex: LabelIndex,
): ReadResult<LabelMatch> | undefined {
	const word = getText(tokens, index);
	let result: ReadResult<LabelMatch> | undefined;
	let maxScore = 0;
	for (const label of labelIndex.get(word.slice(0, KEY_LENGTH)) ?? []) {
		const match = matchLabel(tokens, index, label);
		if (!match) continue;
		const score = label.words.length * EXACT_RANK + match.value;
		if (score === maxScore && label.field !== result?.value.field) result = undefined;
		if (score <= maxScore) continue;
		maxScore = score;
		const value = {
			field: label.field,
			isPartial: match.value === PARTIAL_RANK,
			isNegated: false,
		};
		result = { value, nextIndex: match.nextIndex };
	}
	const negatedLabel = result ? undefined : readNegatedLabel(word, labelIndex);
	return negatedLabel ? { value: negatedLabel, nextIndex: index + 1 } : result;
}
