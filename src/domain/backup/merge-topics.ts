import { validateFormula } from '@/domain/formulas/formula-column';
import { isNewerVersion } from '@/domain/record-version';
import type { Topic } from '@/domain/topic';
import { createUniqueName } from '@/domain/unique-name';
import type { FieldDef, FieldValues } from '@tare/protocol/field';
import { MAX_FIELD_COUNT, MAX_NAME_LENGTH } from '@tare/protocol/limits';
import { validateValues } from '@tare/protocol/validate-values';

import { matchesFieldType } from './matches-field-type';

type EntryValues = readonly { readonly values: FieldValues }[];

interface NamedField {
	readonly id: string;
	readonly name: string;
}

function listNamedFields({ fields, formulas }: Topic): NamedField[] {
	return [...fields, ...formulas];
}

function hasField(topic: Topic, fieldId: string): boolean {
	return listNamedFields(topic).some(({ id }) => id === fieldId);
}

/** Appends the fields that only `older` has, as optional fields with unused names. */
export function addMissingFields(newer: Topic, older: Topic): Topic {
	const usedNames = listNamedFields(newer).map(({ name }) => name);
	const isMissing = ({ id }: NamedField): boolean => !hasField(newer, id);

	function assignUniqueName<Field extends NamedField>(field: Field): Field {
		const name = createUniqueName(field.name, usedNames, MAX_NAME_LENGTH);
		usedNames.push(name);
		return { ...field, name };
	}

	const hasEntryName = newer.fields.some(({ isEntryName }) => isEntryName);
	const fields = older.fields.filter(isMissing).map((field) =>
		assignUniqueName({
			...field,
			required: false,
			isEntryName: hasEntryName ? undefined : field.isEntryName,
		}),
	);
	const formulas = older.formulas.filter(isMissing).map(assignUniqueName);
	return {
		...newer,
		fields: [...newer.fields, ...fields],
		formulas: [...newer.formulas, ...formulas],
	};
}

/** Gives `field` the type and unit of the first of `versions` that fits every entry, if one does. */
function fitField(
	field: FieldDef,
	versions: readonly Topic[],
	entries: EntryValues,
): FieldDef | undefined {
	const definitions = versions.flatMap(({ fields }) =>
		fields.filter(({ id }) => id === field.id),
	);
	if (definitions.length === 1) {
		const required = field.required && entries.every(({ values }) => field.id in values);
		return { ...field, required };
	}
	if (definitions.every(({ type, unit }) => type === field.type && unit === field.unit))
		return field;
	return definitions
		.map(({ type, unit }) => ({ ...field, type, unit }))
		.find((candidate) => entries.every(({ values }) => matchesFieldType(candidate, values)));
}

/**
 * Returns the newer version of a topic with the fields of both, or undefined if no valid topic can
 * hold them all. `entries` lists the entries of both versions.
 */
export function mergeTopics(
	savedTopic: Topic,
	backupTopic: Topic,
	entries: EntryValues,
	currentTime: number,
): Topic | undefined {
	const union = isNewerVersion(backupTopic, savedTopic, currentTime)
		? addMissingFields(backupTopic, savedTopic)
		: addMissingFields(savedTopic, backupTopic);
	if (listNamedFields(union).length > MAX_FIELD_COUNT) return undefined;

	// A reconstructed topic has a `createdAt` of 0 and only inferred types, so the original is first.
	const versions = [savedTopic, backupTopic].sort(
		(left, right) => right.createdAt - left.createdAt,
	);
	const fields = union.fields.map((field) => fitField(field, versions, entries));
	if (!fields.every((field) => field !== undefined)) return undefined;

	const isOneTapValid = validateValues(fields, union.oneTapValues ?? {}).length === 0;
	return {
		...union,
		fields,
		oneTapValues: isOneTapValid ? union.oneTapValues : undefined,
		formulas: union.formulas.filter((formula) => !validateFormula(formula, fields)),
		unitChanges: versions[0]?.unitChanges,
		createdAt: Math.max(savedTopic.createdAt, backupTopic.createdAt),
	};
}
