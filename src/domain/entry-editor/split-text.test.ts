import { splitText } from './split-text';

test('includes the text of equal ranges once', () => {
	const range = { start: 5, end: 9 };

	expect(splitText('both zero today', [range, range])).toEqual([
		{ start: 0, text: 'both ' },
		{ start: 5, text: 'zero', range },
		{ start: 9, text: ' today' },
	]);
});

test('leaves no gap between the values of one notation', () => {
	const ranges = [
		{ start: 0, end: 3 },
		{ start: 4, end: 6 },
	];

	expect(splitText('121/78', ranges).map(({ range }) => range)).toEqual(ranges);
});
