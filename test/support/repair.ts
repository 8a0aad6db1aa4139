import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';

import { getTopicEntryList } from '@/stores/selectors';

import { getFieldId } from './builders';
import { enterText, pressButton, settleApp } from './render-app';
import { createTemplateDevice } from './template-device';

// Today is Saturday 9 January 2027.
const SESSIONS = [
	['2027-01-02T18:00', { Exercise: 'Squat', Sets: 5, Reps: 5, Weight: 80 }],
	['2027-01-04T18:00', { Exercise: 'bench', Sets: 3, Reps: 5, Weight: 135 }],
	['2027-01-06T18:00', { Exercise: 'Bench', Sets: 3, Reps: 8, Weight: 130 }],
];

export const NOTE = 'Bench press 3x8 @ 60';

/** Has `SESSIONS`, and today's `notedEntry`, whose values are from its note. */
export async function createLiftingFixture() {
	const { device, topic } = await createTemplateDevice('lifting', SESSIONS);
	const values = { Exercise: 'Bench press', Sets: 3, Reps: 8, Weight: 60 };
	return { device, topic, notedEntry: await device.addEntry(topic, values, { rawText: NOTE }) };
}

/** Newest first. */
export function listValues(device, topic, fieldName) {
	return getTopicEntryList(device.state, topic.id)
		.getAll()
		.map(({ values }) => values[getFieldId(topic, fieldName)]);
}

export async function editNote(device, notedEntry, note) {
	act(() => router.push(`/entry/${notedEntry.id}/edit`));
	await settleApp();
	await enterText('Note', note);
	await pressButton(/^Save/);
	expect(device.state.entries.get(notedEntry.id).rawText).toBe(note);
}
