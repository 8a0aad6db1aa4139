import { SMALL_NUMBERS, TENS_FROM_TWENTY } from '@/domain/parser/languages/english';

import { getAttachedText, getText, type ReadResult, type Token } from './tokenize-text';

type NumberReader = (tokens: readonly Token[], index: number) => ReadResult<number> | undefined;

export const NUMBER_WORDS: readonly string[] = [
	...SMALL_NUMBERS.keys(),
	...TENS_FROM_TWENTY.keys(),
	'hundred',
	'thousand',
];

function getTens(tokens: readonly Token[], index: number): number | undefined {
	const tensIndex = TENS_FROM_TWENTY.get(getText(tokens, index));
	return tensIndex === undefined ? undefined : 20 + 10 * tensIndex;
}

/** Returns the index after a hyphen or an "and" between two parts of a number. */
function skipConnector(tokens: readonly Token[], index: number): number {
	return getText(tokens, index) === 'and' || getAttachedText(tokens, index) === '-'
		? index + 1
		: index;
}

/** Reads ones before tens, if they are the parts of one word: "two and seventy" for "zweiundsiebzig". */
function readOnesFirst(tokens: readonly Token[], index: number): ReadResult<number> | undefined {
	const tens = getTens(tokens, index + 2);
	if (tens === undefined || tokens[index]?.start !== tokens[index + 2]?.start) return undefined;
	const ones = getText(tokens, index) === 'a' ? 1 : SMALL_NUMBERS.get(getText(tokens, index));
	return ones && getText(tokens, index + 1) === 'and'
		? { value: tens + ones, nextIndex: index + 3 }
		: undefined;
}

/** Also reads the translated forms "twenty and a" (21) and "sixty twelve" (72). */
function readBelowHundred(tokens: readonly Token[], index: number): ReadResult<number> | undefined {
	const onesFirst = readOnesFirst(tokens, index);
	if (onesFirst) return onesFirst;
	const smallNumber = SMALL_NUMBERS.get(getText(tokens, index));
	if (smallNumber !== undefined) return { value: smallNumber, nextIndex: index + 1 };
	const tens = getTens(tokens, index);
	if (tens === undefined) return undefined;

	const onesIndex = skipConnector(tokens, index + 1);
	const isOne =
		onesIndex > index + 1 &&
		getText(tokens, onesIndex) === 'a' &&
		!['half', 'quarter', 'bit'].includes(getText(tokens, onesIndex + 1));
	const ones = isOne ? 1 : (SMALL_NUMBERS.get(getText(tokens, onesIndex)) ?? 0);
	const maxOnes = tens === 60 || tens === 80 ? 19 : 9;
	if (ones < 1 || ones > maxOnes) return { value: tens, nextIndex: index + 1 };
	return { value: tens + ones, nextIndex: onesIndex + 1 };
}

/** Creates a reader of "<part> <scaleWord> [and] <part>", where the first part may be "a" or absent. */
function createScaleReader(scaleWord: string, scale: number, readPart: NumberReader): NumberReader {
	return (tokens, index) => {
		const scaleIndex = getText(tokens, index) === 'a' ? index + 1 : index;
		const count =
			getText(tokens, scaleIndex) === scaleWord
				? { value: 1, nextIndex: scaleIndex }
				: readPart(tokens, index);
		if (!count || getText(tokens, count.nextIndex) !== scaleWord) return count;

		const nextIndex = count.nextIndex + 1;
		const rest = readPart(tokens, skipConnector(tokens, nextIndex));
		return {
			value: count.value * scale + (rest?.value ?? 0),
			nextIndex: rest?.nextIndex ?? nextIndex,
		};
	};
}

const readDozens = createScaleReader('dozen', 12, readBelowHundred);
const readHundreds = createScaleReader('hundred', 100, readDozens);
const readThousands = createScaleReader('thousand', 1000, readHundreds);

/** Also reads the spoken form that omits "hundred": "one twenty-five" is 125. */
function readInteger(tokens: readonly Token[], index: number): ReadResult<number> | undefined {
	const integer = readThousands(tokens, index);
	if (!integer || integer.value < 1 || integer.value > 9) return integer;
	const rest = readBelowHundred(tokens, integer.nextIndex);
	if (!rest || rest.value < 10) return integer;
	return { value: integer.value * 100 + rest.value, nextIndex: rest.nextIndex };
}

/** Reads an English number such as "thirty-six", "a hundred and five" or "six point eight". */
export function readNumberWords(
	tokens: readonly Token[],
	index: number,
): ReadResult<number> | undefined {
	const integer = readInteger(tokens, index);
	if (!integer || getText(tokens, integer.nextIndex) !== 'point') return integer;

	let decimals = '';
	let nextIndex = integer.nextIndex + 1;
	for (
		let part = readBelowHundred(tokens, nextIndex);
		part;
		part = readBelowHundred(tokens, nextIndex)
	) {
		decimals += String(part.value);
		nextIndex = part.nextIndex;
	}
	return decimals === '' ? integer : { value: Number(`${integer.value}.${decimals}`), nextIndex };
}
