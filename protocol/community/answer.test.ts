import { decodeAnswer, encodeAnswer } from './answer';

test('encodes only the date and value of each point', () => {
	const plaintext = encodeAnswer([{ measuredAt: 1, value: 18.5, note: 'Private' }]);

	expect(Buffer.from(plaintext).toString()).toBe('[{"measuredAt":1,"value":18.5}]');
});

test.each(['', '{}', '[{"measuredAt":1}]', '[{"measuredAt":1,"value":1e999}]'])(
	'rejects the plaintext %j',
	(text) => {
		expect(decodeAnswer(Buffer.from(text))).toBeUndefined();
	},
);

test('rejects a plaintext that is not valid UTF-8', () => {
	const plaintext = Buffer.from('[{"measuredAt":1,"value":"\xff"}]', 'latin1');

	expect(decodeAnswer(plaintext)).toBeUndefined();
});
