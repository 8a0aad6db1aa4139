import { buildField } from '@test/support/builders';

import { addChoice, extendChoices, toggleChoice } from './choices';

const SINGLE = buildField({ type: 'text', choices: ['Sweet', 'Sour'] });
const MULTIPLE = { ...SINGLE, allowsMultipleChoices: true };

test.each([
	['replaces the only choice', SINGLE, 'Sweet', 'Sour'],
	['clears the selected choice', SINGLE, 'sour', ''],
	['adds to several choices', MULTIPLE, 'Sweet', 'Sweet, Sour'],
	['removes one of several choices', MULTIPLE, 'sour,Sweet', 'Sweet'],
])('toggling %s', (_description, field, value, expectedValue) => {
	expect(toggleChoice(field, value, 'Sour')).toBe(expectedValue);
});

test('a typed choice takes the spelling of an existing one', () => {
	expect(addChoice(SINGLE, '', ' SOUR')).toBe('Sour');
});

test('extends the choices by each new one', () => {
	expect(extendChoices(MULTIPLE, 'sweet, Thin, thin').choices).toEqual(['Sweet', 'Sour', 'Thin']);
});

test.each([
	['a field without choices', buildField({ type: 'text' }), 'Thin'],
	['text that is too long for a choice', SINGLE, 'a'.repeat(41)],
	[
		'a full list',
		{ ...SINGLE, choices: Array.from({ length: 100 }, (_, index) => `${index}`) },
		'Thin',
	],
])('adds no choice for %s', (_description, field, value) => {
	expect(extendChoices(field, value)).toBe(field);
});
