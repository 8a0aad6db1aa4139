import { hasAmbiguousDot } from '@/domain/parser/ambiguous-dot';
import { fitQuantity, type NumericField } from '@/domain/parser/numeric-field';
import type { TextRange } from '@/domain/parser/parse-result';
import type { DecimalSeparator } from '@/domain/parser/readers/numeral';
import type { FieldDef, FieldValue } from '@tare/protocol/field';

import { getTypedNumber, type QuantityTerm, type Term } from './term';

export interface Assignment extends TextRange {
	readonly fieldId: string;
	readonly value: FieldValue;
	readonly isConverted: boolean;
}

/** A quantity that a stage proposes for a field. */
export interface Proposal {
	readonly field: NumericField;
	readonly quantity: QuantityTerm;
	readonly rank?: number;
}

/** The values found so far. A field keeps its first value, so earlier stages take precedence. */
export class Assignments {
	private readonly assignmentByField = new Map<FieldDef, Assignment>();
	private readonly fieldByTerm = new Map<Term, NumericField | undefined>();

	constructor(private readonly decimalSeparator: DecimalSeparator) {}

	hasValue(field: FieldDef): boolean {
		return this.assignmentByField.has(field);
	}

	isConsumed(term: Term): boolean {
		return this.fieldByTerm.has(term);
	}

	getField(term: Term): NumericField | undefined {
		return this.fieldByTerm.get(term);
	}

	assignValue(
		field: FieldDef,
		value: FieldValue,
		{ start, end }: TextRange,
		isConverted = false,
	): void {
		if (this.hasValue(field)) return;
		this.assignmentByField.set(field, { fieldId: field.id, value, start, end, isConverted });
	}

	/** Empties `field` if its value was read from `term`. */
	removeValue(field: FieldDef, term: Term): void {
		if (this.assignmentByField.get(field)?.start === term.start)
			this.assignmentByField.delete(field);
	}

	/** Consumes `term` even if `field` has a value, so that a repeat never reaches another field. */
	assignQuantity(field: NumericField, term: QuantityTerm): void {
		this.fieldByTerm.set(term, field);
		const fit = fitQuantity(term.value, field);
		if (!fit || hasAmbiguousDot(term.value, field, this.decimalSeparator)) return;
		const hasOtherUnit =
			fit.typedUnit !== undefined && fit.typedUnit.factor !== field.unit?.factor;
		this.assignValue(
			field.definition,
			fit.value,
			term,
			hasOtherUnit && field.definition.type === 'number',
		);
	}

	/** Assigns each field's proposal of the highest rank, unless equally good ones disagree. */
	assignUndisputed(proposals: readonly Proposal[]): void {
		for (const field of new Set(proposals.map((proposal) => proposal.field))) {
			const competitors = proposals.filter((proposal) => proposal.field === field);
			const maxRank = Math.max(...competitors.map(({ rank = 0 }) => rank));
			const winners = competitors.filter(({ rank = 0 }) => rank === maxRank);
			const numbers = new Set(winners.map(({ quantity }) => getTypedNumber(quantity)));
			if (winners[0] && numbers.size === 1) this.assignQuantity(field, winners[0].quantity);
		}
	}

	/** Consumes a term whose meaning is known, but which no field takes. */
	discardQuantity(term: QuantityTerm): void {
		this.fieldByTerm.set(term, undefined);
	}

	listInTextOrder(): Assignment[] {
		return [...this.assignmentByField.values()].sort(
			(first, second) => first.start - second.start,
		);
	}
}
