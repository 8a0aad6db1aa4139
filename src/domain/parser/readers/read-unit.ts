import { appendUnitKey, createUnitKey, findUnitMeanings } from '@/domain/units/find-unit';
import type { Unit } from '@/domain/units/unit-table';

import { getAttachedText, getText, type ReadResult, type Token } from './tokenize-text';

const MAX_UNIT_TOKEN_COUNT = 5;
const CLOSING_BRACKETS: ReadonlyMap<string, string> = new Map([
	['(', ')'],
	['[', ']'],
]);

/** Returns the units that a lookup key can mean, the usual meaning first. */
export type UnitLookup = (key: string) => readonly Unit[];

/** Returns the short forms of a custom unit: "mmol" for mmol/L, "/km" for min/km, "u" for units. */
function listShortKeys(key: string): string[] {
	if (key === 'unit' || key === 'u' || key === 'iu') return ['unit', 'u', 'iu'];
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

		for (const shortKey of listShortKeys(key)) {
			const isTaken =
				customUnitsByKey.has(shortKey) || findUnitMeanings(shortKey, locale, []).length > 0;
			if (!isTaken) customUnitsByKey.set(shortKey, [unit]);
		}
	}
	return (key) => customUnitsByKey.get(key) ?? findUnitMeanings(key, locale, fieldUnits);
}

function readLongestUnit(
	tokens: readonly Token[],
	startIndex: number,
	findUnits: UnitLookup,
): ReadResult<readonly Unit[]> | undefined {
	let result: ReadResult<readonly Unit[]> | undefined;
	let key = '';
	for (let index = startIndex; index < startIndex + MAX_UNIT_TOKEN_COUNT; index += 1) {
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
