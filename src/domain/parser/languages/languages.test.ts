import { parseNote } from '@/domain/parser/parse-note';
import { MONTH_INDEXES } from '@/domain/parser/readers/date-words';
import {
	buildFields,
	getTemplateFields,
	PARSE_OPTIONS,
	parseText,
	TEMPLATES,
} from '@test/support/parser-topics';

import { LANGUAGES } from './languages';

const pressureFields = getTemplateFields('blood-pressure');

test.each([
	['de', 'einundzwanzig', 21],
	['de', 'zweihundertfünfunddreißig', 235],
	['de', 'siebeneinhalb', 7.5],
	['de', 'zweiundsiebzig Komma fünf', 72.5],
	['es', 'veintidós', 22],
	['es', 'ciento treinta y cinco', 135],
	['es', 'setecientos', 700],
	['fr', 'vingt et un', 21],
	['fr', 'soixante-douze', 72],
	['fr', 'quatre-vingt-dix-sept', 97],
])('reads the %s number "%s"', (locale, text, expected) => {
	expect(parseText(`level ${text}`, buildFields({ level: {} }), locale).values).toEqual({
		level: expected,
	});
});

test.each([
	['de-DE', '135 zu 85'],
	['es-ES', '135 sobre 85'],
	['fr-FR', '135 sur 85'],
])('reads the pair of %s in "%s"', (locale, text) => {
	expect(parseText(text, pressureFields, locale).values).toEqual({
		Systolic: 135,
		Diastolic: 85,
	});
});

test.each([
	['de-DE', 'siebeneinhalb Stunden'],
	['es-ES', '7 horas y media'],
	['fr-FR', 'sept heures et demie'],
	['fr-FR', 'de 23h à 6h30'],
])('reads the duration of %s in "%s"', (locale, text) => {
	expect(parseText(text, getTemplateFields('sleep'), locale).values).toEqual({
		Duration: 27_000,
	});
});

test.each([
	['de-DE', 'Tablette', 'Tablette vergessen'],
	['es-ES', 'Pastilla', 'olvidé la pastilla'],
	['fr-FR', 'Médicament', "j'ai oublié le médicament"],
])('reads forgetting under %s as no', (locale, name, text) => {
	expect(
		parseText(text, buildFields({ level: {}, [name]: { type: 'bool' } }), locale).values,
	).toEqual({ [name]: false });
});

test.each([
	['de-DE', 'gestern Abend um 8 Uhr'],
	['es-ES', 'ayer a las 8 de la tarde'],
	['fr-FR', 'hier à 20h'],
])('reads the time of %s in "%s"', (locale, prefix) => {
	const { timeSuggestion } = parseText(`${prefix} 135/85`, pressureFields, locale);

	expect(new Date(timeSuggestion.timestamp)).toEqual(new Date(2027, 0, 8, 20));
});

test('covers the typed words with the range of a translated value', () => {
	const { matchRanges } = parseText(
		'heute achtzig Kilo',
		getTemplateFields('body-weight'),
		'de-DE',
	);

	expect(matchRanges).toEqual([{ fieldId: 'Weight', start: 6, end: 18 }]);
});

test('reads the chosen language instead of that of the locale', () => {
	const { values } = parseNote('135 zu 85', pressureFields, { ...PARSE_OPTIONS, language: 'de' });

	expect(values).toEqual({ Systolic: 135, Diastolic: 85 });
});

test.each(LANGUAGES.map(({ code }) => code))(
	'reads the English example notes alike under %s',
	(language) => {
		const parseExamples = (options) =>
			TEMPLATES.map(
				({ exampleNote, fields }) => parseNote(exampleNote, fields, options).values,
			);

		expect(parseExamples({ ...PARSE_OPTIONS, language })).toEqual(parseExamples(PARSE_OPTIONS));
	},
);

test('indexes the months of every language', () => {
	expect(['march', 'marz', 'marzo', 'mars'].map((name) => MONTH_INDEXES.get(name))).toEqual([
		2, 2, 2, 2,
	]);
});
