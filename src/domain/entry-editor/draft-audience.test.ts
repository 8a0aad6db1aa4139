import { buildGrant, buildPeerDestination, buildTopic } from '@test/support/builders';

import { mergeAudience, removeAddedGrants } from './draft-audience';

const PRIVATE = { visibility: 'private', grants: [] };
const firstGrant = buildGrant(buildTopic(), buildPeerDestination());
const secondGrant = buildGrant(buildTopic(), buildPeerDestination());
const narrowedGrant = { ...firstGrant, includesNote: false };

function buildPublic(...grants) {
	return { visibility: 'public', grants };
}

test('keeps a grant that was added while the editor was open', () => {
	const edit = { base: buildPublic(), chosen: buildPublic(secondGrant) };

	expect(mergeAudience(buildPublic(firstGrant), edit)).toEqual(
		buildPublic(firstGrant, secondGrant),
	);
});

test('does not restore a grant that was revoked while the editor was open', () => {
	const edit = { base: buildPublic(firstGrant), chosen: buildPublic(firstGrant, secondGrant) };

	expect(mergeAudience(buildPublic(), edit)).toEqual(buildPublic(secondGrant));
});

test('does not widen a grant that was narrowed while the editor was open', () => {
	const edit = { base: buildPublic(firstGrant), chosen: buildPublic(firstGrant) };

	expect(mergeAudience(buildPublic(narrowedGrant), edit)).toEqual(buildPublic(narrowedGrant));
});

test('leaves an entry private that was made private while the editor was open', () => {
	const edit = { base: buildPublic(firstGrant), chosen: buildPublic(firstGrant, secondGrant) };

	expect(mergeAudience(PRIVATE, edit)).toEqual(PRIVATE);
});

test.each([
	['removes a grant', buildPublic()],
	['narrows a grant', buildPublic(narrowedGrant)],
	['makes the entry private', PRIVATE],
])('applies an edit that %s', (_title, chosen) => {
	const base = buildPublic(firstGrant);

	expect(mergeAudience(base, { base, chosen })).toEqual(chosen);
});

test('drops the new recipients of an edit, and keeps its restrictions', () => {
	const edit = { base: buildPublic(firstGrant), chosen: buildPublic(narrowedGrant, secondGrant) };

	expect(removeAddedGrants(edit).chosen).toEqual(buildPublic(narrowedGrant));
});
