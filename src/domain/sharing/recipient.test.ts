import {
	buildEntry,
	buildGrant,
	buildPeerDestination,
	buildTopic,
	getFieldId,
} from '@test/support/builders';

import { createGrants, listUngrantedFields } from './recipient';

const topic = buildTopic();
const coach = { destination: buildPeerDestination(), name: 'Coach' };
const roaster = { destination: buildPeerDestination(), name: 'Roaster' };
const coachGrant = buildGrant(topic, coach.destination, { includesPhoto: false });
const roasterGrant = buildGrant(topic, roaster.destination, { includesNote: false });

function buildSharedEntry(overrides) {
	const content = { rawText: 'sweet', photoFileName: 'cup.jpg', ...overrides };
	return buildEntry(topic, { Dose: 18, Yield: 40 }, content);
}

test('sharing again with two people keeps the parts that each has', () => {
	const entry = buildSharedEntry({ grants: [coachGrant, roasterGrant] });

	expect(createGrants(topic, entry, [coach, roaster], {})).toMatchObject([
		{ includesNote: true, includesPhoto: false },
		{ includesNote: false, includesPhoto: true },
	]);
});

test('a choice applies to every recipient, and to no other part', () => {
	const entry = buildSharedEntry({ grants: [coachGrant, roasterGrant] });

	expect(createGrants(topic, entry, [coach, roaster], { includesNote: false })).toMatchObject([
		{ includesNote: false, includesPhoto: false },
		{ includesNote: false, includesPhoto: true },
	]);
});

test('a new recipient starts without a part that is withheld from another', () => {
	const entry = buildSharedEntry({ grants: [roasterGrant] });

	expect(createGrants(topic, entry, [coach, roaster], {})[0].includesNote).toBe(false);
});

test('a note that a former grant withheld stays withheld', () => {
	const entry = buildSharedEntry({ formerGrants: [roasterGrant] });

	expect(createGrants(topic, entry, [roaster], {})[0].includesNote).toBe(false);
});

test('a hidden field goes only to a recipient who already has it', () => {
	const doseId = getFieldId(topic, 'Dose');
	const fields = topic.fields.map((field) => ({ ...field, isHidden: field.id === doseId }));
	const entry = buildSharedEntry({ grants: [coachGrant] });

	const grants = createGrants({ ...topic, fields }, entry, [coach, roaster], {});

	expect(grants.map(({ fieldIds }) => fieldIds.includes(doseId))).toEqual([true, false]);
});

test('lists an ungranted field only if it has a value', () => {
	const grants = [{ ...coachGrant, fieldIds: [getFieldId(topic, 'Dose')] }];

	expect(listUngrantedFields(topic, buildSharedEntry({ grants }), coach)).toMatchObject([
		{ name: 'Yield' },
	]);
});
