import { getHeadlineColumns } from '@/domain/columns';
import { convertSheet } from '@/domain/import/convert-sheet';
import { buildTopic } from '@test/support/builders';
import { buildWorkbook, planContent } from '@test/support/spreadsheets';

import { setColumnIncluded } from './edit-plan';
import { getTargetTopic } from './import-plan';

async function listValues(plan) {
	const { fields } = getTargetTopic(plan);
	const { rows } = await convertSheet(plan.sheet, { ...plan.mapping, fields, locale: 'en-GB' });
	return rows.map(({ values }) => fields.map(({ id }) => values[id]));
}

describe.each([
	['a blood pressure', 'Date,BP,Pulse\n2025-01-31,120/80,60', [[120, 80, 60]]],
	['a unit column', 'Distance,Unit\n2,km\n500,m', [[2], [0.5]]],
	[
		'inconvertible units',
		'Value,Unit\n70,kg\n60,bpm',
		[
			[70, 'kg'],
			[60, 'bpm'],
		],
	],
	['a repeated header', 'Sys,Dia,Sys,Dia\n131,84,124,79', [[131, 84, 124, 79]]],
	['durations', 'Sleep (sec),Hike [h:mm]\n27000,2:30', [[27_000, 9000]]],
])('a file with %s', (_description, content, expectedValues) => {
	test('fills a new topic', async () => {
		expect(await listValues(await planContent(content))).toEqual(expectedValues);
	});

	test('has the same values in a second import into that topic', async () => {
		const plan = await planContent(content);
		const topic = buildTopic(getTargetTopic(plan));

		expect(await listValues(await planContent(content, topic))).toEqual(expectedValues);
	});
});

test.each([
	['BP\n120/80', ['Systolic', 'Diastolic']],
	['Pulse,SYS,DIA\n60,120,80', ['SYS', 'DIA']],
	[',Log ID,Weight\n0,88,70\n1,89,71', ['Weight']],
])('gives the topic of %j the headline %j', async (content, expectedNames) => {
	const topic = getTargetTopic(await planContent(content));

	expect(getHeadlineColumns(topic).map(({ name }) => name)).toEqual(expectedNames);
});

test.each([
	['Tests', 'Tests'],
	['Sheet1', 'Tank log'],
])('names the topic of the sheet %p %p', async (sheetName, expectedName) => {
	const rows = [['Value'], [1]];

	const { topic } = await planContent(buildWorkbook({ [sheetName]: rows, Other: rows }));

	expect(topic.name).toBe(expectedName);
});

test('leaves out both fields of a blood pressure column together', async () => {
	const plan = await planContent('BP,Pulse\n120/80,60');

	expect(await listValues(setColumnIncluded(plan, 0, false))).toEqual([[60]]);
});
