import { computeSafetyNumber } from './safety-number';

const [FIRST_KEY, SECOND_KEY, THIRD_KEY] = ['1', '2', '3'].map((digit) => digit.repeat(64));
const SAFETY_NUMBER = computeSafetyNumber(FIRST_KEY, SECOND_KEY);

test('has 12 groups of 5 digits', () => {
	expect(SAFETY_NUMBER.join(' ')).toMatch(/^\d{5}( \d{5}){11}$/);
});

test('is the same for both people', () => {
	expect(computeSafetyNumber(SECOND_KEY, FIRST_KEY)).toEqual(SAFETY_NUMBER);
});

test('changes when a key is substituted', () => {
	expect(computeSafetyNumber(FIRST_KEY, THIRD_KEY)).not.toEqual(SAFETY_NUMBER);
});
