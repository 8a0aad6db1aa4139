import { addDays } from 'date-fns/addDays';

import type { Adapters } from '@/adapters/adapters';
import type { Entry } from '@/domain/entry';
import { mapFieldIds } from '@/domain/revise-topic';
import { INITIAL_SETTINGS } from '@/domain/settings';
import { HOUR_MS } from '@/domain/time';
import type { Topic } from '@/domain/topic';
import { storePhotoBytes } from '@/services/entry/photo-service';
import { createIdentity } from '@/services/identity-service';
import { runTransaction } from '@/services/run-transaction';
import { openJournal } from '@/stores/journal';
import { getIdentity } from '@/stores/selectors';
import type { Transaction } from '@/stores/transaction';

import type { SampleEntry, SampleTopic } from './sample-topic';
import { getSampleId } from './seeded-values';
import { renderPicture } from '../pictures/canvas';

/** Every entry with an age of 0 days is measured before this time of day. */
const LATEST_ENTRY_TIME_MS = 8 * HOUR_MS;

/** Earlier than the oldest entry. Each topic adds its index, which fixes the topics' order. */
const TOPIC_CREATION_TIME = Date.UTC(2015, 0, 1);

function getTopicKey({ key, template }: SampleTopic): string {
	return key ?? template.name;
}

function buildTopic(sampleTopic: SampleTopic, createdAt: number): Topic {
	const { name, icon, color, fields, formulas } = sampleTopic.template;
	const { headlineFieldIds, cardFieldIds, oneTapValues } = sampleTopic.template;
	const topicKey = getTopicKey(sampleTopic);
	return {
		...mapFieldIds(
			{ name, icon, color, fields, formulas, headlineFieldIds, cardFieldIds, oneTapValues },
			(fieldName) => getSampleId(topicKey, fieldName),
		),
		id: getSampleId(topicKey),
		defaultVisibility: 'private',
		createdAt,
		updatedAt: createdAt,
	};
}

function buildEntry(
	{ state, currentTime }: Transaction,
	topic: Topic,
	{ ageInDays, hour, minute, values, note }: SampleEntry,
): Omit<Entry, 'id'> {
	// Early in the morning, ages count from yesterday, so that no entry lies in the future.
	const measuredAt = addDays(currentTime - LATEST_ENTRY_TIME_MS, -ageInDays).setHours(
		hour,
		minute,
		0,
		0,
	);
	const valuePairs = topic.fields.flatMap(({ id, name }) =>
		values[name] === undefined ? [] : [[id, values[name]] as const],
	);
	return {
		topicId: topic.id,
		values: Object.fromEntries(valuePairs),
		rawText: note,
		visibility: 'private',
		grants: [],
		origin: 'own',
		authorKey: getIdentity(state).id,
		revision: 1,
		measuredAt,
		createdAt: measuredAt,
		updatedAt: measuredAt,
	};
}

function putHelpersAndReminder(
	transaction: Transaction,
	sampleTopic: SampleTopic,
	topic: Topic,
): void {
	const { helpers = [], targets = [], reminder } = sampleTopic;
	const topicKey = getTopicKey(sampleTopic);
	const sharedProperties = {
		topicId: topic.id,
		enabled: true,
		updatedAt: transaction.currentTime,
	};

	helpers.forEach(({ fieldName, ...helper }, index) => {
		transaction.putRow('helpers', {
			...helper,
			...sharedProperties,
			id: getSampleId(topicKey, 'helper', index),
			fieldId: getSampleId(topicKey, fieldName),
			createdAt: topic.createdAt + index,
		});
	});
	for (const { fieldName, hasAlert = false, ...target } of targets) {
		transaction.putRow('helpers', {
			...target,
			kind: 'target',
			id: getSampleId(topicKey, 'target', fieldName),
			topicId: topic.id,
			fieldId: getSampleId(topicKey, fieldName),
			hasAlert,
			createdAt: topic.createdAt,
			updatedAt: topic.createdAt,
		});
	}
	if (!reminder) return;
	transaction.putRow('reminders', {
		...reminder,
		...sharedProperties,
		id: getSampleId(topicKey, 'reminder'),
		createdAt: topic.createdAt,
	});
}

async function storeSamplePhotos(
	adapters: Adapters,
	sampleTopics: readonly SampleTopic[],
): Promise<Map<SampleEntry, string>> {
	const fileNameByEntry = new Map<SampleEntry, string>();
	for (const sampleEntry of sampleTopics.flatMap(({ entries }) => entries)) {
		if (!sampleEntry.drawPhoto) continue;
		const jpegBytes = renderPicture(sampleEntry.drawPhoto);
		fileNameByEntry.set(sampleEntry, await storePhotoBytes(adapters, jpegBytes));
	}
	return fileNameByEntry;
}

/** Completes onboarding on an empty phone and writes `sampleTopics`, through the app's own store. */
export async function writeSampleData(
	adapters: Adapters,
	displayName: string,
	sampleTopics: readonly SampleTopic[],
): Promise<void> {
	const context = { adapters, journal: await openJournal(adapters) };
	await createIdentity(context, displayName);
	const photoFileNameByEntry = await storeSamplePhotos(adapters, sampleTopics);

	await runTransaction(context, (transaction) => {
		if (sampleTopics.length > 0)
			transaction.putRow('settings', { ...INITIAL_SETTINGS, isBackupOfferAnswered: true });
		sampleTopics.forEach((sampleTopic, topicIndex) => {
			const topic = buildTopic(sampleTopic, TOPIC_CREATION_TIME + topicIndex);
			transaction.putRow('topics', topic);
			putHelpersAndReminder(transaction, sampleTopic, topic);
			sampleTopic.entries.forEach((sampleEntry, entryIndex) => {
				transaction.putRow('entries', {
					...buildEntry(transaction, topic, sampleEntry),
					id: getSampleId(getTopicKey(sampleTopic), entryIndex),
					photoFileName: photoFileNameByEntry.get(sampleEntry),
					replacedMeterIds: sampleEntry.replacedMeterNames?.map((fieldName) =>
						getSampleId(getTopicKey(sampleTopic), fieldName),
					),
				});
			});
		});
	});
	await context.journal.close();
}
