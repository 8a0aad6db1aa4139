import { deleteAccount, stopApp } from '@/services/app/app';
import { deleteStaleFiles } from '@/services/app/stale-files';
import { recoverFromBackup } from '@/services/backup/restore-backup';
import { deleteEntry } from '@/services/entry/entry-service';
import { readPhotoBytes, storePhotoBytes } from '@/services/entry/photo-service';
import { saveHelper } from '@/services/helper/helper-service';
import { sendTextMessage } from '@/services/message/message-service';
import { unpairPeer } from '@/services/nearby/peer-service';
import { eraseQuarantine } from '@/services/recovery/quarantine-service';
import { inspectStore, salvageStore } from '@/services/recovery/salvage-store';
import { updateSettings } from '@/services/settings-service';
import { deleteTopic } from '@/services/topic/topic-service';
import { JPEG_BYTES } from '@test/fakes/fake-images';
import { exportArchive, openArchive, receiveText, restoreArchive } from '@test/support/backup';
import { buildEntry, buildGrant } from '@test/support/builders';
import { buildAlertInput } from '@test/support/helper-builders';
import { damageValues, quarantineValues, salvageDevice } from '@test/support/recovery';
import { addAbsentPeer } from '@test/support/sharing';
import { createTestDevice } from '@test/support/test-device';
import { waitUntil } from '@test/support/wait-until';

describe('a journal with 300 entries', () => {
	let device;
	let topic;
	let photoEntry;

	const listRows = (collectionName) => [...device.state[collectionName].values()];
	const hasDamagedValue = () =>
		[...device.adapters.keyValueStorage.values.values()].includes('AAAA');
	const readPhoto = () => readPhotoBytes(device.adapters, photoEntry.photoFileName);

	function rejectReads(keyPrefix) {
		const { keyValueStorage } = device.adapters;
		const { getMany, values } = keyValueStorage;
		const rejectedKey = [...values.keys()].find((key) => key.startsWith(keyPrefix));
		const rejectedValue = values.get(rejectedKey);
		keyValueStorage.getMany = (keys) =>
			keys.some((key) => values.get(key) === rejectedValue)
				? Promise.reject(new Error('I/O error'))
				: getMany(keys);
		return stopApp(device.app);
	}

	beforeEach(async () => {
		device = await createTestDevice();
		topic = await device.addTopic();
		const photoFileName = await storePhotoBytes(device.adapters, JPEG_BYTES);
		photoEntry = await device.addEntry(topic, { Dose: 18 }, { photoFileName });
		await device.putRows(
			'entries',
			Array.from({ length: 299 }, (_, index) => buildEntry(topic, { Dose: index })),
		);
	});

	describe('and a damaged page of them', () => {
		test('says beforehand how many entries and photos are affected', async () => {
			await damageValues(device, 'entries');

			expect(await inspectStore(device.adapters)).toMatchObject({
				unreadablePages: [{ collectionName: 'entries', rowCount: 256 }],
				orphanedPhotoNames: [photoEntry.photoFileName],
			});
		});

		test('opens with the other entries', async () => {
			await quarantineValues(device, 'entries');

			expect(device.state.entries.size).toBe(44);
		});

		test('keeps the page and its photo through later starts', async () => {
			await quarantineValues(device, 'entries');

			await device.restartApp();
			await deleteStaleFiles(device.services);

			expect([hasDamagedValue(), await readPhoto()]).toEqual([true, JPEG_BYTES]);
		});

		test('regains the entries at the first start that can read them', async () => {
			const recoverPages = await quarantineValues(device, 'entries');
			await device.addEntry(topic, { Dose: 20 });

			await recoverPages();

			expect(device.state.entries.size).toBe(301);
		});

		test.each(['manifest', 'quarantinedPages', 'topics'])(
			'keeps the page through a second salvage, of its %s',
			async (keyPrefix) => {
				const undoDamage = await damageValues(device, 'entries');
				await salvageDevice(device);
				await quarantineValues(device, keyPrefix);

				undoDamage();
				await device.restartApp();

				await waitUntil(() => device.state.entries.size === 300);
				expect(await readPhoto()).toEqual(JPEG_BYTES);
			},
		);

		test('does not regain an entry that was merged from a backup and then deleted', async () => {
			const archive = await exportArchive(device);
			const recoverPages = await quarantineValues(device, 'entries');
			await restoreArchive(device, archive);
			await deleteEntry(device.services, photoEntry.id);

			await recoverPages();

			expect(device.state.entries.size).toBe(299);
		});

		test('does not regain the entries of a topic that was deleted since', async () => {
			const recoverPages = await quarantineValues(device, 'entries');
			await deleteTopic(device.services, topic.id);

			await recoverPages();

			expect([device.state.topics.size, device.state.entries.size]).toEqual([0, 0]);
		});

		test('does not regain a grant for a phone that was unpaired since', async () => {
			const { person } = await addAbsentPeer(device, 'Coach');
			const grants = [buildGrant(topic, person)];
			await device.putRows('entries', [{ ...photoEntry, visibility: 'public', grants }]);
			const recoverPages = await quarantineValues(device, 'entries');
			await unpairPeer(device.services, person.publicKey);

			await recoverPages();

			expect(device.state.entries.get(photoEntry.id).grants).toEqual([]);
		});

		test.each([
			['on request', () => eraseQuarantine(device.services)],
			['with the account', () => deleteAccount(device.app)],
		])('erases the page and its photo %s', async (_title, erasePages) => {
			await quarantineValues(device, 'entries');

			await erasePages();

			expect([hasDamagedValue(), await readPhoto()]).toEqual([false, undefined]);
		});

		test('is unchanged by a salvage that cannot write', async () => {
			await damageValues(device, 'entries');
			const { keyValueStorage } = device.adapters;
			const expectedValues = new Map(keyValueStorage.values);
			keyValueStorage.shouldFailWrite = () => true;

			await expect(salvageDevice(device)).rejects.toThrow('simulated');

			expect(keyValueStorage.values).toEqual(expectedValues);
		});
	});

	test('loses nothing to a passing out-of-memory error in the cipher', async () => {
		await stopApp(device.app);
		const { cryptography } = device.adapters;
		const { createStorageCipher } = cryptography;
		jest.spyOn(cryptography, 'createStorageCipher').mockImplementationOnce(async (key) => {
			const cipher = await createStorageCipher(key);
			const decryptBytes = (sealedValue, associatedData) =>
				sealedValue.length > 10_000
					? Promise.reject(new Error('OutOfMemoryError'))
					: cipher.decryptBytes(sealedValue, associatedData);
			return { ...cipher, decryptBytes };
		});
		const inspection = await inspectStore(device.adapters);
		await salvageStore(device.adapters, inspection);

		await device.restartApp();
		await waitUntil(() => device.state.quarantinedPages.size === 0);

		expect([inspection.unreadablePages.length, device.state.entries.size]).toEqual([1, 300]);
	});

	test('is salvaged although the read of one page always rejects', async () => {
		await rejectReads('entries/');

		await salvageDevice(device);

		expect(device.state.entries.size).toBe(44);
	});

	test.each(['entries/', 'manifest/'])(
		'is restored although a read of %s always rejects',
		async (keyPrefix) => {
			const backup = await openArchive(device, await exportArchive(device));
			await rejectReads(keyPrefix);

			await recoverFromBackup(device.adapters, backup);
			await device.restartApp();

			expect(device.state.entries.size).toBe(300);
		},
	);

	test('keeps everything if only the manifest is damaged', async () => {
		await quarantineValues(device, 'manifest');

		expect([listRows('topics'), device.state.entries.size]).toEqual([[topic], 300]);
	});

	describe('and a damaged parent', () => {
		test('keeps the messages of a conversation', async () => {
			const coach = await addAbsentPeer(device, 'Coach');
			await receiveText(device, coach, 'Hello');
			await sendTextMessage(device.services, coach, 'Hi');
			const expectedMessages = listRows('messages');

			await quarantineValues(device, 'conversations');

			expect(listRows('messages')).toEqual(expectedMessages);
			expect(listRows('conversations')).toMatchObject([coach]);
		});

		test('keeps the entries and alerts of a topic under a placeholder', async () => {
			const alert = await saveHelper(device.services, buildAlertInput(topic));

			await quarantineValues(device, 'topics');

			expect([device.state.entries.size, listRows('helpers')]).toEqual([300, [alert]]);
			expect(listRows('topics')).toMatchObject([{ id: topic.id, name: 'Recovered topic' }]);
		});

		test('replaces a placeholder name that was given in another language', async () => {
			const expectedRows = listRows('identities');
			await updateSettings(device.services, { language: 'de' });
			const recoverPages = await quarantineValues(device, 'identities');
			await updateSettings(device.services, { language: 'fr' });

			await recoverPages();

			expect(listRows('identities')).toEqual(expectedRows);
		});

		test.each(['topics', 'identities'])(
			'replaces the placeholder in %s with the original once it is readable',
			async (name) => {
				const expectedRows = listRows(name);
				const recoverPages = await quarantineValues(device, name);

				await recoverPages();

				expect(listRows(name)).toEqual(expectedRows);
			},
		);
	});

	describe('and App lock', () => {
		const isLocked = () => device.services.appLock.store.getState().isLocked;

		test.each(['settings', 'manifest', 'entries'])(
			'stays locked after a salvage of its %s',
			async (keyPrefix) => {
				await updateSettings(device.services, { isAppLockEnabled: true });

				await quarantineValues(device, keyPrefix);

				expect(isLocked()).toBe(true);
			},
		);

		test.each([
			['on, with damaged entries', true, true, () => damageValues(device, 'entries')],
			['off, with damaged entries', false, false, () => damageValues(device, 'entries')],
			['on, with damaged settings', true, true, () => damageValues(device, 'settings')],
			[
				'off, without the key',
				true,
				false,
				() => device.adapters.secureStorage.deleteSecret('database-key'),
			],
		])(
			'%s, has isLocked=%s after a restore',
			async (_title, isExpectedLocked, isAppLockEnabled, breakStore) => {
				await updateSettings(device.services, { isAppLockEnabled });
				const backup = await openArchive(device, await exportArchive(device));
				await breakStore();

				await recoverFromBackup(device.adapters, backup);
				await device.restartApp();

				expect(isLocked()).toBe(isExpectedLocked);
			},
		);
	});
});
