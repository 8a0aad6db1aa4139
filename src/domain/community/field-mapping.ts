import { getVisibleFields, isNumericField } from '@/domain/columns';
import { convertBetweenUnits } from '@/domain/units/convert-value';
import { foldText, resolveStoredUnit } from '@/domain/units/find-unit';
import type { Unit } from '@/domain/units/unit-table';
import type { FieldDef, FieldValue, FieldValues } from '@tare/protocol/field';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

export interface FieldPair {
	readonly localField: FieldDef;
	readonly communityField: FieldDef;
}

function getFieldUnit({ type, unit = '' }: FieldDef): Unit {
	return resolveStoredUnit(type === 'duration' ? 's' : unit);
}

function isConvertible(localField: FieldDef, communityField: FieldDef): boolean {
	if (isNumericField(localField) && isNumericField(communityField)) {
		return getFieldUnit(localField).dimension === getFieldUnit(communityField).dimension;
	}
	return localField.type === communityField.type;
}

export function hasSameName(left: Pick<FieldDef, 'name'>, right: Pick<FieldDef, 'name'>): boolean {
	return foldText(left.name.trim()) === foldText(right.name.trim());
}

/**
 * Pairs each community field with the local field that `localFieldIdByFieldId` names, or else with
 * an unpaired one of the same name. The values of a pair are always convertible.
 */
export function pairFields(
	localTopic: TopicSnapshot,
	communityTopic: TopicSnapshot,
	localFieldIdByFieldId: Readonly<Record<string, string>> = {},
): FieldPair[] {
	const pairedIds = new Set(Object.values(localFieldIdByFieldId));
	const pairs: FieldPair[] = [];
	for (const communityField of getVisibleFields(communityTopic)) {
		const candidates = getVisibleFields(localTopic).filter((field) =>
			isConvertible(field, communityField),
		);
		const localField =
			candidates.find(({ id }) => id === localFieldIdByFieldId[communityField.id]) ??
			candidates.find(
				(field) => !pairedIds.has(field.id) && hasSameName(field, communityField),
			);
		if (!localField) continue;
		pairedIds.add(localField.id);
		pairs.push({ localField, communityField });
	}
	return pairs;
}

export function convertPairedNumber(pair: FieldPair, value: number): number {
	return convertBetweenUnits(
		value,
		getFieldUnit(pair.localField),
		getFieldUnit(pair.communityField),
	);
}

/** Converts a value of `pair.localField` to the unit of `pair.communityField`. */
export function convertPairedValue(pair: FieldPair, value: FieldValue): FieldValue {
	return typeof value === 'number' ? convertPairedNumber(pair, value) : value;
}

/** Returns the paired `localValues` by community field id, in the community's units. */
export function convertPairedValues(
	pairs: readonly FieldPair[],
	localValues: FieldValues,
): FieldValues {
	const values: Record<string, FieldValue> = {};
	for (const pair of pairs) {
		const value = localValues[pair.localField.id];
		if (value !== undefined) values[pair.communityField.id] = convertPairedValue(pair, value);
	}
	return values;
}
