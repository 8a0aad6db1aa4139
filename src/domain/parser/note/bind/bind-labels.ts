import type { Assignments, Proposal } from '@/domain/parser/note/assignments';
import { findContentWord, rankValue } from '@/domain/parser/note/clause';
import { isBareNumber, isContentWord, isVerb, type Term } from '@/domain/parser/note/term';

import type { Link } from './link-rules';
import { scoreLink } from './score-link';

/** A set of links that share no term, as a linked list from the last link to the first. */
interface Matching {
	readonly score: number;
	readonly link?: Link;
	readonly previous?: Matching;
}

function createLink(
	terms: readonly Term[],
	labelIndex: number,
	quantityIndex: number,
): Link | undefined {
	const label = terms[labelIndex];
	const quantity = terms[quantityIndex];
	if (label?.kind !== 'label' || quantity?.kind !== 'quantity' || !label.value.numericField)
		return undefined;
	return { field: label.value.numericField, label, labelIndex, quantity, quantityIndex };
}

/**
 * Labels and quantities form a path, on which each can pair with one neighbour. The pairing with
 * the highest total score reads a clause in one direction: "14g fat 52g carbs", "fat 14 carbs 52".
 */
function findBestMatching(terms: readonly Term[], assignments: Assignments): Matching {
	let best: Matching = { score: 0 };
	let bestWithoutPrevious = best;
	let previousIndex = -1;
	terms.forEach((term, index) => {
		const isOnPath =
			term.kind === 'quantity' || (term.kind === 'label' && term.value.numericField);
		if (!isOnPath) return;
		const link =
			createLink(terms, previousIndex, index) ?? createLink(terms, index, previousIndex);
		const linkScore =
			link && !assignments.isConsumed(link.quantity) ? scoreLink(terms, link) : 0;
		const extended = {
			score: bestWithoutPrevious.score + linkScore,
			link,
			previous: bestWithoutPrevious,
		};
		bestWithoutPrevious = best;
		if (extended.score > best.score) best = extended;
		previousIndex = index;
	});
	return best;
}

/** Ranks links that compete for one field: a whole label, then the occasion, then a plain clause. */
function rankLink(terms: readonly Term[], { label, labelIndex, quantityIndex }: Link): number {
	const isPlain =
		!findContentWord(terms, Math.min(labelIndex, quantityIndex), -1) &&
		!findContentWord(terms, quantityIndex, -1);
	return (
		(label.value.isPartial ? 0 : 8) + 2 * rankValue(terms, quantityIndex) + (isPlain ? 1 : 0)
	);
}

/** "Deep sleep 1h20" has a modified label, and "sleep score 82" lacks the unit of its field. */
function isWeakLink(
	terms: readonly Term[],
	{ field, labelIndex, quantity, quantityIndex }: Link,
): boolean {
	if (!field.unit || labelIndex > quantityIndex) return false;
	const modifier = terms[labelIndex - 1];
	const isModified =
		modifier?.kind === 'word' &&
		isContentWord(modifier) &&
		!isVerb(modifier) &&
		!isVerb(terms[labelIndex]);
	return isModified || (isBareNumber(quantity) && terms[quantityIndex - 1]?.kind === 'word');
}

/**
 * Assigns each quantity that has a numeric field's name or alias before or after it. Returns the
 * weak links, which apply only if no plain quantity has the field's unit.
 */
export function bindLabels(terms: readonly Term[], assignments: Assignments): Proposal[] {
	const strongLinks: Proposal[] = [];
	const weakLinks: Proposal[] = [];
	let matching: Matching | undefined = findBestMatching(terms, assignments);
	for (; matching?.link; matching = matching.previous) {
		const { field, quantity } = matching.link;
		const links = isWeakLink(terms, matching.link) ? weakLinks : strongLinks;
		links.unshift({ field, quantity, rank: rankLink(terms, matching.link) });
		assignments.discardQuantity(quantity);
	}
	assignments.assignUndisputed(strongLinks);
	return weakLinks;
}
