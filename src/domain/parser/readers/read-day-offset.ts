import { DAY_COUNT_BY_PERIOD, DAY_OFFSETS, WEEKDAY_INDEXES } from './date-words';
import { readNumberWords } from './read-number-words';
import { getText, type ReadResult, type Token } from './tokenize-text';

const MAX_PHRASE_WORD_COUNT = 3;

function readDayPhrase(tokens: readonly Token[], index: number): ReadResult<number> | undefined {
	let phrase = getText(tokens, index);
	for (let nextIndex = index + 1; nextIndex <= index + MAX_PHRASE_WORD_COUNT; nextIndex += 1) {
		const value = DAY_OFFSETS.get(phrase);
		if (value !== undefined) return { value, nextIndex };
		phrase += ` ${getText(tokens, nextIndex)}`;
	}
	return undefined;
}

function readWeekday(
	tokens: readonly Token[],
	index: number,
	referenceTime: Date,
): ReadResult<number> | undefined {
	const excludesToday = getText(tokens, index) === 'last';
	const weekdayIndex = excludesToday ? index + 1 : index;
	const weekday = WEEKDAY_INDEXES.get(getText(tokens, weekdayIndex));
	if (weekday === undefined) return undefined;
	const dayCount = (referenceTime.getDay() - weekday + 7) % 7;
	return { value: dayCount === 0 && excludesToday ? -7 : -dayCount, nextIndex: weekdayIndex + 1 };
}

function readPeriodAgo(tokens: readonly Token[], index: number): ReadResult<number> | undefined {
	if (getText(tokens, index + 2) !== 'ago') return undefined;
	const text = getText(tokens, index) === 'a' ? '1' : getText(tokens, index);
	const periodCount = /^\d{1,3}$/.test(text)
		? Number(text)
		: readNumberWords(tokens, index)?.value;
	const dayCount = DAY_COUNT_BY_PERIOD.get(getText(tokens, index + 1));
	if (periodCount === undefined || dayCount === undefined) return undefined;
	return { value: -periodCount * dayCount, nextIndex: index + 3 };
}

/** Reads "yesterday", "last Friday" or "3 days ago" as a number of days after `referenceTime`. */
export function readDayOffset(
	tokens: readonly Token[],
	index: number,
	referenceTime: Date,
): ReadResult<number> | undefined {
	return (
		readDayPhrase(tokens, index) ??
		readWeekday(tokens, index, referenceTime) ??
		readPeriodAgo(tokens, index)
	);
}
