import { getAttachedText, getText, type ReadResult, type Token } from './tokenize-text';
import { indexWords } from './word-set';

const SMALL_NUMBERS = indexWords(
	'zero nil,one,two,three,four,five,six,seven,eight,nine,ten,eleven,twelve,thirteen,fourteen,fifteen,sixteen,seventeen,eighteen,nineteen'.split(
		',',
	),
);
const TENS_FROM_TWENTY = indexWords(
	'twenty,thirty,forty,fifty,sixty,seventy,eighty,ninety'.split(','),
);

type NumberReader = (tokens: readonly Token[], index: number) => ReadResult<number> | undefined;

export const NUMBER_WORDS: readonly string[] = [
	...SMALL_NUMBERS.keys(),
	...TENS_FROM_TWENTY.keys(),
];

function readBelowHundred(tokens: readonly Token[], index: number): ReadResult<number> | undefined {
	const smallNumber = SMALL_NUMBERS.get(getText(tokens, index));
	if (smallNumber !== undefined) return { value: smallNumber, nextIndex: index + 1 };
	const tensIndex = TENS_FROM_TWENTY.get(getText(tokens, index));
	if (tensIndex === undefined) return undefined;

	const tens = 20 + 10 * tensIndex;
	const onesIndex = getAttachedText(tokens, index + 1) === '-' ? index + 2 : index + 1;
	const ones = SMALL_NUMBERS.get(getText(tokens, onesIndex)) ?? 0;
	if (ones < 1 || ones > 9) return { value: tens, nextIndex: index + 1 };
	return { value: tens + ones, nextIndex: onesIndex + 1 };
}

/** Creates a reader of "<part> <scaleWord> [and] <part>", where the first part may be "a". */
function createScaleReader(scaleWord: string, scale: number, readPart: NumberReader): NumberReader {
	return (tokens, index) => {
		const isArticle =
			getText(tokens, index) === 'a' && getText(tokens, index + 1) === scaleWord;
		const count = isArticle ? { value: 1, nextIndex: index + 1 } : readPart(tokens, index);
		if (!count || getText(tokens, count.nextIndex) !== scaleWord) return count;

		const nextIndex = count.nextIndex + 1;
		const rest = readPart(
			tokens,
			getText(tokens, nextIndex) === 'and' ? nextIndex + 1 : nextIndex,
		);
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
