import { RUN_OPERATORS } from '@/domain/parser/languages/english';
import type { NoteContext } from '@/domain/parser/note/note-context';
import type { Feature } from '@/domain/parser/note/score/feature-weights';
import type { Term } from '@/domain/parser/note/term';
import { listFits } from '@/domain/parser/numeric-field';
import { getText } from '@/domain/parser/readers/tokenize-text';
import { createWordSet } from '@/domain/parser/readers/word-set';

import { linkLabelLists } from './link-label-lists';
import { linkLabels } from './link-labels';
import { linkRestatements } from './link-restatements';
import { linkSetNotations } from './link-set-notations';
import { hasUnknownUnit, listCues, listUnlabelledCues } from './list-cues';
import { isExcluded, listNonValueCues, type Mention } from './mention';

/** Bounds the work per keystroke. With more values than this beyond its fields, a text is a table. */
const MAX_SURPLUS_MENTION_COUNT = 20;
const LIST_CONNECTORS = createWordSet(', - : | ( @ in during to and at with avg', ['\n']);

function getJoint(terms: readonly Term[], index: number): Mention['joint'] {
	if (terms[index - 1]?.kind === 'quantity') return 'list';
	if (terms[index - 2]?.kind !== 'quantity' || terms[index]?.kind !== 'quantity')
		return undefined;
	if (RUN_OPERATORS.has(getText(terms, index - 1))) return 'operator';
	// An emoji is longer than one character, or beyond the punctuation blocks.
	const isEmoji = terms[index - 1]?.kind === 'symbol' && getText(terms, index - 1) > '\u2500';
	return isEmoji || LIST_CONNECTORS.has(getText(terms, index - 1)) ? 'list' : undefined;
}

/** Links the topic's first field to the first quantity that can be a value of the entry. */
function linkFirstValue(mentions: readonly Mention[], { numericFields }: NoteContext): void {
	const [field] = numericFields;
	const values = mentions.filter(
		(mention) =>
			!isExcluded(mention) &&
			(mention.quantity.notation === 'bare' ||
				numericFields.some((other) => listFits(mention.quantity, other).length > 0)),
	);
	const first =
		values.find(
			(mention) =>
				mention.links.some(({ isExclusive }) => isExclusive) ||
				listNonValueCues(mention).length === 0,
		) ?? values[0];
	if (!field || !first) return;
	const feature =
		first.quantity.notation === 'bare' || !field.unit ? 'firstNumber' : 'firstQuantity';
	first.links.push({ field, features: [feature], isDirect: false, isExclusive: false });
}

/** Describes each quantity of `terms` by its labels and cues, in text order. */
export function listMentions(terms: readonly Term[], context: NoteContext): Mention[] {
	const mentions: Mention[] = [];
	const maxCount = context.numericFields.length + MAX_SURPLUS_MENTION_COUNT;
	let notationCues: Feature[] = [];
	terms.forEach((term, index) => {
		if (term.kind !== 'quantity' || mentions.length >= maxCount) return;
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
			cues: notationCues.concat(
				hasUnknownUnit(terms, index, context) ? 'otherStatistic' : [],
			),
			unlabelledCues: listUnlabelledCues(terms, index, context),
		});
	});
	linkFirstValue(mentions, context);
	linkSetNotations(mentions, terms, context);
	linkRestatements(mentions, terms);
	return linkLabelLists(mentions, terms);
}
