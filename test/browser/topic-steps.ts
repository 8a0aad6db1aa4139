import { expect, type Page } from '@playwright/test';

import type { Phone } from './phone';

type EntryRow = readonly [localTime: string, valueByFieldName: Record<string, unknown>];

export function openTopicTab(page: Page, name: string): Promise<void> {
	return page.getByRole('radio', { name, exact: true }).click();
}

/** Opens the sheet of the button `buttonName`, and picks `optionName` in it. */
export async function chooseOption(
	page: Page,
	buttonName: RegExp,
	optionName: string,
): Promise<void> {
	await page.getByRole('button', { name: buttonName }).click();
	await page.getByRole('dialog').getByRole('radio', { name: optionName, exact: true }).click();
	await expect(page.getByRole('dialog')).toBeHidden();
}

/** Starts a topic from a template, stores `rows` as its entries and opens its screen. */
export async function openTemplateTopic(
	phone: Phone,
	templateName: string,
	rows: readonly EntryRow[],
): Promise<void> {
	const { page } = phone;
	await phone.navigateTo('/topic/new');
	await page.getByRole('button', { name: new RegExp(`^${templateName}`) }).click();
	await page.getByRole('button', { name: 'Start logging' }).click();
	await expect(page).not.toHaveURL(/topic\/new/);
	const topicId = await phone.evaluateInJournal(
		(journal, { name, entryRows }) =>
			journal.commitTransaction((transaction) => {
				const topic = [...transaction.state.topics.values()].find(
					(row) => row.name === name,
				);
				const [authorKey] = transaction.state.identities.keys();
				if (!topic || !authorKey) throw new Error(`topic "${name}" was not created`);
				for (const [localTime, valueByFieldName] of entryRows) {
					const measuredAt = Date.parse(localTime);
					const values = topic.fields
						.filter((field) => field.name in valueByFieldName)
						.map((field) => [field.id, valueByFieldName[field.name]]);
					transaction.putRow('entries', {
						id: transaction.createUuid(),
						topicId: topic.id,
						values: Object.fromEntries(values),
						visibility: 'private',
						grants: [],
						origin: 'own',
						authorKey,
						revision: 1,
						measuredAt,
						createdAt: measuredAt,
						updatedAt: measuredAt,
					});
				}
				return topic.id;
			}),
		{ name: templateName, entryRows: rows },
	);
	await phone.restartApp(`/topic/${topicId}`);
}
