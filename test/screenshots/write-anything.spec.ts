import { captureScreen } from '@test/browser/capture-screen';
import { expect, getSampleId, test } from '@test/browser/fixtures';
import { getTextbox, pressButton } from '@test/browser/page-controls';

test('several entries from one note', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'year', path: '/entry/new' });
	await getTextbox(page, 'Note').fill(
		'squat 5x5 85\nbench 60x8, 62.5x6 grindy\nface pulls 3x15 20',
	);
	await expect(page.getByText('from your note')).toBeVisible();
	await captureScreen(page, 'write-several-entries');

	await page.getByRole('button', { name: /62\.5/ }).click();
	await captureScreen(page, 'write-expanded-row');

	await pressButton(page, 'Keep as one entry');
	await captureScreen(page, 'write-kept-as-one');

	await page.getByRole('button', { name: /^Split into/ }).click();
	await page.getByRole('button', { name: /^Save \d entries/ }).click();
	await expect(page.getByRole('button', { name: 'View', exact: true })).toBeVisible();
	await captureScreen(page, 'write-saved-entries');
});

test('dated entries with a slip', async ({ openPhone }) => {
	const path = `/entry/new?topicId=${getSampleId('Blood pressure')}`;
	const { page } = await openPhone({ sampleData: 'year', path });

	await getTextbox(page, 'Note').fill('Thu 7:00 121/78 64\nFri 21:30 1322/88 70');

	await captureScreen(page, 'write-dated-entries');
});

test('a question, a time and kept values', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'year', path: '/entry/new' });

	await getTextbox(page, 'Note').fill('yesterday 7pm 18 in 38 out 30s, on 9');

	await expect(page.getByText('What is 9?')).toBeVisible();
	await captureScreen(page, 'write-question');

	await page.getByRole('button', { name: /^Bean .*kept from last time/ }).click();
	await captureScreen(page, 'write-kept-value');
});

test('a detected topic with a partner', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year', path: '/entry/new' });
	const { page } = phone;
	await phone.evaluateInJournal(
		(journal, topicId: string) =>
			journal.commitTransaction((transaction) => {
				transaction.putRow('partnerLinks', {
					id: 'link',
					topicId,
					person: { kind: 'peer', publicKey: 'b'.repeat(64) },
					name: 'Carer',
					state: 'active',
					terms: {
						direction: 'send',
						fieldIds: [],
						includesNote: false,
						includesPhoto: false,
					},
					partnerFields: [],
					localFieldIdByFieldId: {},
					createdAt: transaction.currentTime,
					isCounted: true,
				});
			}),
		getSampleId('Blood pressure'),
	);

	await getTextbox(page, 'Note').fill('121/78 64');

	await expect(page.getByText('Goes to Carer')).toBeVisible();
	await expect(page.getByRole('button', { name: 'Save entry' })).toBeEnabled();
	await captureScreen(page, 'write-partner');
});
