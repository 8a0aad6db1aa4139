import type { Assignments } from './assignments';
import { type Link, scoreLink } from './score-link';
import type { Term } from './term';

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

/** Assigns each quantity that has a numeric field's name or alias before or after it. */
export function bindLabels(terms: readonly Term[], assignments: Assignments): void {
	const links: Link[] = [];
	let matching: Matching | undefined = findBestMatching(terms, assignments);
	for (; matching?.link; matching = matching.previous) links.push(matching.link);
	links.reverse();

	for (const isPartial of [false, true]) {
		for (const { field, label, quantity } of links) {
			if (label.value.isPartial === isPartial) assignments.assignQuantity(field, quantity);
		}
	}
}
