import { listScaleValues } from '@/domain/fields/field-behavior';
import type { Topic } from '@/domain/topic';
import type { FieldDef } from '@tare/protocol/field';
import type { Formula } from '@tare/protocol/formula';

import { convertFormula } from './convert-formula';
import {
	convertNumber,
	convertValues,
	invertUnitChange,
	type UnitChange,
	type UnitConversion,
} from './unit-change';

export interface ConvertedTopic {
	/** Lacks `brokenFormulas`. */
	readonly topic: Topic;
	readonly conversion: UnitConversion;
	/** The formulas that cannot keep their meaning, such as a sum of two different units. */
	readonly brokenFormulas: readonly Formula[];
}

function convertFields(fields: readonly FieldDef[], change: UnitChange): FieldDef[] {
	return fields.map((field) => {
		if (!change.fieldIds.includes(field.id)) return field;
		const { min, max } = field;
		const convertedField = {
			...field,
			unit: change.toUnit || undefined,
			min: min === undefined ? undefined : convertNumber(change, min),
			max: max === undefined ? undefined : convertNumber(change, max),
		};
		return {
			...convertedField,
			isScale: listScaleValues(convertedField).length > 0 || undefined,
		};
	});
}

/** Applies `requestedChange` to those of its fields that have its `fromUnit`. */
export function convertTopic(topic: Topic, requestedChange: UnitChange): ConvertedTopic {
	const { fromUnit, toUnit, method, factor, isReversal } = requestedChange;
	const fieldIds = topic.fields
		.filter(({ id, unit = '' }) => requestedChange.fieldIds.includes(id) && unit === fromUnit)
		.map(({ id }) => id)
		.sort();
	const change = { fieldIds, fromUnit, toUnit, method, factor, isReversal };
	const fields = convertFields(topic.fields, change);
	const results = topic.formulas.flatMap(
		(formula) => convertFormula(formula, topic.fields, fields, change) ?? [],
	);
	const factorByFormulaId = Object.fromEntries(
		results.map((result) => [result.formula.id, result.factor]),
	);
	return {
		topic: {
			...topic,
			fields,
			formulas: results.map(({ formula }) => formula),
			oneTapValues: topic.oneTapValues && convertValues(change, topic.oneTapValues),
			unitChanges: [...(topic.unitChanges ?? []), change],
		},
		conversion: {
			...change,
			topicId: topic.id,
			previousFields: topic.fields,
			factorByFormulaId,
		},
		brokenFormulas: topic.formulas.filter(({ id }) => !(id in factorByFormulaId)),
	};
}

function getChangeKey({ fieldIds, fromUnit, toUnit, method, factor }: UnitChange): string {
	return JSON.stringify([fieldIds, fromUnit, toUnit, method, factor]);
}

/** Undoes the changes that only `source` has had, then makes those that only `target` has had. */
function listChangesBetween(source: Topic, target: Topic): readonly UnitChange[] {
	const { unitChanges: sourceChanges = [] } = source;
	const { unitChanges: targetChanges = [] } = target;
	// A reconstructed topic lists only the changes since its original was lost.
	if (target.createdAt === 0 && source.createdAt !== 0) return targetChanges;

	const targetKeys = targetChanges.map(getChangeKey);
	const differenceIndex = sourceChanges.findIndex(
		(change, index) => getChangeKey(change) !== targetKeys[index],
	);
	const commonCount = differenceIndex === -1 ? sourceChanges.length : differenceIndex;
	return [
		...sourceChanges.slice(commonCount).reverse().map(invertUnitChange),
		...targetChanges.slice(commonCount),
	];
}

/** Returns the conversions, in order, from the units of one version of a topic to another's. */
export function listConversionsBetween(source: Topic, target: Topic): UnitConversion[] {
	let currentTopic = source;
	return listChangesBetween(source, target).map((change) => {
		const { topic, conversion } = convertTopic(currentTopic, change);
		currentTopic = topic;
		return conversion;
	});
}
