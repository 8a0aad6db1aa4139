import { buildTopic } from '@test/support/builders';
import { buildNamedField, IMPORT_OPTIONS, planContent } from '@test/support/spreadsheets';

import { getTargetTopic } from './import-plan';
import { listQuestions } from './list-questions';

const DOUBTFUL_TIME = 'Date,Time,Pulse\n2026-10-03,23:41,61';
const TWO_DATES = 'Timestamp,Day,Eggs\n2026-06-20 21:14,2026-06-17,5';

test.each([
	['a time', DOUBTFUL_TIME, ['23:41', 1421]],
	['two dates', TWO_DATES, ['2026-06-17', '2026-06-20']],
	['three decimals', 'Datum;Dichte\n25.01.2026;1,025', [1.025, 1025]],
])(
	'asks about %s, with both results and the likelier one selected',
	async (_description, content, [likelier, other]) => {
		const [{ answers }] = listQuestions(await planContent(content), IMPORT_OPTIONS);

		expect(new Map(answers.map(({ value, isSelected }) => [value, isSelected]))).toEqual(
			new Map([
				[likelier, true],
				[other, false],
			]),
		);
	},
);

test('asks which of two equally named columns fills a field', async () => {
	const topic = buildTopic({ fields: [buildNamedField('Sys')] });
	const plan = await planContent('Date,Morning Sys,Evening Sys\n2026-02-01,131,124', topic);

	expect(listQuestions(plan, IMPORT_OPTIONS)).toMatchObject([
		{ kind: 'column', answers: [{ value: 131 }, { value: 124 }] },
	]);
});

test.each([
	'Date,Time,Pulse\n2026-10-03,07:40,61',
	'Start,End,Duration\n2026-03-01 19:30,2026-03-02 05:10,09:40',
	'Date added,Date,Litres\n2026-06-20,2026-05-02,40',
])('asks nothing about %j', async (content) => {
	expect(listQuestions(await planContent(content), IMPORT_OPTIONS)).toEqual([]);
});

test.each([
	[DOUBTFUL_TIME, ['Time', 'Pulse']],
	[TWO_DATES, ['Day', 'Eggs']],
])('the other answer about %j leaves the fields %j', async (content, expectedNames) => {
	const [{ answers }] = listQuestions(await planContent(content), IMPORT_OPTIONS);

	const plan = answers.find(({ isSelected }) => !isSelected).applyAnswer();

	expect(getTargetTopic(plan).fields.map(({ name }) => name)).toEqual(expectedNames);
});
