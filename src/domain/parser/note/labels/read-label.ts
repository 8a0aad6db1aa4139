import { getText, type ReadResult, type Token } from '@/domain/parser/readers/tokenize-text';
import type { FieldDef } from '@tare/protocol/field';

import { getIndexKey, type LabelIndex } from './index-labels';
import { compareWords, MAX_ABBREVIATION_LENGTH, type StemmedWord, stemWord } from './word-variants';

export interface LabelMatch {
	readonly field: FieldDef;
	/** The note has only a part or an abbreviation of the label. */
	readonly isPartial: boolean;
	/** The word negates a boolean field's label: "unfed", "beltless". */
	readonly isNegated: boolean;
}

interface Candidate {
	readonly field: FieldDef;
	/** That of the least similar word. */
	readonly rank: number;
	readonly nextIndex: number;
}

const PARTIAL_RANK = 1;
const VARIANT_RANK = 2;
const EXACT_RANK = 3;
const RANK_BY_SIMILARITY = { none: 0, abbreviation: PARTIAL_RANK, variant: VARIANT_RANK };

/** "Home made" spells "homemade", and "checked out" spells "checkout". */
function isSplitCompound(word: StemmedWord, nextText: string, labelWord: StemmedWord): boolean {
	if (nextText.length < 2 || word.stem.length + nextText.length > labelWord.text.length)
		return false;
	if (!labelWord.text.startsWith(word.stem)) return false;
	const rest = labelWord.text.slice(word.stem.length);
	return [nextText, `${nextText}s`].some((text) => rest === text || rest === `e${text}`);
}

/** Reads one word of a label. The value is the rank of its similarity. */
function matchWord(
	tokens: readonly Token[],
	index: number,
	word: StemmedWord,
	labelWord: StemmedWord,
): ReadResult<number> | undefined {
	if (word.text === labelWord.text) return { value: EXACT_RANK, nextIndex: index + 1 };
	if (tokens[index]?.kind !== 'word') return undefined;
	// "Round" is a label in "1 round", but an identifier's prefix in "round 1".
	if (
		word.stem === labelWord.stem &&
		['1', 'one'].includes(getText(tokens, index - 1)) &&
		`${word.text}s` === labelWord.text
	)
		return { value: EXACT_RANK, nextIndex: index + 1 };
	if (isSplitCompound(word, getText(tokens, index + 1), labelWord))
		return { value: VARIANT_RANK, nextIndex: index + 2 };
	const rank = RANK_BY_SIMILARITY[compareWords(word, labelWord)];
	return rank > 0 ? { value: rank, nextIndex: index + 1 } : undefined;
}

/** Returns every label that the tokens at `index` spell. */
function listCandidates(
	tokens: readonly Token[],
	index: number,
	labelIndex: LabelIndex,
): Candidate[] {
	const nodes = labelIndex.get(getIndexKey(getText(tokens, index)));
	if (!nodes) return [];
	const word = stemWord(getText(tokens, index));
	const candidates: Candidate[] = [];
	for (const node of nodes) {
		const match = matchWord(tokens, index, word, node.word);
		if (!match) continue;
		const { value: rank, nextIndex } = match;
		for (const { field, isPartial } of node.labels)
			candidates.push({ field, rank: isPartial ? PARTIAL_RANK : rank, nextIndex });

		if (node.children.size === 0) continue;
		const separator = getText(tokens, nextIndex);
		const isJoined =
			separator === '-' || (separator === '.' && word.text.length <= MAX_ABBREVIATION_LENGTH);
		const childIndex = nextIndex + (isJoined ? 1 : 0);
		for (const rest of listCandidates(tokens, childIndex, node.children)) {
			// Several words identify a label even if they are abbreviated: "flue temp", "elev. gain".
			candidates.push({
				field: rest.field,
				nextIndex: rest.nextIndex,
				rank: Math.max(Math.min(rank, rest.rank), VARIANT_RANK),
			});
		}
	}
	return candidates;
}

function readNegatedLabel(token: Token, labelIndex: LabelIndex): LabelMatch | undefined {
	const { text } = token;
	if (text.length < 'unfed'.length || (!text.startsWith('un') && !text.endsWith('less')))
		return undefined;
	const root = { ...token, text: text.replace(/^un|less$/, '') };
	const label = listCandidates([root], 0, labelIndex).find(({ field }) => field.type === 'bool');
	return label && { field: label.field, isPartial: label.rank === PARTIAL_RANK, isNegated: true };
}

function compareCandidates(first: Candidate, second: Candidate): number {
	return second.nextIndex - first.nextIndex || second.rank - first.rank;
}

/** Reads the longest, then the most similar, name or alias. One that suits two fields is no label. */
export function readLabel(
	tokens: readonly Token[],
	index: number,
	labelIndex: LabelIndex,
): ReadResult<LabelMatch> | undefined {
	const token = tokens[index];
	if (!token) return undefined;
	const candidates = listCandidates(tokens, index, labelIndex);
	if (candidates.length === 0) {
		const negatedLabel = readNegatedLabel(token, labelIndex);
		return negatedLabel && { value: negatedLabel, nextIndex: index + 1 };
	}
	const best = candidates.reduce((first, second) =>
		compareCandidates(first, second) > 0 ? second : first,
	);
	const { field, rank, nextIndex } = best;
	if (candidates.some((other) => other.field !== field && compareCandidates(best, other) === 0))
		return undefined;
	return { value: { field, isPartial: rank === PARTIAL_RANK, isNegated: false }, nextIndex };
}
