import { buildField, buildTopic } from '@test/support/builders';

import { renameInTopic, renameText, validateRename } from './rename-text';

const field = buildField({
	type: 'text',
	choices: ['Wine', 'Stress', 'Alcohol'],
	allowsMultipleChoices: true,
});
const rename = { field, oldText: 'Wine', newText: 'Alcohol' };

test.each([
	['wine', 'Alcohol'],
	['Stress, Wine', 'Stress, Alcohol'],
	['Wine, Stress, Alcohol', 'Alcohol, Stress'],
	['Red wine', 'Red wine'],
])('renames "%s" to "%s"', (text, expected) => {
	expect(renameText(rename, text)).toBe(expected);
});

test('merges the choices and renames the one-tap value', () => {
	const topic = buildTopic({ fields: [field], oneTapValues: { [field.id]: 'Wine' } });

	expect(renameInTopic(rename, topic)).toMatchObject({
		fields: [{ choices: ['Alcohol', 'Stress'] }],
		oneTapValues: { [field.id]: 'Alcohol' },
	});
});

test.each([
	[' ', 'required'],
	['Beer, wine', 'has-comma'],
	['x'.repeat(41), 'text-too-long'],
])('rejects "%s" as %s', (newText, code) => {
	expect(validateRename({ ...rename, newText })).toMatchObject({ code });
});
