import { isContentWord, type NoteName } from '@/domain/parser/note/term';
import {
	getAttachedText,
	getText,
	type ReadResult,
	type Token,
} from '@/domain/parser/readers/tokenize-text';
import { createWordSet } from '@/domain/parser/readers/word-set';

import { getNameKey, type NameIndex, type NameNode } from './index-names';

const NAME_CONNECTORS = createWordSet('and with on & + -');
const MAX_NAME_TOKEN_COUNT = 8;

/** Returns the trie nodes that the tokens from `startIndex` lead to, the shortest path first. */
function listPathNodes(
	tokens: readonly Token[],
	startIndex: number,
	root: NameNode,
): ReadResult<NameNode>[] {
	const path: ReadResult<NameNode>[] = [];
	let index = startIndex;
	let node = root.children.get(getNameKey(getText(tokens, index)));
	while (node) {
		path.push({ value: node, nextIndex: index + 1 });
		index += getAttachedText(tokens, index + 1) === '-' ? 2 : 1;
		node = node.children.get(getNameKey(getText(tokens, index)));
	}
	return path;
}

/** Returns the index after a sequence of common name words that has a noun, or 0 if there is none. */
function findCommonNameEnd(tokens: readonly Token[], startIndex: number, root: NameNode): number {
	let endIndex = 0;
	let index = startIndex;
	while (index < startIndex + MAX_NAME_TOKEN_COUNT) {
		const word = listPathNodes(tokens, index, root).findLast(({ value }) => value.wordClass);
		if (!word) break;
		if (endIndex > 0 || word.value.wordClass === 'noun') endIndex = word.nextIndex;
		index = word.nextIndex + (NAME_CONNECTORS.has(getText(tokens, word.nextIndex)) ? 1 : 0);
	}
	return endIndex;
}

function readFieldName(
	tokens: readonly Token[],
	index: number,
	{ field, root }: NameIndex,
): ReadResult<NoteName> | undefined {
	const path = listPathNodes(tokens, index, root);
	if (path.length === 0) return undefined;
	const exact = path.findLast(({ value }) => value.exactTexts.length > 0);
	const part = path.findLast(
		({ value, nextIndex }) =>
			value.containingTexts.length > 0 &&
			isContentWord(tokens[index]) &&
			// A verb abbreviates no name: "pulled" is not "Face pulls".
			(value.wordClass !== undefined || !getText(tokens, nextIndex - 1).endsWith('ed')) &&
			isContentWord(tokens[nextIndex - 1]),
	);
	const nextIndex = Math.max(
		exact?.nextIndex ?? 0,
		part?.nextIndex ?? 0,
		findCommonNameEnd(tokens, index, root),
	);
	if (nextIndex === 0) return undefined;
	if (exact?.nextIndex === nextIndex)
		return { value: { field, knownTexts: exact.value.exactTexts, isExact: true }, nextIndex };
	const knownTexts = part?.nextIndex === nextIndex ? part.value.containingTexts : [];
	return { value: { field, knownTexts, isExact: false }, nextIndex };
}

/**
 * Reads the longest value of a text field. At equal length a known text precedes a part of one
 * ("santos" of "Brazil Santos"), which precedes a template's common name.
 */
export function readName(
	tokens: readonly Token[],
	index: number,
	nameIndexes: readonly NameIndex[],
): ReadResult<NoteName> | undefined {
	let best: ReadResult<NoteName> | undefined;
	for (const nameIndex of nameIndexes) {
		const name = readFieldName(tokens, index, nameIndex);
		if (!name) continue;
		const isMoreExact =
			name.nextIndex === best?.nextIndex && name.value.isExact && !best.value.isExact;
		if (isMoreExact || name.nextIndex > (best?.nextIndex ?? 0)) best = name;
	}
	return best;
}
