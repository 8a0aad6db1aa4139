import { randomUUID } from 'node:crypto';

import { validateTopic } from '@/domain/validate-topic';
import { buildTopic } from '@test/support/builders';
import { buildColumnCsv, buildNamedField, readFirstSheet } from '@test/support/spreadsheets';

import { setColumnFormat } from './column-mapping';
import { inferFields } from './infer-fields';
import { listAmbiguities } from './list-ambiguities';
import { suggestMapping } from './suggest-mapping';
import { suggestTopic } from './suggest-topic';

describe('suggestMapping', () => {
	const fields = [
		buildNamedField('Dose', { unit: 'g', aliases: ['in', 'grounds'] }),
		buildNamedField('Yield', { unit: 'g' }),
		buildNamedField('Temperature', { unit: '°C' }),
	];

	test.each([
		['DOSE', { Dose: 1 }],
		['yield_g', { Yield: 1 }],
		['Grounds (oz)', { Dose: 1 }],
		['Target dose', { Dose: 1 }],
		['Water (°F)', { Temperature: 1 }],
		['Mass (g)', {}],
		['Days in bag', {}],
	])('maps the header %p as %j', async (header, expectedIndexes) => {
		const sheet = await readFirstSheet(buildColumnCsv(header, ['18']));

		expect(suggestMapping(sheet, fields, 'en-GB').columnIndexByFieldId).toEqual(
			expectedIndexes,
		);
	});

	test('leaves the column of a date field to that field', async () => {
		const sheet = await readFirstSheet('Roast date,Brewed\n2025-01-20,2025-01-31');

		const mapping = suggestMapping(
			sheet,
			[buildNamedField('Roast date', { type: 'date' })],
			'en-GB',
		);

		expect(mapping).toMatchObject({
			columnIndexByFieldId: { 'Roast date': 0 },
			timestampColumnIndexes: [1],
		});
	});

	test.each([
		[
			['07:30', '19:45'],
			[0, 1],
		],
		[
			['00:00', '00:05', '00:10', '00:15'],
			[0, 1],
		],
		[['23:10', '27:30'], [0]],
		[['0:27', '0:28'], [0]],
	])(
		'for the Time cells %j, suggests the timestamp columns %j',
		async (cells, expectedIndexes) => {
			const sheet = await readFirstSheet(buildColumnCsv('Time', cells));

			expect(suggestMapping(sheet, [], 'en-GB').timestampColumnIndexes).toEqual(
				expectedIndexes,
			);
		},
	);

	test('takes neither a score nor a count for the date', async () => {
		const sheet = await readFirstSheet('Rating,Odometer\n4/5,45000');

		expect(suggestMapping(sheet, [], 'en-GB').timestampColumnIndexes).toEqual([]);
	});
});

test('suggestTopic returns the topic whose fields the sheet names', async () => {
	const topics = [buildTopic({ fields: [buildNamedField('Weight')] }), buildTopic()];
	const sheet = await readFirstSheet('Date,Dose,Yield\n2025-01-31,18,40');

	expect(suggestTopic(sheet, topics, 'en-GB')).toBe(topics[1]);
});

describe('inferFields', () => {
	test.each([
		['Weight (lbs)', ['150', 'lots', '151'], ['Weight', 'number', 'lb']],
		['body_weight_kg', ['70'], ['Body weight', 'number', 'kg']],
		['Water (gal)', ['2'], ['Water', 'number', 'UK gal']],
		['TDS', ['9.1%'], ['TDS', 'number', '%']],
		['Max HR', ['171'], ['Max HR', 'number', undefined]],
		['Mg', ['1320'], ['Mg', 'number', undefined]],
		['Grip (left)', ['40'], ['Grip (left)', 'number', undefined]],
		['Pace', ['5:30'], ['Pace', 'duration', undefined]],
		['Keeper', ['TRUE', 'no'], ['Keeper', 'bool', undefined]],
		['Roasted', ['12/20/2024'], ['Roasted', 'date', undefined]],
		['Mood', ['calm'], ['Mood', 'text', undefined]],
	])('infers %p with the cells %j as %j', async (header, cells, expectedField) => {
		const sheet = await readFirstSheet(buildColumnCsv(header, cells));

		const { name, type, unit } = inferFields(sheet, 'en-GB', randomUUID).fields[1];

		expect([name, type, unit]).toEqual(expectedField);
	});

	test('gives valid names to duplicate, long and missing headers', async () => {
		const longHeader = 'a'.repeat(60);
		const sheet = await readFirstSheet(
			`Date,${longHeader},${longHeader},,_\n2025-01-31,1,2,3,4`,
		);

		const { fields } = inferFields(sheet, 'en-GB', randomUUID);

		expect(validateTopic(buildTopic({ fields }))).toEqual([]);
	});
});

describe('listAmbiguities', () => {
	const options = { locale: 'en-GB', referenceTime: new Date(2027, 0, 9) };
	const mapping = { columnIndexByFieldId: { Value: 1 }, timestampColumnIndexes: [0] };

	async function listInterpretations(content, fieldOverrides, columnMapping = mapping) {
		const sheet = await readFirstSheet(content);
		const fields = [buildNamedField('Value', fieldOverrides)];
		return listAmbiguities(sheet, fields, columnMapping, options).flatMap(
			({ interpretations }) => interpretations,
		);
	}

	test.each([
		['Value', '03/04/2025', { type: 'date' }, ['2025-04-03', '2025-03-04']],
		['Value', '1,320', {}, [1320, 1.32]],
		['Value', '7:40', { type: 'duration' }, [460, 27_600]],
		['Value', '2', { type: 'duration' }, [2, 120, 7200]],
		['Value F', '68', { unit: '°C' }, [20, 68]],
		['Value (mg/l)', '5', { unit: 'ppm' }, [undefined, 5]],
	])('offers a choice for %p with the cell %p', async (header, cell, field, expectedValues) => {
		const interpretations = await listInterpretations(buildColumnCsv(header, [cell]), field);

		expect(interpretations.map(({ value }) => value)).toEqual(expectedValues);
	});

	test.each([
		['Value', ['03/04/2025', '13/04/2025'], { type: 'date' }],
		['Value', ['1,320', '25,4'], {}],
		['Value (mm:ss)', ['7:40'], { type: 'duration' }],
		['Value (lb)', ['150'], { unit: 'kg' }],
	])('offers no choice for %p with the cells %j', async (header, cells, field) => {
		expect(await listInterpretations(buildColumnCsv(header, cells), field)).toEqual([]);
	});

	test('offers no choice for a file that Tare exported', async () => {
		const content = 'Measured at,Value,Note\r\n2025-01-31T07:40:00.000+01:00,1.234,';

		expect(await listInterpretations(content)).toEqual([]);
	});

	test('selects the interpretation that the user chose', async () => {
		const chosenMapping = setColumnFormat(mapping, 1, { decimalSeparator: ',' });

		const interpretations = await listInterpretations(
			buildColumnCsv('Value', ['1,320']),
			{},
			chosenMapping,
		);

		expect(interpretations.filter(({ isSelected }) => isSelected)).toMatchObject([
			{ value: 1.32 },
		]);
	});
});
