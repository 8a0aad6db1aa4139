import { splitDraft } from '@/domain/entry-editor/split-draft';
import {
	createBlankDraft,
	getDraftContext,
	openEditDraft,
	storeDraft,
} from '@/services/entry/draft-service';
import { getFieldId } from '@test/support/builders';
import { createTemplateDevice } from '@test/support/template-device';

import { setEntriesValue } from './bulk-service';
import { renameTextValue } from './rename-service';
import { changeUnit } from './unit-service';

let device, topic, weightId, entry;

beforeEach(async () => {
	({ device, topic } = await createTemplateDevice('lifting', []));
	weightId = getFieldId(topic, 'Weight');
	const values = { Exercise: 'Squat', Sets: 3, Reps: 8, Weight: 60 };
	entry = await device.addEntry(topic, values, { rawText: 'Squat 3x8 @ 60' });
});

function storeNewDraft(changes) {
	return storeDraft(device.services, { ...createBlankDraft(device.services, topic), ...changes });
}

function storeEditDraft(note) {
	return storeDraft(device.services, { ...openEditDraft(device.services, entry), note });
}

/** Returns the value of each entry that the stored draft would save. */
function listDraftValues(fieldId) {
	const { state } = device;
	const [draft] = state.drafts.values();
	const context = getDraftContext(state, state.topics.get(topic.id), state.entries.get(draft.id));
	const result = splitDraft(draft, context);
	const parts = result.parts.length > 0 ? result.parts : [result];
	return parts.map(({ resolvedDraft }) => resolvedDraft.values[fieldId]);
}

test.each([
	['a typed value', () => storeNewDraft({ inputTexts: { [weightId]: '80' } }), [176.4]],
	['a bare number in a note', () => storeNewDraft({ note: 'Squat 5x5 @ 80' }), [176.4]],
	['each entry of a note', () => storeNewDraft({ note: 'Squat 60x8, 70x6' }), [132.3, 154.3]],
	['an unsaved edit', () => storeEditDraft('Squat 3x8 @ 65'), [143.3]],
])('a change of unit converts %s', async (_description, storeInput, expected) => {
	await storeInput();
	const change = { fieldIds: [weightId], fromUnit: 'kg', toUnit: 'lb', method: 'convert' };

	await changeUnit(device.services, topic.id, change);

	expect(listDraftValues(weightId)).toEqual(expected);
});

test.each([[62.5], [undefined]])(
	'an unsaved edit keeps a value that is bulk-set to %s',
	async (value) => {
		await storeEditDraft('Squat 3x8 @ 60, felt easy');

		await setEntriesValue(device.services, [entry.id], {
			topicId: topic.id,
			fieldId: weightId,
			value,
		});

		expect(listDraftValues(weightId)).toEqual([value]);
	},
);

test('a rename reaches a draft', async () => {
	const field = topic.fields.find(({ isEntryName }) => isEntryName);
	await storeNewDraft({ note: 'squat 5x5 @ 80' });

	await renameTextValue(device.services, topic.id, {
		field,
		oldText: 'Squat',
		newText: 'Low bar',
	});

	expect(listDraftValues(field.id)).toEqual(['Low bar']);
});
