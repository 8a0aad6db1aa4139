import { listLicenses, splitParagraphs } from './list-licenses';

describe('listLicenses', () => {
	const licenses = listLicenses();

	function getLicenseText(packageName) {
		return licenses
			.find(({ name }) => name === packageName)
			.documents.flat()
			.join('\n');
	}

	test('gives every package its terms', () => {
		const incompleteLicenses = licenses.filter(
			({ documents }) => !/"AS IS"|“AS IS”|'AS IS'/.test(documents.flat().join(' ')),
		);

		expect(incompleteLicenses).toEqual([]);
	});

	test('lists each version of a package once', () => {
		const ids = licenses.map(({ id }) => id);

		expect(ids).toEqual([...new Set(ids)]);
	});

	test('includes the licence of a font beside that of its package', () => {
		const text = getLicenseText('@expo-google-fonts/libre-baskerville');

		expect(text).toMatch(/MIT License.*Libre Baskerville Project Authors.*SIL OPEN FONT/s);
	});

	test('includes the notice of vendored code', () => {
		expect(getLicenseText('culori')).toContain('Björn Ottosson');
	});

	test('supplies the notice and terms of a package without a licence file', () => {
		expect(getLicenseText('@react-native/js-polyfills')).toMatch(
			/Copyright \(c\) Meta Platforms.*Permission is hereby granted/s,
		);
	});
});

describe('splitParagraphs', () => {
	test('joins wrapped lines and splits at blank ones', () => {
		expect(splitParagraphs('  free of\r\n  charge\r\n \r\nas is\r\n')).toEqual([
			'free of charge',
			'as is',
		]);
	});

	test.each([
		'Copyright A\nCopyright B',
		'Conditions:\n1. First\n2. Second',
		'* First\n* Second',
	])('keeps the lines of %j', (text) => {
		expect(splitParagraphs(text)).toEqual([text]);
	});

	test('drops horizontal rules, which are wider than a phone', () => {
		expect(splitParagraphs('-----\nTitle\n=====\n\nTerms')).toEqual(['Title', 'Terms']);
	});
});
