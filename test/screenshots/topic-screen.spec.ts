import { DAY_MS } from '@/domain/time';
import { captureScreen } from '@test/browser/capture-screen';
import { expect, getSampleId, test } from '@test/browser/fixtures';
import { scrollToTop } from '@test/browser/page-controls';
import { chooseOption, openTemplateTopic, openTopicTab } from '@test/browser/topic-steps';

function getTopicOptions(topicName: string) {
	return { sampleData: 'year', path: `/topic/${getSampleId(topicName)}` } as const;
}

test('chart of values', async ({ openPhone }) => {
	const { page } = await openPhone(getTopicOptions('Espresso'));
	const chart = page.getByRole('img', { name: /^Chart/ });
	await expect(chart).toBeVisible();
	await captureScreen(page, 'topic');

	await chart.click();
	await captureScreen(page, 'topic-selection');
});

test('chart of a pair', async ({ openPhone }) => {
	const { page } = await openPhone(getTopicOptions('Blood pressure'));
	await chooseOption(page, /^Period/, '2 weeks');
	await captureScreen(page, 'topic-pair');

	await chooseOption(page, /^Split by/, 'Time of day');
	await scrollToTop(page.getByRole('heading', { name: 'Split by' }));
	await captureScreen(page, 'topic-pair-split');
});

test('chart of totals', async ({ openPhone }) => {
	const { page } = await openPhone(getTopicOptions('Running'));
	await chooseOption(page, /^Period/, 'Weekly totals');
	await captureScreen(page, 'topic-totals');

	await page.getByRole('img', { name: /Distance per week/ }).click();
	await captureScreen(page, 'topic-totals-selection');

	await page.getByRole('button', { name: 'Clear selection' }).click();
	await page.getByRole('button', { name: /^Period/ }).click();
	await page.getByRole('radio', { name: 'Choose dates' }).click();
	await captureScreen(page, 'topic-period-sheet');
});

test('chart of named entries', async ({ openPhone }) => {
	const phone = await openPhone();
	const exercises = [
		['Bench press', 55],
		['Deadlift', 100],
		['Squat', 70],
	] as const;
	const rows = Array.from({ length: 27 }, (_value, index) => {
		const [Exercise, startWeight] = exercises[index % exercises.length];
		const Weight = startWeight + 2.5 * Math.floor(index / 4);
		const time = new Date(Date.UTC(2026, 11, 13 + index, 18)).toISOString();
		return [time, { Exercise, Sets: 5, Reps: 5, Weight }] as const;
	});
	await openTemplateTopic(phone, 'Lifting', rows);
	await captureScreen(phone.page, 'topic-named');

	await chooseOption(phone.page, /^Each group shows/, 'Average');
	await scrollToTop(phone.page.getByRole('heading', { name: 'Split by' }));
	await captureScreen(phone.page, 'topic-named-split');
});

test('chart of a meter', async ({ openPhone }) => {
	const phone = await openPhone();
	await openTemplateTopic(phone, 'Meter', [
		['2026-10-02T08:10', { Reading: 13_412 }],
		['2026-11-01T19:30', { Reading: 13_668 }],
		['2026-12-03T07:45', { Reading: 14_020 }],
		['2027-01-04T12:00', { Reading: 14_461 }],
	]);
	await captureScreen(phone.page, 'topic-meter');
});

test('chart of yeses', async ({ openPhone }) => {
	const phone = await openPhone();
	const rows = [3, 4, 5, 6, 7, 8].map(
		(day) => [`2027-01-0${day}T20:00`, { Done: day !== 6 }] as const,
	);
	await openTemplateTopic(phone, 'Habit', rows);
	await captureScreen(phone.page, 'topic-yeses');
});

test('chart of old durations', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year', path: '/topics' });
	await phone.advanceClock(60 * DAY_MS);
	await phone.navigateTo(getTopicOptions('Sleep').path);
	await captureScreen(phone.page, 'topic-duration');

	await chooseOption(phone.page, /^Period/, 'Month');
	await captureScreen(phone.page, 'topic-empty-range');
});

test('entries of a topic', async ({ openPhone }) => {
	const { page } = await openPhone(getTopicOptions('Running'));
	await openTopicTab(page, 'Entries');
	await captureScreen(page, 'topic-entries');

	await page.getByRole('radio', { name: 'Table' }).click();
	await captureScreen(page, 'topic-table');

	await page.getByRole('textbox', { name: 'Search entries' }).fill('marathon');
	await captureScreen(page, 'topic-no-results');
});
