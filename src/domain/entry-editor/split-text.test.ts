import { splitText } from './split-text';

test('includes the text of equal ranges once', () => {
	const range = { start: 5, end: 9 };

	expect(splitText('both zero today', [range, range])).toEqual([
		{ start: 0, text: 'both ' },
		{ start: 5, text: 'zero', range },
		{ start: 9, text: ' today' },
	]);
});
