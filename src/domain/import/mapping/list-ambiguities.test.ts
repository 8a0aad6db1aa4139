import { buildColumnCsv, buildNamedField, readFirstSheet } from '@test/support/spreadsheets';

import { setColumnFormat } from './column-mapping';
import { listAmbiguities } from './list-ambiguities';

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
	['Value (kg)', '5', { unit: 'ppm' }, [undefined, 5]],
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

	expect(interpretations.filter(({ isSelected }) => isSelected)).toMatchObject([{ value: 1.32 }]);
});
