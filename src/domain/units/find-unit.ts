import { foldText } from '@/domain/fold-text';

import {
	ALTERNATIVE_MEANINGS,
	CASE_SENSITIVE_CUSTOM_SYMBOLS,
	REGIONAL_SPELLINGS,
	type Unit,
	UNIT_ROWS,
} from './unit-table';

const DEGREE_WORDS = new Set(['deg', 'degs', 'degree', 'degrees', 'grad', 'degres', 'grados']);
const UNIT_PART_PATTERN = /\p{L}+|\d+|[^\s.]/gu;
const IMPERIAL_LOCALE_PATTERN = /-GB\b/i;

/** Appends one folded word or symbol to the lookup key of a unit. */
export function appendUnitKey(key: string, part: string): string {
	let keyPart = part;
	if (part === 'per') keyPart = '/';
	else if (DEGREE_WORDS.has(part)) keyPart = '°';
	else if (part.length > 2 && part.endsWith('s')) keyPart = part.slice(0, -1);
	return key === '' ? keyPart : `${key} ${keyPart}`;
}

/** Returns a lookup key that ignores case, accents, spacing, dots and plurals. */
export function createUnitKey(text: string): string {
	const parts: readonly string[] =
		foldText(text.replace(/[º˚]/g, '°')).match(UNIT_PART_PATTERN) ?? [];
	return parts.reduce(appendUnitKey, '');
}

function indexUnits(): ReadonlyMap<string, Unit> {
	const unitByKey = new Map<string, Unit>();
	for (const [dimension, rows] of Object.entries(UNIT_ROWS)) {
		for (const [symbol, name, factor, spellings, offset = 0] of rows) {
			const unit = { symbol, dimension, factor, offset };
			for (const spelling of [symbol, name, ...(spellings?.split(', ') ?? [])]) {
				unitByKey.set(createUnitKey(spelling), unit);
			}
		}
	}
	return unitByKey;
}

const UNIT_BY_KEY = indexUnits();
const REGIONAL_SYMBOL_BY_KEY: ReadonlyMap<string, string> = new Map(
	Object.entries(REGIONAL_SPELLINGS).flatMap(([symbol, spellings]) =>
		spellings.map((spelling) => [spelling, symbol] as const),
	),
);

/** Returns the incomplete starts of `keys`: "miles" and "miles /" of "miles / hour". */
export function collectKeyPrefixes(keys: readonly string[]): ReadonlySet<string> {
	return new Set(
		keys.flatMap((key) => [...key.matchAll(/ /g)].map(({ index }) => key.slice(0, index))),
	);
}

export const TABLE_KEY_PREFIXES = collectKeyPrefixes([
	...UNIT_BY_KEY.keys(),
	...REGIONAL_SYMBOL_BY_KEY.keys(),
]);

/** A regional spelling ("gal") means the variant in `fieldUnits`, or else that of `locale`. */
function findUnitByKey(key: string, locale: string, fieldUnits: readonly Unit[]): Unit | undefined {
	const regionalSymbol = REGIONAL_SYMBOL_BY_KEY.get(key);
	if (regionalSymbol === undefined) return UNIT_BY_KEY.get(key);

	const usUnit = UNIT_BY_KEY.get(`us ${regionalSymbol}`);
	const ukUnit = UNIT_BY_KEY.get(`uk ${regionalSymbol}`);
	const fieldUnit = fieldUnits.find((unit) => unit === usUnit || unit === ukUnit);
	return fieldUnit ?? (IMPERIAL_LOCALE_PATTERN.test(locale) ? ukUnit : usUnit);
}

/** Returns every table unit that a typed `key` can mean, the usual meaning first. */
export function findUnitMeanings(key: string, locale: string, fieldUnits: readonly Unit[]): Unit[] {
	const usualUnit = findUnitByKey(key, locale, fieldUnits);
	const units = usualUnit ? [usualUnit] : [];
	for (const alternativeKey of ALTERNATIVE_MEANINGS.get(key) ?? []) {
		const unit = findUnitByKey(alternativeKey, locale, fieldUnits);
		if (unit) units.push(unit);
	}
	return units;
}

/** Returns the table unit for typed `text`. Gallons, pints and cups are imperial only in the UK. */
export function findUnit(
	text: string,
	locale: string,
	fieldUnits: readonly Unit[] = [],
): Unit | undefined {
	if (CASE_SENSITIVE_CUSTOM_SYMBOLS.includes(text)) return undefined;
	return findUnitByKey(createUnitKey(text), locale, fieldUnits);
}

/**
 * Returns the unit that a field stores as `text`, independently of the locale. Text that is not in
 * the table is a custom unit, which converts only to itself.
 */
export function resolveStoredUnit(text: string): Unit {
	return (
		findUnit(text, 'en-US') ?? {
			symbol: text,
			dimension: `custom:${createUnitKey(text)}`,
			factor: 1,
			offset: 0,
		}
	);
}

/** Returns the text to store for a typed unit: "gallons" becomes "UK gal" under en-GB. */
export function toStoredUnit(text: string, locale: string): string {
	const isRegional = REGIONAL_SYMBOL_BY_KEY.has(createUnitKey(text));
	return (isRegional ? findUnit(text, locale)?.symbol : undefined) ?? text.trim();
}
