import { bisector } from 'd3-array';

import { listNonValueCues, type Mention } from '@/domain/parser/note/mentions/mention';
import type { NoteContext } from '@/domain/parser/note/note-context';
import type { NoteField } from '@/domain/parser/note/note-field';
import { getTypedNumber, repeatsNumber } from '@/domain/parser/note/term';
import type { Token } from '@/domain/parser/readers/tokenize-text';
import { listNeighborKeys } from '@/domain/parser/topic-profile';

import { type Feature, FEATURE_WEIGHTS, sumWeights } from './feature-weights';
import { type Conversion, findDistance, listConversions } from './list-conversions';
import { measureLikelihood } from './measure-likelihood';

/** One possible meaning of a mention. */
export interface Candidate extends Omit<Conversion, 'isInRange'> {
	readonly mention: Mention;
	readonly isLabelled: boolean;
	readonly score: number;
}

/** What holds for all candidates of one mention. */
interface MentionEvidence {
	readonly mention: Mention;
	readonly conversions: readonly Conversion[];
	readonly learnedFieldIds: readonly (string | undefined)[];
	readonly hasImpliedField: boolean;
}

/** Divided by the number of mentions, so that it bounds the pairs of a long note on a large topic. */
const TOTAL_FIELD_OFFSET = 120;
const MIN_IMPLIED_LIKELIHOOD = -1.5;
const MAX_SMALL_INTEGER = 12;
const MAX_SMALL_INTEGER_LIKELIHOOD = 0.3;
const TOKEN_BISECTOR = bisector((token: Token) => token.start);
const OTHER_SUBJECT_CUES: readonly Feature[] = ['amountOfOtherNoun', 'otherSubject'];

function listLearnedFieldIds(
	{ term }: Mention,
	tokens: readonly Token[],
	{ profile }: NoteContext,
): (string | undefined)[] {
	if (!profile) return [];
	const startIndex = TOKEN_BISECTOR.left(tokens, term.start);
	const endIndex = TOKEN_BISECTOR.left(tokens, term.end);
	return listNeighborKeys(tokens, startIndex, endIndex).map((key) =>
		profile.fieldIdByNeighborKey.get(key),
	);
}

/** Returns whether the position of the mention at `index` implies a field: in a run, or as the whole note. */
function impliesField(mention: Mention, index: number, mentions: readonly Mention[]): boolean {
	if (getTypedNumber(mention.term) < 0 || repeatsNumber(mention.previous?.term, mention.term))
		return false;
	return (
		Boolean(mention.joint ?? mentions[index + 1]?.joint) ||
		(mentions.length === 1 && mention.unlabelledCues.includes('wholeClause'))
	);
}

/** Returns the features that hold for a field that no label or notation names. */
function listUnlabelledFeatures(
	field: NoteField,
	{ mention, conversions, learnedFieldIds }: MentionEvidence,
): Feature[] {
	const isLearned = learnedFieldIds.includes(field.definition.id);
	// A learned word is no other noun.
	const features = mention.unlabelledCues.filter(
		(cue) => !isLearned || cue !== 'countOfOtherNoun',
	);
	if (isLearned) features.push('learnedWord');

	if (conversions.every((other) => other.features.includes('unit') === (other.field === field)))
		features.push('onlyFieldOfUnit');
	if (
		mention.links.some(
			(link) => link.isExclusive && conversions.some((other) => other.field === link.field),
		)
	)
		features.push('otherFieldLabel');
	if (
		features.some((feature) => OTHER_SUBJECT_CUES.includes(feature)) &&
		field.index > 0 &&
		!field.roles.includes('dimension') &&
		field.definition.type !== 'duration' &&
		!field.unit?.dimension.startsWith('custom:')
	)
		features.push('specificField');
	return features;
}

function getRangeFeature(likelihood: number, hasUnit: boolean): Feature {
	if (likelihood > 0) return hasUnit ? 'usualQuantity' : 'usualNumber';
	return hasUnit ? 'unusualQuantity' : 'unusualNumber';
}

function scoreConversion(conversion: Conversion, evidence: MentionEvidence): Candidate {
	const { field, value, typedUnit, isInRange } = conversion;
	const { mention, hasImpliedField } = evidence;
	const links = mention.links.filter((link) => link.field === field);
	const link = links.find(({ isDirect }) => isDirect) ?? links[0];
	const isLabelled = link?.isDirect ?? false;
	const features = conversion.features.concat(
		'pair',
		mention.cues,
		link?.features ?? [],
		isLabelled ? [] : listUnlabelledFeatures(field, evidence),
	);
	// The label between the numbers of "day 9 pH 7" belongs to the second.
	if (isLabelled && !link?.isExclusive) features.push(...listNonValueCues(mention));
	if (field.isUsuallyFilled) features.push('usuallyFilled');
	if (!isInRange && !isLabelled && !hasImpliedField) features.push('outsideLimits');

	const hasUnit = features.includes('unit');
	let likelihood = isInRange ? measureLikelihood(value, field) : 0;
	// No magnitude alone outweighs a label, or a unit that implies a field of most entries.
	if (isLabelled || (field.isUsuallyFilled && features.includes('onlyFieldOfUnit')))
		likelihood = Math.max(likelihood, MIN_IMPLIED_LIKELIHOOD);
	// Small integers are too common for their magnitude alone to imply a field.
	const isSmallInteger = Number.isInteger(value) && value <= MAX_SMALL_INTEGER;
	if (isSmallInteger && !link && !hasUnit && !features.includes('learnedWord'))
		likelihood = Math.min(likelihood, MAX_SMALL_INTEGER_LIKELIHOOD);
	const rangeFeature = getRangeFeature(likelihood, hasUnit);
	const score = sumWeights(features) + Math.abs(likelihood) * FEATURE_WEIGHTS[rangeFeature];
	return { mention, field, value, typedUnit, isLabelled, features, score };
}

/**
 * Lists and scores the pairs of a mention and a field whose units agree. Returns one list for each
 * mention, in the order of the fields. `tokens` are those of the note before its translation.
 */
export function listCandidates(
	mentions: readonly Mention[],
	tokens: readonly Token[],
	context: NoteContext,
	distance = findDistance(mentions),
): Candidate[][] {
	const { numericFields } = context;
	const maxOffset = TOTAL_FIELD_OFFSET / mentions.length;
	return mentions.map((mention, index) => {
		const centerIndex = Math.min(index, numericFields.length - 1);
		const conversions = numericFields
			.filter(
				(field) =>
					Math.abs(field.index - centerIndex) < maxOffset ||
					mention.links.some((link) => link.field === field),
			)
			.flatMap((field) => listConversions(mention.quantity, field, distance, context));
		const evidence: MentionEvidence = {
			mention,
			conversions,
			learnedFieldIds: listLearnedFieldIds(mention, tokens, context),
			hasImpliedField: impliesField(mention, index, mentions),
		};
		return conversions.map((conversion) => scoreConversion(conversion, evidence));
	});
}
