import { getAttachedText, getText, type ReadResult, type Token } from './tokenize-text';

export interface ClockTime {
	readonly hours: number;
	readonly minutes: number;
	readonly seconds: number;
	/** A suffix such as "pm" rules out a duration. */
	readonly hasSuffix: boolean;
}

const CLOCK_SUFFIXES = ['am', 'pm', 'uhr', 'oclock'];

function readColonPart(tokens: readonly Token[], colonIndex: number): number | undefined {
	if (getAttachedText(tokens, colonIndex) !== ':') return undefined;
	const text = getAttachedText(tokens, colonIndex + 1);
	return /^[0-5]\d$/.test(text) ? Number(text) : undefined;
}

/** Reads "07:45", "19:04:21", "7pm" or "6.30 a.m.". */
export function readClockTime(
	tokens: readonly Token[],
	index: number,
): ReadResult<ClockTime> | undefined {
	if (tokens[index]?.kind !== 'number') return undefined;
	const colonMinutes = readColonPart(tokens, index + 1);
	const seconds = colonMinutes === undefined ? undefined : readColonPart(tokens, index + 3);
	const suffixIndex =
		index + 1 + (colonMinutes === undefined ? 0 : 2) + (seconds === undefined ? 0 : 2);
	const suffix = getText(tokens, suffixIndex);
	const hasSuffix = CLOCK_SUFFIXES.includes(suffix);
	if (colonMinutes === undefined && !hasSuffix) return undefined;

	const match = /^(\d\d?)(?:\.?([0-5]\d))?$/.exec(getText(tokens, index));
	if (!match || (match[2] !== undefined && colonMinutes !== undefined)) return undefined;
	let hours = Number(match[1]);
	if (hours > 23 || (suffix === 'am' && hours > 12)) return undefined;
	if (suffix === 'am') hours %= 12;
	if (suffix === 'pm') hours = (hours % 12) + 12;

	const minutes = colonMinutes ?? Number(match[2] ?? 0);
	return {
		value: { hours, minutes, seconds: seconds ?? 0, hasSuffix },
		nextIndex: hasSuffix ? suffixIndex + 1 : suffixIndex,
	};
}
