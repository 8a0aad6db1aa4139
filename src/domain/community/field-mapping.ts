import { getVisibleFields, isNumericField } from '@/domain/columns';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import { foldText } from '@/domain/fold-text';
import { convertBetweenUnits, roundConversion } from '@/domain/units/convert-value';
import { resolveStoredUnit } from '@/domain/units/find-unit';
import type { Unit } from '@/domain/units/unit-table';
import type { FieldDef, FieldValue, FieldValues } from '@tare/protocol/field';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

const MIN_CONVERSION_DIGIT_COUNT = 3;

export interface FieldPair {
	readonly localField: FieldDef;
	readonly communityField: FieldDef;
}

function getFieldUnit({ type, unit = '' }: FieldDef): Unit {
	return resolveStoredUnit(getTypeTraits(type).isInSeconds ? 's' : unit);
}

export function isConvertible(localField: FieldDef, communityField: FieldDef): boolean {
	if (isNumericField(localField) && isNumericField(communityField)) {
		return getFieldUnit(localField).dimension === getFieldUnit(communityField).dimension;
	}
	return localField.type === communityField.type;
}

export function isSameName(left: string, right: string): boolean {
	return foldText(left.trim()) === foldText(right.trim());
}

/**
 * Pairs each community field with the local field that `localFieldIdByFieldId` names, or else with
 * one that has its name, or else has it as an alias. The values of a pair are always convertible.
 * In a linked topic a hidden field is the last choice, so that hiding it erases no posted value.
 */
export function pairFields(
	localTopic: TopicSnapshot,
	communityTopic: TopicSnapshot,
	localFieldIdByFieldId?: Readonly<Record<string, string>>,
): FieldPair[] {
	const matchersByPriority: ((localField: FieldDef, communityField: FieldDef) => boolean)[] = [
		(localField, { id }) => localField.id === localFieldIdByFieldId?.[id],
		(localField, { name }) => isSameName(localField.name, name),
		(localField, { name }) => localField.aliases.some((alias) => isSameName(alias, name)),
	];
	const communityFields = getVisibleFields(communityTopic);
	const pairByFieldId = new Map<string, FieldPair>();

	function addPairs(localFields: readonly FieldDef[]): void {
		const unpairedFields = new Set(localFields);
		for (const isMatch of matchersByPriority) {
			for (const communityField of communityFields.filter(
				({ id }) => !pairByFieldId.has(id),
			)) {
				const localField = [...unpairedFields].find(
					(field) =>
						isMatch(field, communityField) && isConvertible(field, communityField),
				);
				if (!localField) continue;
				unpairedFields.delete(localField);
				pairByFieldId.set(communityField.id, { localField, communityField });
			}
		}
	}

	addPairs(getVisibleFields(localTopic));
	if (localFieldIdByFieldId) addPairs(localTopic.fields.filter(({ isHidden }) => isHidden));
	return communityFields.flatMap(({ id }) => pairByFieldId.get(id) ?? []);
}

export function convertBetweenFields(
	value: number,
	fromField: FieldDef,
	toField: FieldDef,
): number {
	return convertBetweenUnits(value, getFieldUnit(fromField), getFieldUnit(toField));
}

/** Converts a value to the unit of `toField`, keeping its precision: 5.2 mi is 8.37 km. */
export function convertFieldValue(
	value: FieldValue,
	fromField: FieldDef,
	toField: FieldDef,
): FieldValue {
	if (typeof value !== 'number') return value;
	const exactValue = convertBetweenFields(value, fromField, toField);
	return roundConversion(exactValue, value, MIN_CONVERSION_DIGIT_COUNT);
}

/** Converts a local value to the community's unit. */
export function convertPairedValue(
	{ localField, communityField }: FieldPair,
	value: FieldValue,
): FieldValue {
	return convertFieldValue(value, localField, communityField);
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
