import { RUN_OPERATORS } from '@/domain/parser/languages/english';
import type { NoteContext } from '@/domain/parser/note/note-context';
import { type QuantityTerm, skipTerms, type Term } from '@/domain/parser/note/term';
import { getText } from '@/domain/parser/readers/tokenize-text';
import { createWordSet } from '@/domain/parser/readers/word-set';
import { MAX_FIELD_COUNT } from '@tare/protocol/limits';

import { isDistinctLabel, linkLabels } from './link-labels';
import { linkLabelLists, linkSetNotations } from './link-notations';
import { linkRestatements } from './link-restatements';
import { hasUnknownUnit, listCues, listUnlabelledCues } from './list-cues';
import type { Mention } from './mention';

/** Bounds the work per keystroke. A text with more values is a pasted table, not one entry. */
const MAX_MENTION_COUNT = 2 * MAX_FIELD_COUNT;
const LIST_CONNECTORS = createWordSet(', - : | ( @ in during to and at with', ['\n']);

function getJoint(terms: readonly Term[], index: number): Mention['joint'] {
	if (terms[index - 1]?.kind === 'quantity') return 'list';
	if (terms[index - 2]?.kind !== 'quantity' || terms[index]?.kind !== 'quantity')
		return undefined;
	if (RUN_OPERATORS.has(getText(terms, index - 1))) return 'operator';
	// An emoji is longer than one character, or beyond the punctuation blocks.
	const isEmoji = terms[index - 1]?.kind === 'symbol' && getText(terms, index - 1) > '\u2500';
	return isEmoji || LIST_CONNECTORS.has(getText(terms, index - 1)) ? 'list' : undefined;
}

function createMention(
	terms: readonly Term[],
	index: number,
	term: QuantityTerm,
	usesLabels: boolean,
	context: NoteContext,
): Mention {
	let firstIndex = index;
	let lastIndex = index;
	while (getJoint(terms, firstIndex) === 'operator') firstIndex -= 2;
	while (getJoint(terms, lastIndex + 2) === 'operator') lastIndex += 2;
	// A second notation starts a run of its own: "18/36/25, 18/37/29".
	const startsNotation = firstIndex === index && lastIndex > index;
	const cues = listCues(terms, firstIndex, lastIndex, context);
	if (hasUnknownUnit(terms, index)) cues.push('unknownUnit');
	return {
		term,
		index,
		quantity: term.value,
		neighbor: terms
			.slice(Math.max(index - 3, 0), index)
			.findLast(({ kind }) => kind === 'quantity'),
		joint:
			startsNotation &&
			getJoint(
				terms,
				skipTerms(terms, index - 1, -1, ({ kind }) => kind !== 'quantity'),
			) === 'operator'
				? undefined
				: getJoint(terms, index),
		links: linkLabels(terms, index),
		cues,
		unlabelledCues: listUnlabelledCues(terms, index, usesLabels, context),
	};
}

/** Describes each quantity of `terms` by its labels and cues, in text order. */
export function listMentions(terms: readonly Term[], context: NoteContext): Mention[] {
	const usesLabels = terms.some(isDistinctLabel);
	const mentions: Mention[] = [];
	terms.forEach((term, index) => {
		if (term.kind === 'quantity' && mentions.length < MAX_MENTION_COUNT)
			mentions.push(createMention(terms, index, term, usesLabels, context));
	});
	linkSetNotations(mentions, terms, context);
	linkRestatements(mentions, terms);
	return linkLabelLists(mentions, terms);
}
