import { listQuestions } from '@/domain/import/plan/list-questions';
import { importFile, planFile } from '@test/support/import-file';
import { IMPORT_OPTIONS } from '@test/support/spreadsheets';
import { createTestDevice } from '@test/support/test-device';

function buildContent(dateCells) {
	return ['Date,Weight', ...dateCells.map((cell) => `${cell},80`)].join('\n');
}

test.each([
	[['25/04/01', '25/04/02', '25/04/03'], '2025-04-01T12:00', 1],
	[['25-03-31 07:40', '25-04-01 07:45'], '2025-03-31T07:40', 1],
	[['31.12.23', '31.12.24', '31.12.25'], '2023-12-31T12:00', 1],
	[['13/04/25', '14/04/25', '15/04/25'], '2025-04-13T12:00', 0],
])('%j starts at %s, with %i questions', async (dateCells, expectedTime, questionCount) => {
	const device = await createTestDevice();

	const [plan] = await planFile(device, buildContent(dateCells));
	const [{ rows }] = await importFile(device, buildContent(dateCells));

	expect(rows[0].measuredAt).toBe(Date.parse(expectedTime));
	expect(listQuestions(plan, IMPORT_OPTIONS)).toHaveLength(questionCount);
});

test('the next export keeps the year first, even if its own dates do not suggest that', async () => {
	const device = await createTestDevice();
	await importFile(device, buildContent(['25/04/01', '25/04/02']));

	const [{ rows }] = await importFile(device, buildContent(['25/05/14', '25/06/14']));

	expect(rows[0].measuredAt).toBe(Date.parse('2025-05-14T12:00'));
});
