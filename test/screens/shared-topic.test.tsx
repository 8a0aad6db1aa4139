import { screen } from 'expo-router/testing-library';

import { getDestinationKey } from '@/domain/sharing/destination';
import { UNDO_TIMEOUT_MS } from '@/services/entry/one-tap-service';
import { endLink } from '@/services/shared-topic/link-service';
import { buildValues, getFieldId } from '@test/support/builders';
import { getCorrespondent } from '@test/support/nearby';
import {
	enterText,
	pressButton,
	pressControl,
	renderApp,
	settleApp,
} from '@test/support/render-app';
import {
	addPairedPhone,
	createParticipant,
	deliverRecords,
	inviteParticipant,
	linkParticipants,
} from '@test/support/shared-topic';
import { createTestDevice } from '@test/support/test-device';

let parent, partner;

beforeEach(async () => {
	jest.useRealTimers();
	parent = await createParticipant('Parent');
	partner = await createParticipant('Partner');
	await addPairedPhone(parent, partner);
});

function renderPartners() {
	return renderApp(parent.device, `/together?topicId=${parent.topic.id}`);
}

describe('inviting', () => {
	test('by default shares no note, photo or earlier entry', async () => {
		const { id } = await parent.addEntry({ Amount: 90 });
		await renderPartners();

		await pressButton(/Partner/);
		await pressButton('Send invitation');

		expect(parent.listLinks()[0].terms).toMatchObject({
			includesNote: false,
			includesPhoto: false,
		});
		expect(parent.device.state.entries.get(id).visibility).toBe('private');
	});

	test('leaves out a field that the user turns off', async () => {
		await renderPartners();
		await pressButton(/Partner/);

		await pressControl('checkbox', 'Mood');
		await pressButton('Send invitation');

		expect(parent.listLinks()[0].terms.fieldIds).toEqual([getFieldId(parent.topic, 'Amount')]);
	});

	test('says that a 1.0 phone needs an update', async () => {
		const { person } = getCorrespondent(partner.device);
		await parent.device.putRows('announcements', [
			{ id: getDestinationKey(person), person, capabilities: [] },
		]);
		await renderPartners();

		await pressButton(/Partner/);

		expect(screen.getByText(/^Partner needs to update Tare/)).toBeOnTheScreen();
	});
});

test('accepting without a matching topic creates one whose amounts add up', async () => {
	const device = await createTestDevice({ displayName: 'Coach' });
	await inviteParticipant(parent, { device });
	await deliverRecords(parent, { device });
	await renderApp(device, '/people');

	await pressButton(/Keep Feeds together/);
	await pressButton('Accept');

	expect([...device.state.topics.values()]).toMatchObject([
		{ name: 'Feeds', fields: [{ name: 'Amount', meaning: 'amount' }, { name: 'Mood' }] },
	]);
});

describe('in a shared topic', () => {
	beforeEach(async () => {
		await linkParticipants(parent, partner);
		await partner.addEntry({ Amount: 120 });
		await deliverRecords(partner, parent);
	});

	function findOwnEntry() {
		return parent.listCountedEntries().find(({ origin }) => origin === 'own');
	}

	test('the tile says who gets its entries', async () => {
		await renderApp(parent.device);

		expect(screen.getByRole('button', { name: 'Log Feeds' })).toHaveAccessibilityValue({
			text: /Goes to Partner/,
		});
	});

	test('a new entry goes to the partner with no extra tap', async () => {
		await renderApp(parent.device, `/entry/new?topicId=${parent.topic.id}`);

		await enterText(/^Amount/, '90');
		await pressButton('Save entry');

		expect(findOwnEntry().grants).toMatchObject([{ destinationName: 'Partner' }]);
	});

	test('one tap keeps a new entry private', async () => {
		await renderApp(parent.device, `/entry/new?topicId=${parent.topic.id}`);
		await enterText(/^Amount/, '90');

		await pressButton('Don’t send');
		await pressButton('Save entry');

		expect(findOwnEntry()).toMatchObject({ visibility: 'private', grants: [] });
	});

	test('one tap keeps a one-tap entry private', async () => {
		const oneTapValues = buildValues(parent.topic, { Amount: 90 });
		await parent.device.putRows('topics', [{ ...parent.topic, oneTapValues }]);
		await renderApp(parent.device);
		await pressButton('Add 90 ml to Feeds');

		await pressButton('Only me');
		await settleApp(UNDO_TIMEOUT_MS);

		expect(findOwnEntry()).toMatchObject({ visibility: 'private', grants: [] });
	});

	test('the topic says when they were last in touch', async () => {
		parent.device.adapters.clock.advanceDays(1);

		await renderApp(parent.device, `/topic/${parent.topic.id}`);

		expect(screen.getByText(/^Last in touch with Partner: Yesterday/)).toBeOnTheScreen();
	});

	test('stopping can take their entries out of the count', async () => {
		await renderPartners();
		await pressButton(/Last in touch/);
		await pressButton('Stop keeping it together');

		await pressControl('radio', /^Don’t count their entries/);
		await pressButton('Stop');

		expect(parent.listPartnerAmounts()).toEqual([]);
	});

	test('the topic asks about their entries once they have stopped', async () => {
		await endLink(partner.device.services, partner.listLinks()[0].id, true);
		await deliverRecords(partner, parent);
		await renderApp(parent.device, `/topic/${parent.topic.id}`);

		await pressButton('Don’t count');

		expect(parent.listPartnerAmounts()).toEqual([]);
	});

	test('an invitation with a partner’s name cannot be accepted until the user says whose phone it is', async () => {
		const newPhone = await createParticipant('Partner');
		await inviteParticipant(newPhone, parent);
		await deliverRecords(newPhone, parent);
		await renderApp(parent.device, '/people');
		await pressButton(/Keep Feeds together/);
		expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();

		await pressControl('radio', 'Partner, on a new phone');
		await pressButton('Accept');

		expect(parent.listLinks().map(({ state }) => state)).toEqual(['ended', 'active']);
	});
});
