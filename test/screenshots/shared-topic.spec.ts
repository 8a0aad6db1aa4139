import { captureScreen } from '@test/browser/capture-screen';
import { expect, getSampleId, test } from '@test/browser/fixtures';
import { pressButton } from '@test/browser/page-controls';
import { pairPhones } from '@test/browser/pair-phones';
import type { Phone } from '@test/browser/phone';
import { seedConversation } from '@test/browser/seed-conversation';
import { openPartners, openPersonRow } from '@test/browser/shared-topic-steps';
import { suspendUndoTimeout } from '@test/browser/suspend-undo-timeout';
import { chooseOption, openTemplateTopic, openTopicTab } from '@test/browser/topic-steps';

const LONG_NAME = 'Strength and conditioning coach, Tuesday';

/** Stores links with absent people. One with a `failure` has a failed item. */
function seedLinks(phone: Phone, topicId: string, links: readonly object[]): Promise<void> {
	return phone.evaluateInJournal(
		(journal, rows) =>
			journal.commitTransaction((transaction) => {
				for (const [index, { failure, ...link }] of rows.entries()) {
					const id = transaction.createUuid();
					const person = { kind: 'peer', publicKey: String(index).padEnd(64, 'a') };
					const fieldIds = transaction
						.getRow('topics', link.topicId)
						.fields.slice(1)
						.map((field) => field.id);
					transaction.putRow('partnerLinks', {
						id,
						person,
						terms: {
							direction: 'both',
							fieldIds,
							includesNote: true,
							includesPhoto: false,
						},
						partnerFields: [],
						localFieldIdByFieldId: {},
						createdAt: index,
						isCounted: true,
						...link,
					});
					if (!failure) continue;
					const item = { id, kind: 'link-offer', recordId: id, linkId: id, failure };
					transaction.putRow('outbox', {
						...item,
						destination: person,
						queueKey: id,
						sequence: index,
						queuedAt: 0,
					});
				}
			}),
		links.map((link) => ({ ...link, topicId })),
	);
}

test('two parents keep one log', async ({ openPhone }) => {
	test.slow();
	const partner = await openPhone({ device: 'partner', displayName: 'Partner' });
	const parent = await openPhone({ displayName: 'Parent' });
	const { page } = parent;
	await pairPhones(parent, partner);
	await openTemplateTopic(partner, 'Baby feeds', [
		['2027-01-08T21:30', { Amount: 110 }],
		['2027-01-09T03:05', { Amount: 100 }],
		['2027-01-09T05:42', { Amount: 125 }],
		['2027-01-09T08:16', { Amount: 130, Side: 'Bottle' }],
	]);
	await openTemplateTopic(parent, 'Baby feeds', [
		['2027-01-08T18:10', { Duration: 900, Side: 'Left' }],
		['2027-01-09T00:20', { Amount: 120 }],
		['2027-01-09T05:40', { Amount: 120 }],
	]);

	await openPartners(page);
	await openPersonRow(page, 'Partner');
	await page.getByRole('switch', { name: 'Earlier entries' }).click();
	await captureScreen(page, 'together-invite');
	await pressButton(page, 'Send invitation');

	await partner.navigateTo('/people');
	await partner.page.getByRole('button', { name: /^Keep Baby feeds together/ }).waitFor();
	await captureScreen(partner.page, 'together-invitation-row');
	await partner.page.getByRole('button', { name: /^Keep Baby feeds together/ }).click();
	await captureScreen(partner.page, 'together-invitation');
	await partner.page.getByRole('switch', { name: 'Earlier entries' }).click();
	await pressButton(partner.page, 'Accept');
	await openTopicTab(partner.page, 'Entries');
	await partner.page.getByRole('button', { name: /5:42.*delivered/ }).click();
	await pressButton(partner.page, 'Entry options');
	await pressButton(partner.page, 'Delete entry');
	await pressButton(partner.page, 'Delete');

	await openPersonRow(page, 'Partner');
	await captureScreen(page, 'together-partner');
	await pressButton(page, 'Stop keeping it together');
	await captureScreen(page, 'together-stop');

	const topicId = await parent.evaluateInJournal(
		({ store }) => [...store.getState().topics.keys()][0],
	);
	await parent.restartApp(`/topic/${topicId}`);
	await chooseOption(page, /^Split by/, 'Person');
	await captureScreen(page, 'together-split');
	await openTopicTab(page, 'Entries');
	await expect(page.getByTestId('library-results').getByText('470 ml')).toBeVisible();
	await captureScreen(page, 'together-log');
	await page.getByRole('button', { name: /withdrawn/ }).click();
	await captureScreen(page, 'together-withdrawn');
});

test('who gets a new entry', async ({ openPhone }) => {
	const topicId = getSampleId('Water');
	const phone = await openPhone({ sampleData: 'year' });
	const { page } = phone;
	await seedLinks(phone, topicId, [
		{ name: 'Partner', state: 'active' },
		{ name: 'Coach', state: 'active' },
	]);
	await suspendUndoTimeout(page);
	await pressButton(page, /^Add .* to Water/);
	await captureScreen(page, 'together-tile');

	await phone.navigateTo(`/entry/new?topicId=${topicId}`);
	await captureScreen(page, 'together-editor');
});

test('nobody to invite', async ({ openPhone }) => {
	const { page } = await openPhone({
		sampleData: 'year',
		path: `/together?topicId=${getSampleId('Running')}`,
	});

	await expect(page.getByText('Nobody to invite yet')).toBeVisible();
	await captureScreen(page, 'together-empty');
});

test('partners in every state, with long names', async ({ openPhone }) => {
	test.slow();
	const topicId = getSampleId('Long');
	const lastContactAt = Date.parse('2027-01-06T18:05');
	const phone = await openPhone({ sampleData: 'long-content', path: `/topic/${topicId}` });
	const { page } = phone;
	await seedConversation(phone, { name: LONG_NAME });
	await seedLinks(phone, topicId, [
		{ name: LONG_NAME, state: 'active', lastContactAt },
		{ name: 'Physio', state: 'invited', failure: { code: 'unsupported' } },
		{ name: 'Training partner', state: 'ended', lastContactAt, needsAnswer: true },
	]);
	await captureScreen(page, 'together-notices');

	await openPartners(page);
	await captureScreen(page, 'together-partners');

	await page.getByRole('button', { name: /Nearby/ }).click();
	await page.getByRole('radio', { name: /Tuesday, on a new phone/ }).click();
	await captureScreen(page, 'together-new-phone');

	await pressButton(page, 'Back');
	await openPersonRow(page, 'Physio');
	await captureScreen(page, 'together-needs-update');

	await page.getByRole('button', { name: /Change/ }).click();
	await captureScreen(page, 'together-terms');
});
