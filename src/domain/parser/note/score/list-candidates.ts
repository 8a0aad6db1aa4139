import { bisector } from 'd3-array';

import { isExcluded, type Mention } from '@/domain/parser/note/mentions/mention';
import type { NoteContext } from '@/domain/parser/note/note-context';
import { isUsuallyFilled, type NoteField } from '@/domain/parser/note/note-field';
import type { Token } from '@/domain/parser/readers/tokenize-text';
import { listNeighborKeys } from '@/domain/parser/topic-profile';
import type { Unit } from '@/domain/units/unit-table';

import { type Feature, sumWeights } from './feature-weights';
import { listConversions } from './list-conversions';
import { findDistance, hasImpliedField, listValueFeatures } from './value-features';

/** One possible meaning of a mention. */
export interface Candidate {
	readonly mention: Mention;
	readonly field: NoteField;
	/** In the field's unit. */
	readonly value: number;
	readonly typedUnit: Unit | undefined;
	readonly isLabelled: boolean;
	readonly features: readonly Feature[];
	readonly score: number;
}

/** Units that differ by a larger factor rarely measure the same thing: kilometres and metres. */
const MAX_UNIT_FACTOR = 20;
const TOKEN_BISECTOR = bisector((token: Token) => token.start);
const UNKNOWN_WORD_CUES: readonly Feature[] = ['countOfOtherNoun', 'unknownLabel', 'wholeClause'];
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

/** Returns the features that hold for a field that no label or notation names. */
function listUnlabelledFeatures(
	mention: Mention,
	field: NoteField,
	fittingFields: readonly NoteField[],
	isLearned: boolean,
): Feature[] {
	// Beside a lone bare number, a learned word acts as a label, and so is no unknown word.
	const actsAsLabel = isLearned && mention.quantity.notation === 'bare' && !mention.joint;
	const features = mention.unlabelledCues.filter(
		(cue) => !actsAsLabel || !UNKNOWN_WORD_CUES.includes(cue),
	);
	if (isLearned) features.push(actsAsLabel ? 'learnedLabel' : 'learnedWord');

	const typedFactor = mention.quantity.readings[0]?.unit?.factor ?? 0;
	const isTooSmall = ({ unit }: NoteField): boolean =>
		unit?.dimension === field.unit?.dimension &&
		typedFactor > MAX_UNIT_FACTOR * (unit?.factor ?? Infinity);
	if (isTooSmall(field) && !fittingFields.every(isTooSmall)) features.push('otherFieldUnit');
	if (fittingFields.length === 1) features.push('onlyFieldOfUnit');
	if (mention.links.some((link) => link.isExclusive && fittingFields.includes(link.field)))
		features.push('otherFieldLabel');
	if (
		features.some((feature) => OTHER_SUBJECT_CUES.includes(feature)) &&
		field.index > 0 &&
		!field.roles.includes('dimension')
	)
		features.push('specificField');
	return features;
}

/**
 * Lists and scores every pair of a mention and a field whose units agree. Returns one list for each
 * mention, in the order of the fields. `tokens` are those of the note before its translation.
 */
export function listCandidates(
	mentions: readonly Mention[],
	tokens: readonly Token[],
	context: NoteContext,
): Candidate[][] {
	const distance = findDistance(mentions);
	const firstValueIndex = mentions.findIndex(
		(mention) => !isExcluded(mention) && !mention.unlabelledCues.includes('identifier'),
	);
	return mentions.map((mention, index) => {
		const { quantity } = mention;
		const canBeSlip = hasImpliedField(mentions, index);
		const learnedFieldIds = listLearnedFieldIds(mention, tokens, context);
		const conversionLists = context.numericFields.map((field) =>
			listConversions(quantity, field, context),
		);
		const fittingFields = context.numericFields.filter(
			(field) => conversionLists[field.index]?.length,
		);

		return fittingFields.flatMap((field) => {
			const links = mention.links.filter((link) => link.field === field);
			const link = links.find(({ isDirect }) => isDirect) ?? links[0];
			const isLabelled = link?.isDirect ?? false;
			const isLearned = !link && learnedFieldIds.includes(field.definition.id);
			const pairFeatures = mention.cues.concat(
				link?.features ?? [],
				isLabelled ? [] : listUnlabelledFeatures(mention, field, fittingFields, isLearned),
			);
			pairFeatures.push('pair');
			if (isUsuallyFilled(field)) pairFeatures.push('usuallyFilled');
			if (!link && field.index === 0 && index === firstValueIndex)
				pairFeatures.push(quantity.notation === 'bare' ? 'firstBareNumber' : 'firstOfNote');

			const valueContext = { quantity, isLabelled, canBeSlip, distance };
			return (conversionLists[field.index] ?? []).map((conversion) => {
				const { value, typedUnit } = conversion;
				const features = conversion.features.concat(
					pairFeatures,
					listValueFeatures(conversion, field, valueContext),
				);
				const score = sumWeights(features);
				return { mention, field, value, typedUnit, isLabelled, features, score };
			});
		});
	});
}
