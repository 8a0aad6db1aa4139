import { setNote } from '@/domain/entry-editor/edit-draft';
import { HOUR_MS } from '@/domain/time';
import { updateSettings } from '@/services/settings-service';
import { TEST_START_TIME } from '@test/fakes/fake-clock';
import { buildGrant, buildPeerDestination } from '@test/support/builders';
import { createTestDevice } from '@test/support/test-device';
import { waitUntil } from '@test/support/wait-until';

import { getLastUsedTopic, openEditDraft, openNewDraft } from './draft-service';
import { DraftSession } from './draft-session';
import { saveEntry } from './entry-service';
import { getPhotoUri } from './photo-service';

let device;
let topic;

beforeEach(async () => {
	device = await createTestDevice();
	topic = await device.addTopic();
});

function openSession(draft = openNewDraft(device.services, topic)) {
	const session = new DraftSession(device.services, draft, { shouldAutosave: true });
	return {
		session,
		closeSession: session.open(),
		writeNote: (note) => session.updateDraft((current) => setNote(current, note)),
		attachPhoto: () => session.attachPhoto(device.adapters.fileSystem.addCachedFile('image')),
	};
}

async function storeNote(draftTopic, note) {
	const { writeNote, closeSession } = openSession(openNewDraft(device.services, draftTopic));
	writeNote(note);
	await closeSession();
}

function listFileUris() {
	return [...device.adapters.fileSystem.files.keys()];
}

test('restores a draft after the app is killed with the editor open', async () => {
	openSession().writeNote('18 g');
	await waitUntil(() => device.state.drafts.size === 1);

	await device.restartApp();

	expect(openNewDraft(device.services, topic).note).toBe('18 g');
});

test('saves a restored draft with the time at which it was written', async () => {
	await storeNote(topic, '18 g');
	device.adapters.clock.advanceDays(2);

	const { session, writeNote, closeSession } = openSession();
	writeNote('18 g, 40 g');
	const [{ entry }] = await session.saveDraft();
	await closeSession();

	expect(entry.measuredAt).toBe(TEST_START_TIME);
});

test('saves a restored draft whose note is rewritten with the present time', async () => {
	await storeNote(topic, '18 g');
	device.adapters.clock.advanceDays(2);

	const { session, writeNote, closeSession } = openSession();
	writeNote('19 g');
	const [{ entry }] = await session.saveDraft();
	await closeSession();

	expect(entry.measuredAt).toBe(device.adapters.clock.getTime());
});

test('keeps a restored draft when a change to it is discarded', async () => {
	await storeNote(topic, '18 g');
	const { session, writeNote, closeSession } = openSession();
	writeNote('18 g, 40 g');
	await waitUntil(() => openNewDraft(device.services, topic).note === '18 g, 40 g');

	await session.discardChanges();
	await closeSession();

	expect(openNewDraft(device.services, topic).note).toBe('18 g');
});

test('reads the note in the language of the app', async () => {
	await updateSettings(device.services, { language: 'de' });
	const { session, writeNote, closeSession } = openSession();

	writeNote('gestern 18 g');
	const [{ entry }] = await session.saveDraft();
	await closeSession();

	expect(entry.measuredAt).toBe(new Date(2027, 0, 8, 12).getTime());
});

test('saves a new draft with the time of saving', async () => {
	const { session, writeNote, closeSession } = openSession();
	writeNote('18 g');
	device.adapters.clock.advanceMs(HOUR_MS);

	const [{ entry }] = await session.saveDraft();
	await closeSession();

	expect(entry.measuredAt).toBe(TEST_START_TIME + HOUR_MS);
});

test('does not store a draft again after saving it', async () => {
	const { session, writeNote, closeSession } = openSession();
	writeNote('18 g');

	await Promise.all([session.saveDraft(), closeSession()]);

	expect(device.state.drafts.size).toBe(0);
});

test('keeps the draft when saving fails', async () => {
	const { keyValueStorage } = device.adapters;
	const { session, writeNote, closeSession } = openSession();
	writeNote('18 g');

	keyValueStorage.shouldFailWrite = () => true;
	await expect(session.saveDraft()).rejects.toThrow();
	keyValueStorage.shouldFailWrite = () => false;
	await closeSession();

	expect(openNewDraft(device.services, topic).note).toBe('18 g');
});

test('keeps a grant that was added while the entry was being edited', async () => {
	const savedEntry = await device.addEntry(topic, { Dose: 18 });
	const { session } = openSession(openEditDraft(device.services, savedEntry));
	const audience = { visibility: 'public', grants: [buildGrant(topic, buildPeerDestination())] };
	const shared = await saveEntry(device.services, { ...savedEntry, ...audience });

	const [{ entry }] = await session.saveDraft();

	expect(entry.grants).toEqual([shared.entry.grants[0]]);
});

describe('with two topics', () => {
	let otherTopic;

	beforeEach(async () => {
		otherTopic = await device.addTopic({ name: 'Tea' });
		await storeNote(otherTopic, '3 g');
	});

	test('takes a typed note to the other topic without replacing its draft', async () => {
		const { session, writeNote, closeSession } = openSession();
		writeNote('5 g');

		session.switchTopic(otherTopic);
		await closeSession();

		expect([...device.state.drafts.values()]).toMatchObject([
			{ topicId: otherTopic.id, note: '3 g' },
			{ topicId: otherTopic.id, note: '5 g' },
		]);
	});

	test('takes the note of an untouched restored draft to the other topic', async () => {
		const { session, closeSession } = openSession(openNewDraft(device.services, otherTopic));

		session.switchTopic(topic);
		await closeSession();

		expect([...device.state.drafts.values()]).toMatchObject([
			{ topicId: topic.id, note: '3 g' },
		]);
	});

	test('counts the topic of the newest draft as the last used', () => {
		expect(getLastUsedTopic(device.state, topic)).toEqual(otherTopic);
	});
});

describe('photos', () => {
	test('keeps only the photo that the entry is saved with', async () => {
		const { session, attachPhoto, closeSession } = openSession();
		await attachPhoto();
		await attachPhoto();

		const [{ entry }] = await session.saveDraft();
		await closeSession();

		expect(listFileUris()).toEqual([getPhotoUri(device.adapters, entry.photoFileName)]);
	});

	test('keeps the photo of a stored draft across a restart', async () => {
		const { attachPhoto, closeSession } = openSession();
		await attachPhoto();
		await closeSession();

		await device.restartApp();

		const { photoFileName } = openNewDraft(device.services, topic);
		expect(listFileUris()).toEqual([getPhotoUri(device.adapters, photoFileName)]);
	});

	test('keeps only the saved photo when its replacement is discarded', async () => {
		const firstEditor = openSession();
		await firstEditor.attachPhoto();
		const [{ entry }] = await firstEditor.session.saveDraft();
		await firstEditor.closeSession();
		const secondEditor = openSession(openEditDraft(device.services, entry));
		await secondEditor.attachPhoto();

		await secondEditor.session.discardDraft();
		await secondEditor.closeSession();

		expect(listFileUris()).toEqual([getPhotoUri(device.adapters, entry.photoFileName)]);
	});

	test('deletes a photo that finishes encoding after the editor closes', async () => {
		const { attachPhoto, closeSession } = openSession();

		await Promise.all([attachPhoto(), closeSession()]);

		expect(listFileUris()).toEqual([]);
	});
});
