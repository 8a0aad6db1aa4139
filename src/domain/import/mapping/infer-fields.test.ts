import { randomUUID } from 'node:crypto';

import { validateTopic } from '@/domain/validate-topic';
import { buildTopic } from '@test/support/builders';
import { buildColumnCsv, readFirstSheet } from '@test/support/spreadsheets';

import { inferFields } from './infer-fields';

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
	['Glucose mmol/L', ['6.4'], ['Glucose', 'number', 'mmol/L']],
	['Stroke Rate/Cadence', ['22'], ['Stroke Rate/Cadence', 'number', undefined]],
	['temp_c', ['6.5'], ['Temp', 'number', '°C']],
	['Vitamin C', ['500'], ['Vitamin C', 'number', undefined]],
	['bodyWeightKg', ['70'], ['Body weight', 'number', 'kg']],
	['Weight', ['7 lb 9 oz'], ['Weight', 'number', 'lb']],
	['Time in bed (seconds)', ['27725'], ['Time in bed', 'duration', undefined]],
	['Time (s)', ['28'], ['Time', 'number', 's']],
	['Sleep [h:mm]', ['7:40'], ['Sleep', 'duration', undefined]],
	['End time', ['17:00:10'], ['End time', 'text', undefined]],
	['End', ['2025-02-01 06:30'], ['End', 'text', undefined]],
	['Short date', ['May 9'], ['Short date', 'text', undefined]],
	['Activity ID', ['9100000011'], ['Activity ID', 'text', undefined]],
	['Record Type', ['0'], ['Record Type', 'text', undefined]],
	['Mood', ['calm'], ['Mood', 'text', undefined]],
])('infers %p with the cells %j as %j', async (header, cells, expectedField) => {
	const sheet = await readFirstSheet(buildColumnCsv(header, cells));

	const { name, type, unit } = inferFields(sheet, 'en-GB', randomUUID).fields[1];

	expect([name, type, unit]).toEqual(expectedField);
});

test('gives valid names to duplicate, long and missing headers', async () => {
	const longHeader = 'a'.repeat(60);
	const sheet = await readFirstSheet(`Date,${longHeader},${longHeader},,_\n2025-01-31,1,2,3,4`);

	const { fields } = inferFields(sheet, 'en-GB', randomUUID);

	expect(validateTopic(buildTopic({ fields }))).toEqual([]);
});
