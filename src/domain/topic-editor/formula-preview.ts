import type { Entry } from '@/domain/entry';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import type { FieldChanges } from '@/domain/formulas/compile-expression';
import type { Calculation } from '@/domain/formulas/formula-column';
import { SECONDS_PER_MINUTE } from '@/domain/time';
import { createChangeReader } from '@/domain/value-reader';
import type { FieldValues } from '@tare/protocol/field';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

/** Distinct, so that no difference between two operands is zero. */
const EXAMPLE_VALUES = [40, 8, 5, 2, 3, 7, 11];

/** A formula's result, with the operands that gave it. */
export interface FormulaPreview {
	readonly values: FieldValues;
	readonly changes: FieldChanges;
	readonly result?: number;
	/** Absent if the operands are examples. */
	readonly entry?: Entry;
}

function previewExample({ operandFields, computeValue }: Calculation): FormulaPreview {
	const values = Object.fromEntries(
		operandFields.map(({ id, type }, index) => {
			const value = EXAMPLE_VALUES[index] ?? 1;
			return [id, getTypeTraits(type).isInSeconds ? value * SECONDS_PER_MINUTE : value];
		}),
	);
	return { values, changes: values, result: computeValue(values, values) };
}

/** Evaluates `calculation` on the newest of `entries` that gives a result, or else on examples. */
export function previewFormula(
	topic: TopicSnapshot,
	calculation: Calculation,
	entries: readonly Entry[],
): FormulaPreview {
	for (const [index, entry] of entries.entries()) {
		const changes = Object.fromEntries(
			calculation.changedFields.map((field) => {
				const readChange = createChangeReader(
					topic,
					field,
					entries.slice(index + 1),
					calculation.operandFields,
				);
				return [field.id, readChange(entry)?.amount];
			}),
		);
		const result = calculation.computeValue(entry.values, changes);
		if (result !== undefined) return { values: entry.values, changes, result, entry };
	}
	return previewExample(calculation);
}
