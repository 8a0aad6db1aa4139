import { getFormulaColumns } from '@/domain/columns';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import type { Topic } from '@/domain/topic';
import type { FieldDef } from '@tare/protocol/field';
import { MAX_NAME_LENGTH, MAX_NUMBER_MAGNITUDE } from '@tare/protocol/limits';

import { type ConvertedTopic, convertTopic } from './convert-topic';
import { areUnitsConvertible, type UnitChange } from './unit-change';

const MAX_FACTOR = 1e9;

export type UnitChangeError =
	| {
			readonly code:
				| 'field-mismatch'
				| 'unit-unchanged'
				| 'unit-too-long'
				| 'invalid-factor'
				| 'number-too-large';
	  }
	| { readonly code: 'formula-broken'; readonly formulaName: string };

export type UnitChangePlan =
	(ConvertedTopic & { readonly error?: undefined }) | { readonly error: UnitChangeError };

export function listUnitFields({ fields }: Topic): FieldDef[] {
	return fields.filter(({ type }) => getTypeTraits(type).canHaveUnit);
}

/** Returns the other fields that have the unit of `field`, and so can change with it. */
export function listSameUnitFields(topic: Topic, field: FieldDef): FieldDef[] {
	if (!field.unit) return [];
	return listUnitFields(topic).filter(({ id, unit }) => id !== field.id && unit === field.unit);
}

/** Returns the ids of those that share a formula or the headline with `field`. */
export function listRelatedFieldIds(topic: Topic, field: FieldDef): string[] {
	const operandGroups = getFormulaColumns(topic).map(
		({ calculation }) => calculation?.operandFields.map(({ id }) => id) ?? [],
	);
	const relatedIds = [topic.headlineFieldIds, ...operandGroups]
		.filter((fieldIds) => fieldIds.includes(field.id))
		.flat();
	return listSameUnitFields(topic, field)
		.map(({ id }) => id)
		.filter((id) => relatedIds.includes(id));
}

function hasValidFactor({ method, fromUnit, toUnit, factor }: UnitChange): boolean {
	if (method === 'relabel') return true;
	if (factor === undefined) return areUnitsConvertible(fromUnit, toUnit);
	return factor >= 1 / MAX_FACTOR && factor <= MAX_FACTOR;
}

function undoesLastChange({ unitChanges = [] }: Topic, change: UnitChange): boolean {
	const lastChange = unitChanges.findLast(({ fieldIds }) =>
		fieldIds.some((id) => change.fieldIds.includes(id)),
	);
	return lastChange?.method === change.method && lastChange.fromUnit === change.toUnit;
}

export function hasOversizedNumber(values: readonly unknown[]): boolean {
	return values.some(
		(value) => typeof value === 'number' && Math.abs(value) > MAX_NUMBER_MAGNITUDE,
	);
}

function listTopicValues({ fields, formulas, oneTapValues = {} }: Topic): unknown[] {
	return [
		...fields.flatMap(({ min, max }) => [min, max]),
		...formulas.flatMap(({ tokens }) => tokens.map((token) => 'value' in token && token.value)),
		...Object.values(oneTapValues),
	];
}

/** Validates a change that the user requests, and returns its effect on `topic`. */
export function planUnitChange(topic: Topic, change: UnitChange): UnitChangePlan {
	const { fieldIds, fromUnit, toUnit } = change;
	const fields = listUnitFields(topic).filter(
		({ id, unit = '' }) => fieldIds.includes(id) && unit === fromUnit,
	);
	if (fields.length !== fieldIds.length) return { error: { code: 'field-mismatch' } };
	if (toUnit === fromUnit) return { error: { code: 'unit-unchanged' } };
	if (toUnit.length > MAX_NAME_LENGTH) return { error: { code: 'unit-too-long' } };
	if (!hasValidFactor(change)) return { error: { code: 'invalid-factor' } };

	const isReversal = undoesLastChange(topic, change) || undefined;
	const plan = convertTopic(topic, { ...change, isReversal });
	const [brokenFormula] = plan.brokenFormulas;
	if (brokenFormula)
		return { error: { code: 'formula-broken', formulaName: brokenFormula.name } };
	return hasOversizedNumber(listTopicValues(plan.topic))
		? { error: { code: 'number-too-large' } }
		: plan;
}
