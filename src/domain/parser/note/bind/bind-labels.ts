import type { Assignments } from '@/domain/parser/note/assignments';
import { isClauseBoundary, type Term } from '@/domain/parser/note/term';
import { PRESENT_WORDS } from '@/domain/parser/note/vocabulary/word-classes';

import { type Link, scoreLink } from './score-link';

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

/** Ranks links that compete for one field: a whole label, then "today", then the start of a clause. */
function rankLink(terms: readonly Term[], { label, labelIndex, quantityIndex }: Link): number {
	const beforeIndex = Math.min(labelIndex, quantityIndex) - 1;
	const afterIndex = Math.max(labelIndex, quantityIndex) + 1;
	const isPresent = terms
		.slice(Math.max(beforeIndex, 0), afterIndex + 1)
		.some(({ text }) => PRESENT_WORDS.has(text));
	const opensClause = isClauseBoundary(terms[beforeIndex]);
	return (label.value.isPartial ? 0 : 4) + (isPresent ? 2 : 0) + (opensClause ? 1 : 0);
}

/** Assigns each quantity that has a numeric field's name or alias before or after it. */
export function bindLabels(terms: readonly Term[], assignments: Assignments): void {
	const links: Link[] = [];
	let matching: Matching | undefined = findBestMatching(terms, assignments);
	for (; matching?.link; matching = matching.previous) links.push(matching.link);
	links.reverse();

	for (const { quantity } of links) assignments.discardQuantity(quantity);
	assignments.assignUndisputed(links.map((link) => ({ ...link, rank: rankLink(terms, link) })));
}
