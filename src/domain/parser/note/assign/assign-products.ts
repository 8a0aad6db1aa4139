import type { Assignments } from '@/domain/parser/note/assignments';
import { findFieldByLabel, type NoteContext } from '@/domain/parser/note/note-context';
import {
	getTypedNumber,
	isBareNumber,
	isContentWord,
	type QuantityTerm,
	type Term,
} from '@/domain/parser/note/term';
import { REPETITION_LABELS, SET_LABELS } from '@/domain/parser/note/vocabulary/field-labels';
import { fitQuantity, type NumericField } from '@/domain/parser/numeric-field';
import { getText } from '@/domain/parser/readers/tokenize-text';

type Role = 'sets' | 'repetitions' | 'load';

/** A larger first factor is a load: "100x5". */
const MAX_SET_COUNT = 12;

/** Returns the roles of the bare numbers among `factors`, in order. */
function listRoles(factors: readonly QuantityTerm[]): Role[] {
	const [first = 0, second] = factors.filter(isBareNumber).map(getTypedNumber);
	const loadIndex = factors.findIndex(
		({ value }) => value.readings[0]?.unit?.dimension === 'mass',
	);
	if (second === undefined)
		return [loadIndex >= 0 || factors.length === 1 ? 'repetitions' : 'sets'];
	if (loadIndex === 0 && first > second) return ['repetitions', 'sets'];
	const startsWithLoad = loadIndex < 0 && (first > MAX_SET_COUNT || !Number.isInteger(first));
	return startsWithLoad ? ['load', 'repetitions', 'sets'] : ['sets', 'repetitions', 'load'];
}

/** "For" is the sign in "140 kg for 3". */
function isProductSign(terms: readonly Term[], index: number): boolean {
	if (getText(terms, index) !== 'for') return getText(terms, index) === 'x';
	return (
		terms[index - 1]?.kind === 'quantity' &&
		isBareNumber(terms[index + 1]) &&
		terms[index + 2]?.text !== 'x'
	);
}

function listProducts(terms: readonly Term[]): QuantityTerm[][] {
	const products: QuantityTerm[][] = [];
	terms.forEach((term, index) => {
		if (term.kind !== 'quantity') return;
		const followsSign = isProductSign(terms, index - 1);
		const precedesFactor =
			isProductSign(terms, index + 1) && terms[index + 2]?.kind === 'quantity';
		if (followsSign && terms[index - 2]?.kind === 'quantity') products.at(-1)?.push(term);
		else if (followsSign || precedesFactor) products.push([term]);
	});
	return products;
}

/** Assigns "3x8 @ 60", "100kg x 5" and "3 sets of 8" in a topic that counts sets or repetitions. */
export function assignProducts(
	terms: readonly Term[],
	context: NoteContext,
	assignments: Assignments,
): void {
	const fieldByRole: Record<Role, NumericField | undefined> = {
		sets: findFieldByLabel(context, SET_LABELS),
		repetitions: findFieldByLabel(context, REPETITION_LABELS),
		load: context.numericFields.find(({ unit }) => unit?.dimension === 'mass'),
	};
	if (!fieldByRole.sets && !fieldByRole.repetitions) return;

	function assignRole(term: QuantityTerm, role: Role | undefined): void {
		const field = role && fieldByRole[role];
		if (assignments.isConsumed(term)) return;
		if (field && fitQuantity(term.value, field)?.isInRange)
			assignments.assignQuantity(field, term);
		else assignments.discardQuantity(term);
	}

	for (const factors of listProducts(terms)) {
		const roles = listRoles(factors);
		factors.filter(isBareNumber).forEach((term, index) => assignRole(term, roles[index]));
	}
	terms.forEach((term, index) => {
		if (term.kind !== 'quantity' || !isBareNumber(term)) return;
		const previousText = getText(terms, index - 1);
		if (previousText === 'of' && SET_LABELS.has(getText(terms, index - 2)))
			assignRole(term, 'repetitions');

		const followsProduct = ['@', 'at'].includes(previousText)
			? ['x', 'of'].includes(getText(terms, index - 3))
			: getText(terms, index - 2) === 'x';
		const isLoad = getTypedNumber(term) > MAX_SET_COUNT && !isContentWord(terms[index + 1]);
		if (followsProduct && isLoad) assignRole(term, 'load');
	});
}
