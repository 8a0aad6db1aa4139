import { appendToken, editBeforeCursor, removeLastToken } from './formula-draft';

const DOSE = { kind: 'field', fieldId: 'Dose' };
const PLUS = { kind: 'operator', operator: 'add' };
const TIMES = { kind: 'operator', operator: 'multiply' };

function createConstant(text) {
	return { kind: 'constant', text };
}

test.each([
	['2.05', '2.05'],
	['.5', '0.5'],
	['1.2.3', '1.23'],
	['12345678901', '123456789'],
])('the keys %p give the constant %p', (keys, expectedText) => {
	expect([...keys].map(createConstant).reduce(appendToken, [])).toEqual([
		createConstant(expectedText),
	]);
});

test('an operator replaces the one before it', () => {
	expect(appendToken([DOSE, PLUS], TIMES)).toEqual([DOSE, TIMES]);
});

test('removes one digit of a constant', () => {
	expect(removeLastToken([createConstant('100')])).toEqual([createConstant('10')]);
});

test('keeps the tokens after the cursor', () => {
	expect(editBeforeCursor([DOSE, PLUS, DOSE], 1, removeLastToken)).toEqual([PLUS, DOSE]);
});

test('adds no token beyond the limit', () => {
	const tokens = Array(60).fill(DOSE);

	expect(editBeforeCursor(tokens, 60, (leadingTokens) => appendToken(leadingTokens, PLUS))).toBe(
		tokens,
	);
});
