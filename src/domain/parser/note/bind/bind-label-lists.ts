import type { Assignments } from '@/domain/parser/note/assignments';
import { endsClause } from '@/domain/parser/note/clause';
import { isVerb, type QuantityTerm, type Term } from '@/domain/parser/note/term';
import type { NumericField } from '@/domain/parser/numeric-field';
import { getText } from '@/domain/parser/readers/tokenize-text';
import { createWordSet } from '@/domain/parser/readers/word-set';

const LIST_SEPARATORS = createWordSet('/ , and & + x');
const LIST_LINKS = createWordSet(': = - are were both all each at still');
const DISTRIBUTIVE_WORDS = createWordSet('both all each');

/** Reads the items at `startIndex`, `startIndex + 2` and so on, while separators join them. */
function readList<Item>(
	terms: readonly Term[],
	startIndex: number,
	getItem: (term: Term | undefined) => Item | undefined,
): Item[] {
	const items: Item[] = [];
	for (let index = startIndex; ; index += 2) {
		const item = getItem(terms[index]);
		if (item) items.push(item);
		if (!item || !LIST_SEPARATORS.has(getText(terms, index + 1))) return items;
	}
}

function getLabelledField(term: Term | undefined): NumericField | undefined {
	return term?.kind === 'label' ? term.value.numericField : undefined;
}

function getQuantity(term: Term | undefined): QuantityTerm | undefined {
	return term?.kind === 'quantity' ? term : undefined;
}

/** Binds "ammonia/nitrite/nitrate 0/0/15", "ammonia and nitrite both zero" and "1 kg each of fruit and sugar". */
export function bindLabelLists(terms: readonly Term[], assignments: Assignments): void {
	for (let index = 0; index < terms.length; index += 1) {
		if (terms[index]?.kind !== 'label') continue;
		const fields = readList(terms, index, getLabelledField);
		if (fields.length < 2) continue;
		const sharedQuantity =
			getText(terms, index - 2) === 'each' && getQuantity(terms[index - 3]);
		if (sharedQuantity && terms[index - 1]?.kind === 'word')
			fields.forEach((field) => assignments.assignQuantity(field, sharedQuantity));
		const followsValue = terms[index - 1]?.kind === 'quantity';
		const opensClause = endsClause(terms[index - 1]) && !isVerb(terms[index]);
		const separator = getText(terms, index + 1);
		index += 2 * fields.length - 2;

		let isDistributive = false;
		while (LIST_LINKS.has(getText(terms, index + 1))) {
			index += 1;
			isDistributive ||= DISTRIBUTIVE_WORDS.has(getText(terms, index));
		}
		const quantities = readList(terms, index + 1, getQuantity);
		isDistributive ||= separator === 'and' && opensClause && quantities.length === 1;
		const isParallel =
			quantities.length >= fields.length &&
			(separator === '/' || (!followsValue && separator !== ','));
		if (!isDistributive && !isParallel) continue;
		fields.forEach((field, fieldIndex) => {
			const quantity = quantities[isDistributive ? 0 : fieldIndex];
			if (quantity) assignments.assignQuantity(field, quantity);
		});
	}
}
