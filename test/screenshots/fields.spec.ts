import type { Page } from '@playwright/test';

import { captureScreen } from '@test/browser/capture-screen';
import { expect, getSampleId, test } from '@test/browser/fixtures';
import { scrollToTop } from '@test/browser/page-controls';

function getNewEntryOptions(topicName: string) {
	return { sampleData: 'year', path: `/entry/new?topicId=${getSampleId(topicName)}` } as const;
}

function getEditorOptions(topicName: string) {
	return { sampleData: 'year', path: `/topic/${getSampleId(topicName)}/edit` } as const;
}

async function pressButtons(page: Page, ...names: string[]): Promise<void> {
	for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

test('template search', async ({ openPhone }) => {
	const { page } = await openPhone({ path: '/topic/new' });
	await captureScreen(page, 'templates-groups');

	await page.getByRole('textbox', { name: 'Search templates' }).fill('violin');
	await captureScreen(page, 'templates-no-results');

	await page.getByRole('textbox', { name: 'Search templates' }).fill('coffee');
	await page.getByRole('button', { name: /^Coffee count/ }).click();
	await captureScreen(page, 'templates-count');
});

test('formula editor', async ({ openPhone }) => {
	const { page } = await openPhone(getEditorOptions('Fuel'));
	await pressButtons(page, 'Add formula');
	await page.getByRole('textbox', { name: 'Formula name' }).fill('Running cost');
	await pressButtons(page, 'Insert Cost', 'Divided by', 'Save topic');
	await captureScreen(page, 'formula-incomplete');

	await pressButtons(page, 'Insert Change in Odometer', 'Times', '1', '0', '0');
	await scrollToTop(page.getByRole('button', { name: /^Running cost/ }));
	await captureScreen(page, 'formula-preview');
});

test('field options', async ({ openPhone }) => {
	const { page } = await openPhone(getEditorOptions('Symptoms'));
	const choiceRow = page.getByRole('button', { name: /^Triggers/ });
	await choiceRow.click();
	await scrollToTop(choiceRow);
	await captureScreen(page, 'field-choices');

	await page.getByRole('button', { name: /^Severity/ }).click();
	await page.getByRole('textbox', { name: 'Max' }).fill('100');
	await scrollToTop(page.getByRole('heading', { name: 'Default visibility' }));
	await pressButtons(page, 'Save topic');
	await expect(page.getByRole('textbox', { name: 'Max' })).toBeInViewport();
	await captureScreen(page, 'field-scale-error');
});

test('one-tap entry and cards', async ({ openPhone }) => {
	const { page, navigateTo } = await openPhone(getEditorOptions('Water'));
	await scrollToTop(page.getByRole('heading', { name: 'Formulas' }));
	await captureScreen(page, 'topic-editor-one-tap');

	await navigateTo(getEditorOptions('Lifting').path);
	await scrollToTop(page.getByRole('heading', { name: 'Values on cards' }));
	await captureScreen(page, 'topic-editor-cards');
});

test('choices and a scale', async ({ openPhone }) => {
	const { page } = await openPhone(getNewEntryOptions('Symptoms'));
	await page.getByRole('radio', { name: 'Migraine' }).click();
	await page.getByRole('radio', { name: 'Severity: 7' }).click();
	await page.getByRole('checkbox', { name: 'Stress' }).click();
	await scrollToTop(page.getByRole('heading', { name: 'Values' }));
	await captureScreen(page, 'entry-choices');

	await pressButtons(page, 'Add a choice to Triggers');
	await page.getByRole('textbox', { name: 'New choice for Triggers' }).fill('Red wine');
	await captureScreen(page, 'entry-new-choice');
});

test('named entry', async ({ openPhone }) => {
	const { page } = await openPhone(getNewEntryOptions('Lifting'));
	await captureScreen(page, 'entry-name-suggestions');

	await pressButtons(page, 'Squat');
	await captureScreen(page, 'entry-name-hints');
});

test('lower meter reading', async ({ openPhone }) => {
	const { page } = await openPhone(getNewEntryOptions('Electricity'));
	await page.getByRole('textbox', { name: 'Note' }).fill('12 kWh');
	await captureScreen(page, 'entry-lower-reading');

	await pressButtons(page, 'Save entry');
	await captureScreen(page, 'entry-meter-question');
});
