import {
	BASE_FORM_BY_WORD,
	FUNCTION_WORDS,
	IMPLIED_ALIASES,
	MEASURE_NOUNS,
	QUALIFIERS,
	SEQUENCE_WORDS,
} from '@/domain/parser/languages/english';
import { translateTokens } from '@/domain/parser/languages/translate-tokens';
import { tokenizeText } from '@/domain/parser/readers/tokenize-text';
import { resolveStoredUnit } from '@/domain/units/find-unit';
import type { FieldDef } from '@tare/protocol/field';

import { type StemmedWord, stemWord } from './word-variants';

interface Label {
	readonly field: FieldDef;
	readonly words: readonly string[];
	/** One word or the initials of a longer name, such as "oil" or "FO" of "Fragrance oil". */
	readonly isPartial: boolean;
}

interface LabelNode {
	readonly word: StemmedWord;
	/** The labels that end with `word`. */
	readonly labels: Label[];
	readonly children: LabelIndex;
}

/** A trie of words. Each level groups its nodes by `getIndexKey`, so that few are compared. */
export type LabelIndex = Map<string, LabelNode[]>;

const KEY_LENGTH = 2;

export function getIndexKey(word: string): string {
	return (BASE_FORM_BY_WORD.get(word) ?? word).slice(0, KEY_LENGTH);
}

/** Returns the words of the field's name and of each alias, translated as those of a note are. */
export function splitLabels({ name, aliases }: FieldDef, language: string): string[][] {
	return [name, ...aliases].map((label) =>
		translateTokens(tokenizeText(label.replace(/ \(.*\)$|\?$/, '')), label, language)
			.map(({ text }) => text)
			.filter((word) => word !== '-'),
	);
}

function listLabels(field: FieldDef, language: string): Label[] {
	const labels: Label[] = [];
	for (const words of splitLabels(field, language)) {
		labels.push({ field, words, isPartial: false });
		if (words.length === 2) labels.push({ field, words: [words.join('')], isPartial: false });
		if (words.length === 2 && words.some((word) => QUALIFIERS.has(word)))
			labels.push({ field, words: [...words].reverse(), isPartial: false });
		for (const alias of IMPLIED_ALIASES.get(words.join(' ')) ?? []) {
			labels.push({ field, words: alias.split(' '), isPartial: field.type !== 'bool' });
		}
	}
	// A unit of the field's own can stand for it: "mpg 39".
	if (
		field.unit !== undefined &&
		/^[a-z]{3,}$/i.test(field.unit) &&
		resolveStoredUnit(field.unit).dimension !== 'time'
	)
		labels.push({ field, words: [field.unit.toLowerCase()], isPartial: true });
	const nameWords = labels[0]?.words ?? [];
	const initials = nameWords.map((word) => word[0]).join('');
	for (const word of nameWords.length > 1
		? [
				...nameWords.flatMap((part) => [part, ...(IMPLIED_ALIASES.get(part) ?? [])]),
				initials,
				initials.charAt(0),
			]
		: [initials]) {
		const isCommon = SEQUENCE_WORDS.has(word) || FUNCTION_WORDS.has(word);
		if (/^(?:[a-z]|\D{2,})$/.test(word) && (!isCommon || MEASURE_NOUNS.has(word)))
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

function findOrAddNode(labelIndex: LabelIndex, text: string): LabelNode {
	const key = getIndexKey(text);
	const existingNode = labelIndex.get(key)?.find(({ word }) => word.text === text);
	if (existingNode) return existingNode;

	const node: LabelNode = { word: stemWord(text), labels: [], children: new Map() };
	const contractionKey = text.charAt(0) + (/[^aeiou]/.exec(text.slice(1))?.[0] ?? '');
	for (const nodeKey of key === contractionKey ? [key] : [key, contractionKey]) {
		const nodes = labelIndex.get(nodeKey) ?? [];
		nodes.push(node);
		labelIndex.set(nodeKey, nodes);
	}
	return node;
}

export function indexLabels(fields: readonly FieldDef[], language: string): LabelIndex {
	const labelIndex: LabelIndex = new Map();
	const labels = fields
		.flatMap((field) => listLabels(field, language))
		.concat(listInputOutputLabels(fields));
	for (const label of labels) {
		let node: LabelNode | undefined;
		for (const word of label.words) node = findOrAddNode(node?.children ?? labelIndex, word);
		// Two fields already make a partial label ambiguous, so more would only cost time.
		const isAmbiguous = node?.labels.some(({ field }, _, others) => field !== others[0]?.field);
		if (!label.isPartial || !isAmbiguous) node?.labels.push(label);
	}
	return labelIndex;
}
