import { pairs } from 'd3-array';
import fc from 'fast-check';

import { listQuestions } from '@/domain/import/plan/list-questions';
import { renameTextValue } from '@/services/repair/rename-service';
import { changeUnit } from '@/services/repair/unit-service';
import { updateTopic } from '@/services/topic/topic-service';
import { exportArchive, restoreArchive } from '@test/support/backup';
import { buildField } from '@test/support/builders';
import { importFile, planFile } from '@test/support/import-file';
import { IMPORT_OPTIONS } from '@test/support/spreadsheets';
import { createTestDevice } from '@test/support/test-device';

const LONG_FILE = 'Date,Metric,Value\n2026-01-13,Weight,72\n2026-01-13,Steps,8412';

function selectOtherAnswers(plan) {
	return listQuestions(plan, IMPORT_OPTIONS).reduce((result, _, questionIndex) => {
		const question = listQuestions(result, IMPORT_OPTIONS)[questionIndex];
		return question?.answers.find(({ isSelected }) => !isSelected)?.applyAnswer() ?? result;
	}, plan);
}

async function renameFields({ services, state }) {
	for (const topic of state.topics.values()) {
		const fields = topic.fields.map((field, index) => ({ ...field, name: `Renamed ${index}` }));
		await updateTopic(services, topic.id, { ...topic, fields });
	}
}

async function restoreOnNewDevice(device) {
	const newDevice = await createTestDevice();
	await restoreArchive(newDevice, await exportArchive(device));
	return newDevice;
}

function countRecords({ state }) {
	return { topicCount: state.topics.size, entryCount: state.entries.size };
}

const DATE_CELLS = [
	['2026-03-04', '2026-03-08 02:30', '2026-11-01T01:30Z', ''],
	['03/04/2026', '05/04/2026', '05/04/2026 07:40'],
	['2 Jan', '28 Dec', '9 Jan'],
	[''],
];
const VALUE_CELLS = [
	['18', '18.5', '<0.03', '', 'lots'],
	['1,025', '1,026'],
	['23:41', '07:40', '22:58'],
	['120/80', '131/84'],
	['Weight', 'Steps', ''],
	['yes', 'no', '03/04/2026'],
];
const HEADERS = ['Time', 'Value', 'Metric', 'Sys', 'BP', 'Weight (lb)', 'Duration', 'Note', ''];

const fileArbitrary = fc
	.tuple(
		fc.constantFrom(...DATE_CELLS),
		fc.array(fc.tuple(fc.constantFrom(...HEADERS), fc.constantFrom(...VALUE_CELLS)), {
			minLength: 1,
			maxLength: 4,
		}),
	)
	.chain(([dateCells, columns]) => {
		const header = ['Date', ...columns.map(([name]) => name)];
		const row = fc.tuple(
			fc.constantFrom(...dateCells),
			...columns.map(([, cells]) => fc.constantFrom(...cells)),
		);
		return fc
			.array(fc.oneof({ arbitrary: row, weight: 8 }, fc.constantFrom(header, ['Holiday'])), {
				minLength: 2,
				maxLength: 8,
			})
			.map((rows) => [header, ...rows].map((cells) => cells.join(';')).join('\n'));
	});

test('any accepted file adds nothing the second time, after answers, renames, a year, another locale and a new phone', async () => {
	const property = fc.asyncProperty(
		fileArbitrary,
		fc.boolean(),
		fc.boolean(),
		async (content, changesAnswers, changesPhone) => {
			const device = await createTestDevice();
			const results = await importFile(device, content, {
				editPlan: changesAnswers ? selectOtherAnswers : undefined,
			});
			fc.pre(results.length > 0);
			const expectedCounts = countRecords(device);
			await renameFields(device);
			const laterDevice = changesPhone ? await restoreOnNewDevice(device) : device;
			laterDevice.adapters.clock.advanceDays(400);

			await importFile(laterDevice, content, { locale: 'en-US' });

			expect(countRecords(laterDevice)).toEqual(expectedCounts);
		},
	);

	await fc.assert(property, { seed: 17, numRuns: 60 });
});

test('the next export is remembered after a restart, and adds only its new rows', async () => {
	const device = await createTestDevice();
	await importFile(device, 'Date,SG\n03/04/2026,"1,025"', { editPlan: selectOtherAnswers });
	await device.restartApp();
	const content = 'Date,SG\n03/04/2026,"1,025"\n04/05/2026,"1,026"';

	const [{ isRemembered }] = await planFile(device, content);
	const [{ entryIds }] = await importFile(device, content);

	expect(isRemembered).toBe(true);
	const entries = entryIds.map((id) => device.state.entries.get(id));
	expect(entries.map(({ measuredAt, values }) => [measuredAt, ...Object.values(values)])).toEqual(
		[[Date.parse('2026-04-05T12:00'), 1.026]],
	);
});

test.each([
	['gains a column', 'Fat,Weight,Date\n20,80,2026-01-13'],
	['raises a new question', 'Date,Weight\n03/04/2026,80'],
])('an export that %s keeps its topic, but is checked again', async (_description, content) => {
	const device = await createTestDevice();
	const [{ topic }] = await importFile(device, 'Date,Weight\n2026-01-13,80');
	await renameFields(device);

	expect(await planFile(device, content)).toMatchObject([
		{ topic: { id: topic.id }, isRemembered: false },
	]);
});

test('bare numbers keep the unit that their field had', async () => {
	const device = await createTestDevice();
	const topic = await device.addTopic();
	await importFile(device, 'Date,Dose\n2026-01-13,18', { topicId: topic.id });
	await device.putRows('topics', [{ ...topic, fields: [{ ...topic.fields[0], unit: 'kg' }] }]);

	const [{ rows }] = await importFile(device, 'Date,Dose\n2026-02-13,19');

	expect(Object.values(rows[0].values)).toEqual([0.019]);
});

test.each([
	['by a custom factor', ['mg/dL', 'mmol/L'], 1 / 18, [5.5, 7]],
	['from no unit', ['', 'ml'], 250, [24_750, 31_500]],
	['to no unit', ['ml', ''], 0.5, [49.5, 63]],
	['twice', ['lb', 'kg', 'g'], undefined, [44_910, 57_150]],
])(
	'after converting a field %s, the next export in the old unit adds only its new row',
	async (_description, units, factor, expectedValues) => {
		const device = await createTestDevice();
		const field = buildField({ name: 'Level', unit: units[0] || undefined });
		const { id: topicId } = await device.addTopic({ fields: [field] });
		const content = 'Date,Level\n2026-01-13,99';
		await importFile(device, content, { topicId });
		for (const [fromUnit, toUnit] of pairs(units)) {
			const change = { fieldIds: [field.id], fromUnit, toUnit, method: 'convert', factor };
			await changeUnit(device.services, topicId, change);
		}

		await importFile(device, `${content}\n2026-01-14,126`);

		const entries = [...device.state.entries.values()];
		expect(entries.map(({ values }) => values[field.id]).sort()).toEqual(expectedValues);
	},
);

test('a renamed text value is renamed in the next export, also on a new phone', async () => {
	const device = await createTestDevice();
	const field = buildField({ name: 'Exercise', type: 'text', unit: undefined });
	const { id: topicId } = await device.addTopic({ fields: [field] });
	const content = 'Date,Exercise\n2026-01-13,bench';
	await importFile(device, content, { topicId });
	await renameTextValue(device.services, topicId, { field, oldText: 'bench', newText: 'Press' });
	const newDevice = await restoreOnNewDevice(device);

	await importFile(newDevice, `${content}\n2026-01-14,bench`);

	const entries = [...newDevice.state.entries.values()];
	expect(entries.map(({ values }) => values[field.id])).toEqual(['Press', 'Press']);
});

test('files with the same headers return to their own topics', async () => {
	const device = await createTestDevice();
	const topics = [await device.addTopic(), await device.addTopic()];
	await importFile(device, 'Dose\n18', { fileName: 'home-2026-01.csv', topicId: topics[0].id });
	device.adapters.clock.advanceDays(1);
	await importFile(device, 'Dose\n16', { fileName: 'office.csv', topicId: topics[1].id });

	const [{ topic }] = await planFile(device, 'Dose\n19', { fileName: 'home-2026-02.csv' });

	expect(topic.id).toBe(topics[0].id);
});

test('the year of one file is not applied to the next year’s', async () => {
	const device = await createTestDevice();
	await importFile(device, 'Log 2025\nDate,Weight\n2 Jan,80');

	const [{ rows }] = await importFile(device, 'Log 2026\nDate,Weight\n2 Jan,80');

	expect(rows[0].measuredAt).toBe(Date.parse('2026-01-02T12:00'));
});

test('each file keeps the year that the user chose for it', async () => {
	const device = await createTestDevice();
	const chooseYear = (firstYear) => (plan) => ({
		...plan,
		mapping: { ...plan.mapping, firstYear },
	});
	await importFile(device, 'Date,Weight\n2 Jan,80', { editPlan: chooseYear(2021) });
	device.adapters.clock.advanceDays(1);
	await importFile(device, 'Date,Weight\n3 Jan,78', { editPlan: chooseYear(2022) });

	expect(await importFile(device, 'Date,Weight\n2 Jan,80')).toMatchObject([{ entryIds: [] }]);
});

test('a name that was left out stays out, and a new name comes in', async () => {
	const device = await createTestDevice();
	await importFile(device, LONG_FILE, {
		editPlan: (plan) => ({ ...plan, isExcluded: plan.sheet.partName === 'Steps' }),
	});

	const results = await importFile(device, `${LONG_FILE}\n2026-01-14,Pulse,58`);

	expect(results.map(({ topic, entryIds }) => [topic.name, entryIds.length])).toEqual([
		['Weight', 0],
		['Pulse', 1],
	]);
});

test.each([
	[false, 3],
	[true, 2],
])(
	'with omitsConflicts %p, a changed row and a new one leave %i entries',
	async (omitsConflicts, expectedCount) => {
		const device = await createTestDevice();
		await importFile(device, 'Date,Weight\n2026-01-13,80');

		await importFile(device, 'Date,Weight\n2026-01-13,81\n2026-01-14,80', { omitsConflicts });

		expect(device.state.entries.size).toBe(expectedCount);
	},
);
