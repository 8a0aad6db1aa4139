import { buildField, buildGrant, buildPeerDestination, buildTopic } from '@test/support/builders';
import { createDraftEditor } from '@test/support/draft-editor';

import { mergeAudience } from './draft-audience';
import { setTopic } from './edit-draft';

const topic = buildTopic();

function writeNote(note, options) {
	const editor = createDraftEditor(topic, options);
	editor.setNote(note);
	return editor;
}

describe('sources', () => {
	test('prefers the note to a screenshot, and a screenshot to a kept value', () => {
		const editor = writeNote('18 g', {
			screenshot: { Dose: 17, Yield: 36 },
			kept: { Dose: 16, Yield: 32, Time: 25 },
		});

		expect(editor.values).toEqual({ Dose: 18, Yield: 36, Time: 25 });
	});

	test('keeps a typed correction while the note changes', () => {
		const editor = writeNote('18 g in');

		editor.setInputText('Dose', '18.5');
		editor.setNote('19 g in, 40 g out');

		expect(editor.values).toEqual({ Dose: 18.5, Yield: 40 });
	});

	test('converts a typed unit to the unit of the field', () => {
		const editor = writeNote('');

		editor.setInputText('Time', '2 min');

		expect(editor.values).toEqual({ Time: 120 });
	});

	test('empties a cleared field, whatever its other sources hold', () => {
		const editor = writeNote('18 g', { screenshot: { Dose: 17 }, kept: { Dose: 16 } });

		editor.setInputText('Dose', '');

		expect(editor.values).toEqual({});
	});

	test('fills a cleared field from a new value in the note', () => {
		const editor = writeNote('18 g');
		editor.setInputText('Dose', '');

		editor.setNote('19 g');

		expect(editor.values).toEqual({ Dose: 19 });
	});
});

describe('moving a match', () => {
	test('offers only the other fields that can take its unit', () => {
		const options = writeNote('18 g').listMoveOptions('18 g');

		expect(options.map(({ target }) => target.field.name)).toEqual(['Yield']);
	});

	test('survives typing before and after it', () => {
		const editor = writeNote('40 g');

		editor.moveMatch('40 g', 'Yield');
		editor.setNote('Sour, 40 g, 27 s');

		expect(editor.values).toEqual({ Yield: 40, Time: 27 });
	});

	test('swaps it with the match of the target field', () => {
		const editor = writeNote('40 g, 18 g');

		editor.moveMatch('40 g', 'Yield');

		expect(editor.values).toEqual({ Dose: 18, Yield: 40 });
	});

	test('converts it to the unit of the target field', () => {
		const fields = [
			buildField({ name: 'Dose', unit: 'g' }),
			buildField({ name: 'Bag', unit: 'kg' }),
		];
		const editor = createDraftEditor(buildTopic({ fields }));
		editor.setNote('250 g');

		editor.moveMatch('250 g', 'Bag');

		expect(editor.values).toEqual({ Bag: 0.25 });
	});

	test('to its own field undoes a typed correction', () => {
		const editor = writeNote('18 g');
		editor.setInputText('Dose', '20');

		editor.moveMatch('18 g', 'Dose');

		expect(editor.values).toEqual({ Dose: 18 });
	});
});

describe('removing a match', () => {
	test('leaves another match with the same text', () => {
		const editor = writeNote('18 g, 18 g');

		editor.removeMatch('18 g');

		expect(editor.values).toEqual({ Yield: 18 });
	});

	test('ends when its text is deleted and typed again', () => {
		const editor = writeNote('18 g');
		editor.removeMatch('18 g');

		editor.setNote('');
		editor.setNote('18 g');

		expect(editor.values).toEqual({ Dose: 18 });
	});
});

test('a draft that was made private stays so in a shared topic', () => {
	const privateAudience = { visibility: 'private', grants: [] };
	const sharedAudience = {
		visibility: 'public',
		grants: [buildGrant(topic, buildPeerDestination())],
	};

	const draft = setTopic(
		{ audienceEdit: { base: privateAudience, chosen: privateAudience } },
		topic.id,
		{},
	);

	expect(mergeAudience(sharedAudience, draft.audienceEdit)).toEqual(privateAudience);
});
