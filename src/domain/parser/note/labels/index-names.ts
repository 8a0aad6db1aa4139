import { splitChoices } from '@/domain/fields/choices';
import { FUNCTION_WORDS } from '@/domain/parser/languages/english';
import { listEnglishLabels, listRoles, type TopicKnowledge } from '@/domain/parser/note/note-field';
import { tokenizeText } from '@/domain/parser/readers/tokenize-text';
import { findFieldHint } from '@/domain/parser/template-hints/template-hints';
import type { FieldDef } from '@tare/protocol/field';

import { stemWord } from './word-variants';

/** A node of a trie of word stems. */
export interface NameNode {
	/** The earlier values or choices that consist of the words up to here. */
	readonly exactTexts: string[];
	/** The earlier values or choices that these words abbreviate. */
	readonly containingTexts: string[];
	/** The part that these words play in the template's common names. */
	wordClass?: 'noun' | 'modifier';
	readonly children: Map<string, NameNode>;
}

export interface NameIndex {
	readonly field: FieldDef;
	readonly root: NameNode;
}

/** A longer text is a remark, not a name. */
const MAX_NAME_LENGTH = 80;

export function getNameKey(word: string): string {
	return word === 'ups' ? 'up' : stemWord(word).stem;
}

function createNode(): NameNode {
	return { exactTexts: [], containingTexts: [], children: new Map() };
}

/** Adds the path of `keys` below `root`, and returns its nodes. */
function addPath(root: NameNode, keys: readonly string[]): NameNode[] {
	let parent = root;
	return keys.map((key) => {
		const node = parent.children.get(key) ?? createNode();
		parent.children.set(key, node);
		parent = node;
		return node;
	});
}

function addKnownText(root: NameNode, text: string): void {
	const tokens = tokenizeText(text).filter((token) => token.text !== '-');
	if (!tokens.some(({ kind }) => kind === 'word')) return;
	const keys = tokens.map((token) => getNameKey(token.text));
	addPath(root, keys).at(-1)?.exactTexts.push(text);
	// An abbreviation keeps every modifier and conjunction: "squat" is not "Front squat".
	const isEssential = (key: string): boolean =>
		root.children.get(key)?.wordClass === 'modifier' || FUNCTION_WORDS.has(key);
	for (
		let index = 0;
		index < keys.length && !keys.slice(0, index).some(isEssential);
		index += 1
	) {
		const minLength = Math.max(keys.findLastIndex(isEssential) - index, 0);
		for (const node of addPath(root, keys.slice(index)).slice(minLength))
			node.containingTexts.push(text);
	}
}

function addCommonWords(root: NameNode, words: string, wordClass: NameNode['wordClass']): void {
	for (const phrase of words.match(/\S+/g) ?? []) {
		const lastNode = addPath(root, phrase.split('_').map(getNameKey)).at(-1);
		if (lastNode) lastNode.wordClass = wordClass;
	}
}

/** Indexes the choices, earlier values and common names of each text field that is not free text. */
export function indexNames(
	fields: readonly FieldDef[],
	{ language, profile, hints }: TopicKnowledge,
): NameIndex[] {
	return fields
		.filter(
			(field) => field.type === 'text' && !listRoles(field, language).includes('freeText'),
		)
		.map((field) => {
			const root = createNode();
			const { nouns = '', modifiers = '' } =
				findFieldHint(listEnglishLabels(field, language), hints?.names) ?? {};
			addCommonWords(root, modifiers, 'modifier');
			addCommonWords(root, nouns, 'noun');

			const earlierTexts = (profile?.fieldProfiles.get(field.id)?.texts ?? []).flatMap(
				(text) => splitChoices(field, text),
			);
			for (const text of [...(field.choices ?? []), ...earlierTexts])
				if (text.length <= MAX_NAME_LENGTH) addKnownText(root, text);

			return { field, root };
		});
}
