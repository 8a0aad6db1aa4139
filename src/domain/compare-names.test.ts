import { compareNames } from './compare-names';

test('sorts digits by their value, and letters regardless of case', () => {
	expect(['Phone 10', 'Phone 2', 'coach'].sort(compareNames)).toEqual([
		'coach',
		'Phone 2',
		'Phone 10',
	]);
});
