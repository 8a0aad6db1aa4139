import {
	appendUnitKey,
	collectKeyPrefixes,
	createUnitKey,
	findUnitMeanings,
	TABLE_KEY_PREFIXES,
} from '@/domain/units/find-unit';
import { CUSTOM_UNIT_SYNONYMS, type Unit } from '@/domain/units/unit-table';

import { getAttachedText, getText, type ReadResult, type Token } from './tokenize-text';

const CLOSING_BRACKETS: ReadonlyMap<string, string> = new Map([
	['(', ')'],
	['[', ']'],
]);

const SYNONYM_KEYS = CUSTOM_UNIT_SYNONYMS.map((row) => row.split(', ').map(createUnitKey));

export interface UnitLookup {
	/** Returns the units that a lookup key can mean, the usual meaning first. */
	(key: string): readonly Unit[];
	/** Returns whether a longer key starts with `key`. */
	readonly isPrefix: (key: string) => boolean;
}

/** Returns the other spellings of a custom unit: "mmol" for mmol/L, "/km" for min/km, "amps" for A. */
function listAlternativeKeys(key: string): string[] {
	const synonyms = SYNONYM_KEYS.find((keys) => keys.includes(key));
	if (synonyms) return synonyms;
	const [numerator, denominator] = key.split(' / ');
	if (numerator === undefined || denominator === undefined) return [];
	return [numerator, `/ ${denominator}`, numerator + denominator];
}

/** Creates a lookup over the unit table and the custom units among `fieldUnits`. */
export function createUnitLookup(fieldUnits: readonly Unit[], locale: string): UnitLookup {
	const customUnitsByKey = new Map<string, readonly Unit[]>();
	for (const unit of fieldUnits) {
		if (!unit.dimension.startsWith('custom:')) continue;
		const key = createUnitKey(unit.symbol);
		customUnitsByKey.set(key, [unit]);

		for (const alternativeKey of listAlternativeKeys(key)) {
			const isTaken =
				customUnitsByKey.has(alternativeKey) ||
				findUnitMeanings(alternativeKey, locale, []).length > 0;
			if (!isTaken) customUnitsByKey.set(alternativeKey, [unit]);
		}
	}
	const customPrefixes = collectKeyPrefixes([...customUnitsByKey.keys()]);
	const findUnits = (key: string): readonly Unit[] =>
		customUnitsByKey.get(key) ?? findUnitMeanings(key, locale, fieldUnits);
	findUnits.isPrefix = (key: string): boolean =>
		TABLE_KEY_PREFIXES.has(key) || customPrefixes.has(key);
	return findUnits;
}

function readLongestUnit(
	tokens: readonly Token[],
	startIndex: number,
	findUnits: UnitLookup,
): ReadResult<readonly Unit[]> | undefined {
	let result: ReadResult<readonly Unit[]> | undefined;
	let key = '';
	for (let index = startIndex; key === '' || findUnits.isPrefix(key); index += 1) {
		const token = tokens[index];
		if (!token || token.text === ',') break;
		if (token.kind === 'number' && (key === '' || !(token.isAttached || key.endsWith('/'))))
			break;
		if (token.text === '.' && key === 'fl') continue;

		key = appendUnitKey(key, token.text);
		const units = findUnits(key);
		if (units.length > 0) result = { value: units, nextIndex: index + 1 };
	}
	return result;
}

/** Reads the unit after a number: "kg", "fl. oz", "-calorie" or "(kg)". */
export function readUnit(
	tokens: readonly Token[],
	index: number,
	findUnits: UnitLookup,
): ReadResult<readonly Unit[]> | undefined {
	const text = getText(tokens, index);
	if (getAttachedText(tokens, index) === '-' && tokens[index + 1]?.isAttached) {
		return readLongestUnit(tokens, index + 1, findUnits);
	}
	if (text === "'" && getAttachedText(tokens, index + 1) === "'") {
		return { value: findUnits('"'), nextIndex: index + 2 };
	}
	const isOpeningQuote =
		(text === '"' || text === "'") &&
		!tokens[index]?.isAttached &&
		tokens[index + 1]?.isAttached;
	if (isOpeningQuote) return undefined;

	const closingBracket = CLOSING_BRACKETS.get(text);
	if (closingBracket === undefined) return readLongestUnit(tokens, index, findUnits);
	const unit = readLongestUnit(tokens, index + 1, findUnits);
	if (!unit || getText(tokens, unit.nextIndex) !== closingBracket) return undefined;
	return { value: unit.value, nextIndex: unit.nextIndex + 1 };
}
