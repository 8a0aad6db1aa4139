import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { redirectSystemPath } from '@/app/+native-intent';
import { updateSettings } from '@/services/settings-service';
import { buildField } from '@test/support/builders';
import { enterText, pressButton, renderApp, settleApp } from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

const LINK = 'tare://entry/new?topic=cafe%20au%20lait&note=dose%2018';

let device;
let topic;

async function openLink(link) {
	act(() => router.navigate(redirectSystemPath({ path: link })));
	await settleApp();
}

beforeEach(async () => {
	device = await createTestDevice();
	topic = await device.addTopic({ name: 'Café au lait' });
});

test('fills the editor of the named topic', async () => {
	await renderApp(device, redirectSystemPath({ path: LINK }));

	await pressButton('Save entry');

	expect([...device.state.entries.values()]).toMatchObject([
		{ topicId: topic.id, rawText: 'dose 18', values: { [topic.fields[0].id]: 18 } },
	]);
});

test('keeps the reserved characters of a note', async () => {
	const note = 'milk & sugar #2, 1+1=2, 100%25';
	await renderApp(device);

	await openLink(`tare://entry/new?note=${encodeURIComponent(note)}`);

	expect(screen.getByLabelText('Note')).toHaveDisplayValue(note);
});

test('stores nothing by itself', async () => {
	await renderApp(device);
	const stateBefore = device.state;

	await openLink(LINK);
	await settleApp(5000);

	expect(device.state).toBe(stateBefore);
});

test('stores nothing when its note picks another topic', async () => {
	await device.addTopic({ name: 'Walk', fields: [buildField({ name: 'Steps' })], createdAt: 0 });
	await renderApp(device);

	await openLink('tare://entry/new?note=walk%208000%20steps');
	await settleApp(5000);

	expect(screen.getByRole('button', { name: /^Topic: Walk/ })).toBeOnTheScreen();
	expect(device.state.drafts.size).toBe(0);
});

test('passes no other parameter to the editor', () => {
	const path = 'tare://entry/new?note=a&note=b&postTo=community&copyEntryId=entry';

	expect(redirectSystemPath({ path })).toBe('/entry/new?note=a');
});

test('keeps the draft that was being written', async () => {
	await renderApp(device, `/entry/new?topicId=${topic.id}`);
	await enterText('Note', 'half written');

	await openLink(LINK);
	await pressButton('Save entry');

	expect([...device.state.drafts.values()]).toMatchObject([{ note: 'half written' }]);
});

test('waits for App lock', async () => {
	await updateSettings(device.services, { isAppLockEnabled: true });
	await device.restartApp();
	device.adapters.confirm.result = 'rejected';
	await renderApp(device, redirectSystemPath({ path: LINK }));
	expect(screen.queryByLabelText('Note', { includeHiddenElements: true })).toBeNull();

	device.adapters.confirm.result = 'confirmed';
	await pressButton(/^Unlock/);

	expect(screen.getByLabelText('Note')).toHaveDisplayValue('dose 18');
});

test('names a topic that does not exist', async () => {
	await renderApp(device);

	await openLink('tare://entry/new?topic=Tea');

	expect(screen.getByText(/no topic called “Tea”/)).toBeOnTheScreen();
});
