import { RUN_OPERATORS } from '@/domain/parser/languages/english';
import type { NoteContext } from '@/domain/parser/note/note-context';
import type { Feature } from '@/domain/parser/note/score/feature-weights';
import type { Term } from '@/domain/parser/note/term';
import { getText } from '@/domain/parser/readers/tokenize-text';
import { createWordSet } from '@/domain/parser/readers/word-set';
import { MAX_FIELD_COUNT } from '@tare/protocol/limits';

import { linkLabelLists } from './link-label-lists';
import { isDistinctLabel, linkLabels } from './link-labels';
import { linkRestatements } from './link-restatements';
import { linkSetNotations } from './link-set-notations';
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

/** Describes each quantity of `terms` by its labels and cues, in text order. */
export function listMentions(terms: readonly Term[], context: NoteContext): Mention[] {
	const usesLabels = terms.some(isDistinctLabel);
	const mentions: Mention[] = [];
	let notationCues: Feature[] = [];
	terms.forEach((term, index) => {
		if (term.kind !== 'quantity' || mentions.length >= MAX_MENTION_COUNT) return;
		const previous = mentions[mentions.length - 1];
		let joint = getJoint(terms, index);
		if (joint !== 'operator') {
			let lastIndex = index;
			while (getJoint(terms, lastIndex + 2) === 'operator') lastIndex += 2;
			notationCues = listCues(terms, index, lastIndex, context);
			// A second notation starts a run of its own: "18/36/25, 18/37/29".
			if (lastIndex > index && previous?.joint === 'operator') joint = undefined;
		}
		mentions.push({
			term,
			index,
			previous,
			joint,
			quantity: term.value,
			links: linkLabels(terms, index),
			cues: notationCues.concat(hasUnknownUnit(terms, index) ? 'unknownUnit' : []),
			unlabelledCues: listUnlabelledCues(terms, index, usesLabels, context),
		});
	});
	linkSetNotations(mentions, terms, context);
	linkRestatements(mentions, terms);
	return linkLabelLists(mentions, terms);
}
