import { extent, pairs, sum } from 'd3-array';

import { removeDuplicateTexts, splitChoices } from '@/domain/fields/choices';
import { getTypeTraits, normalizeField } from '@/domain/fields/field-behavior';
import { suggestMeaning } from '@/domain/fields/suggest-meaning';
import { hasWord, parseHeader } from '@/domain/import/header';
import { isValueCell } from '@/domain/import/layout/cell-kinds';
import type { MappedField } from '@/domain/import/mapping/column-mapping';
import { estimateNumber, getSamples, listDistinctCells, type Sheet } from '@/domain/import/sheet';
import { AVERAGE_WORDS, EXTREME_WORDS, RATE_WORDS } from '@/domain/import/vocabulary';
import { isNumeral, parseNumeral } from '@/domain/parser/readers/numeral';
import { createWordSet } from '@/domain/parser/readers/word-set';
import { validateName } from '@/domain/validate-topic';
import type { FieldDef } from '@tare/protocol/field';

/** These words add to the English names and the units that `suggestMeaning` knows. */
const METER_WORDS = createWordSet(
	'odo zahler zahlerstand kilometerstand tachostand stand contador odometro kilometraje compteur kilometrage',
);
/** These are meters only if several readings show it. */
const COUNTER_WORDS = createWordSet('reading mileage index lectura releve kwh m3');
const AMOUNT_WORDS = createWordSet(
	'amount count steps distance duration calories kcal cost spent paid litres liters gallons rain rainfall cups glasses drinks pages eggs kwh usage consumption menge anzahl schritte strecke distanz dauer kalorien kosten betrag liter regen niederschlag verbrauch cantidad pasos distancia duracion calorias coste importe litros lluvia consumo quantite duree cout montant pluie consommation',
);
const FIVE_POINT_WORDS = createWordSet(
	'rating stars mood quality bewertung sterne stimmung qualitat valoracion animo calidad humeur qualite',
);
const TEN_POINT_WORDS = createWordSet(
	'pain severity intensity energy stress rpe effort schmerz schmerzen starke energie dolor intensidad energia douleur intensite',
);
const NAME_WORDS = createWordSet(
	'exercise lift bean beans tank plant medication medicine symptom habit car vehicle pet hive ubung bohne becken pflanze medikament fahrzeug ejercicio planta medicamento coche exercice plante medicament voiture',
);
const STATED_RANGE_PATTERN = /^([01]) ?[-–] ?([3-9]|10)$/;
const MIN_COUNTER_READING_COUNT = 4;
const MAX_SUGGESTED_CHOICE_COUNT = 12;

/** Returns 0 unless the readings only rise, or only fall as in a file with the newest row first. */
function countMeterReadings(sheet: Sheet, columnIndex: number): number {
	const [separator = '.'] = sheet.profiles[columnIndex]?.decimalSeparator.notations ?? [];
	const readings = getSamples(sheet, columnIndex)
		.map(String)
		.filter(isNumeral)
		.map((text) => parseNumeral(text, separator)[0] ?? NaN);
	const directions = new Set(pairs(readings, (previous, next) => Math.sign(next - previous)));
	return directions.has(1) === directions.has(-1) ? 0 : new Set(readings).size;
}

function isMeter(sheet: Sheet, { field, columnIndex }: MappedField): boolean {
	const header = sheet.headers[columnIndex] ?? '';
	const readingCount = countMeterReadings(sheet, columnIndex);
	if (suggestMeaning(field) === 'meter' || hasWord(header, METER_WORDS)) return readingCount > 0;
	const hasLongReadings = getSamples(sheet, columnIndex).every((cell) =>
		/\d[\d., ]{2,}\d/.test(String(cell)),
	);
	return (
		hasWord(header, COUNTER_WORDS) &&
		hasLongReadings &&
		readingCount >= MIN_COUNTER_READING_COUNT
	);
}

/** A scale's limits reject later values, so only a header can suggest one. */
function inferScale(
	sheet: Sheet,
	{ field, columnIndex }: MappedField,
): Partial<FieldDef> | undefined {
	const values = listDistinctCells(sheet, columnIndex).map(estimateNumber);
	const [minValue = NaN, maxValue = NaN] = extent(values);
	if (field.unit || !values.every(Number.isInteger)) return undefined;

	const [, statedMin, statedMax] =
		STATED_RANGE_PATTERN.exec(parseHeader(field.name).bracketText ?? '') ?? [];
	const hasFivePointName = hasWord(field.name, FIVE_POINT_WORDS);
	const range = [
		{ isNamed: statedMin !== undefined, min: Number(statedMin), max: Number(statedMax) },
		{ isNamed: hasFivePointName, min: 1, max: 5 },
		{ isNamed: hasFivePointName || hasWord(field.name, TEN_POINT_WORDS), min: 0, max: 10 },
	].find(({ isNamed, min, max }) => isNamed && minValue >= min && maxValue <= max);
	return range && { isScale: true, min: range.min, max: range.max };
}

function isAmount({ name, unit = '' }: FieldDef): boolean {
	const isDerived = [AVERAGE_WORDS, EXTREME_WORDS, RATE_WORDS].some((words) =>
		hasWord(name, words),
	);
	const hasAmountName =
		suggestMeaning({ name, unit }) === 'amount' || hasWord(name, AMOUNT_WORDS);
	return hasAmountName && !isDerived && !/[/%]/.test(unit);
}

/** Offers the values of a column that repeats a few of them, singly or in lists such as "walk, tea". */
function inferChoices(sheet: Sheet, columnIndex: number): Partial<FieldDef> {
	const countByCell = [...(sheet.profiles[columnIndex]?.countByCell ?? [])];
	const lists = countByCell.map(([cell]) =>
		splitChoices({ allowsMultipleChoices: true }, String(cell)),
	);
	const choices = removeDuplicateTexts(lists.flat());
	const useCount = sum(countByCell, ([, count], index) => count * (lists[index]?.length ?? 0));
	const isRepeated = choices.length > 1 && useCount >= 2 * choices.length;
	if (!isRepeated || choices.length > MAX_SUGGESTED_CHOICE_COUNT) return {};
	if (choices.some((choice) => validateName(choice) ?? isValueCell(choice))) return {};
	return { choices, allowsMultipleChoices: lists.some((list) => list.length > 1) };
}

function inferMeaning(sheet: Sheet, mappedField: MappedField): Partial<FieldDef> {
	const { field, columnIndex } = mappedField;
	switch (field.type) {
		case 'number':
			if (isMeter(sheet, mappedField)) return { meaning: 'meter' };
			return inferScale(sheet, mappedField) ?? (isAmount(field) ? { meaning: 'amount' } : {});
		case 'duration':
			return isAmount(field) ? { meaning: 'amount' } : {};
		case 'text':
			return inferChoices(sheet, columnIndex);
		case 'bool':
		case 'date':
			return {};
	}
}

/** Suggests meters, amounts, scales, choices and the field that names each entry. */
export function inferMeanings(sheet: Sheet, mappedFields: readonly MappedField[]): FieldDef[] {
	const nameField = mappedFields.find(
		({ field, columnIndex }) =>
			getTypeTraits(field.type).isText &&
			hasWord(field.name, NAME_WORDS) &&
			getSamples(sheet, columnIndex).length > 0,
	);
	return mappedFields.map((mappedField) =>
		normalizeField({
			...mappedField.field,
			...inferMeaning(sheet, mappedField),
			isEntryName: mappedField === nameField,
		}),
	);
}
