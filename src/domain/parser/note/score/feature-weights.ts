/**
 * The points that each feature adds to a pair of a quantity and a field. Ten points multiply the
 * odds of the pair by about 2.7. docs/notations.md tells how the weights were set.
 */
export const FEATURE_WEIGHTS = {
	/** Every pair: without evidence, a number fills nothing. */
	pair: -50,

	// The unit. A pair whose units disagree is never listed.
	sameUnit: 35,
	convertedUnit: 40,
	colonDuration: 45,
	/** "8/10" for a field that ends at 10. */
	scale: 65,
	/** Kilometres for a field in metres, beside a field in kilometres. */
	otherFieldUnit: -45,
	/** The less likely reading: "45m" as minutes, or "1:29" as hours. */
	otherReading: -40,
	/** "150mA". */
	unknownUnit: -75,

	// Labels.
	labelBefore: 95,
	labelAfter: 90,
	/** "pH dropped to 6.4", "3 big logs". */
	nearLabel: 85,
	labelInClause: 60,
	labelInEarlierClause: 55,
	/** The sets and repetitions of "3x8". */
	impliedLabel: 85,
	/** The 6 of "mood 5, actually 6". */
	inheritedLabel: 85,
	partialLabel: -10,
	/** "Saturated fat". */
	modifiedLabel: -20,
	otherFieldLabel: -50,

	// Order.
	/** The field after that of the previous value, in "120/80", "120 80" and "18g 36g". */
	nextInRun: 55,
	nextInList: 50,
	nextField: 20,
	reversedInRun: -30,
	/** Only one side of "120/80" has a field. */
	brokenRun: -20,
	/** The note's first quantity for the topic's first field. */
	firstOfNote: 10,
	/** The same, for a bare number. */
	firstBareNumber: 35,
	/** The first empty field that the unit suits, and the only one. */
	firstOfUnit: 15,
	onlyFieldOfUnit: 30,
	/** The clause has no other words. */
	wholeClause: 10,
	/** The quantity closely follows one that has a field. */
	amongValues: 15,

	// The field's limits, history and template.
	usualValue: 15,
	unusualValue: -35,
	implausibleValue: -40,
	/** Added to the three above for a number with neither unit nor label. */
	usualBareNumber: 5,
	unusualBareNumber: -20,
	/** Replaces both penalties for a labelled value. */
	unusualLabelledValue: -15,
	outsideLimits: -45,
	/** Outside the limits, but labelled, in a run or the note's only text. */
	typingSlip: -10,
	usuallyFilled: 30,
	/** A word that stood beside the field's values in earlier notes. */
	learnedWord: 20,
	/** A colon duration that is impossible for the note's distance. */
	implausibleSpeed: -65,
	fractionalCount: -20,

	// Whether the value was measured for this entry.
	presentTime: 25,
	total: 20,
	/** "Goal", "next time": outweighs a label and a unit together. */
	plan: -130,
	/** "Try", "need": earlier in the clause, and with nothing else to govern. */
	intention: -30,
	adjacentIntention: -30,
	negation: -50,
	comparison: -80,
	/** "80 kg last week". */
	pastTime: -85,
	/** "Was 140 yesterday", beside another value. */
	otherDay: -40,
	periodTotal: -90,
	otherPerson: -75,
	/** "Down 2 kg", "below 50%". */
	change: -70,
	/** "Max hr", "pace". */
	otherStatistic: -85,
	corrected: -80,
	/** "4 or 5". */
	indefinite: -75,
	/** "2 h a day". */
	rate: -110,

	// What a quantity without a label measures.
	/** "Day 3", "V60". */
	identifier: -40,
	/** "At 8". */
	hourOfDay: -20,
	/** "2x18g". */
	factor: -50,
	/** "3 dogs". */
	countOfOtherNoun: -30,
	/** "200g chicken". */
	amountOfOtherNoun: -15,
	/** "Cadence 172". */
	numberAfterOtherWord: 0,
	/** An unknown word beside the value, in a note that labels its other values. */
	unknownLabel: -15,
	/** "The flight is 8 hours". */
	otherSubject: -25,
	/** "Drove 45 min". */
	otherActivity: -40,
	/** "The 20g basket". */
	itemSize: -35,
	/** Another subject, for a field that names a substance ("Protein"), not a dimension ("Weight"). */
	specificField: -15,

	// Screenshots.
	/** No value is larger, and every other value is smaller. */
	largestText: 5,
	dominantText: 0,
	/** A value of the same dimension is larger. */
	smallerText: -10,
	onlyValueOfUnit: 35,
	/** Another value has the same caption, and is plainer, larger or higher. */
	repeatedCaption: -20,
	/** "Deep sleep" for a field called Sleep. */
	qualifiedCaption: -40,
	/** The caption names no field; the second is added if others on the screen do. */
	unknownCaption: -50,
	otherCaption: -20,
	uncaptionedNumber: -30,
};

export type Feature = keyof typeof FEATURE_WEIGHTS;

/** A value is filled only if every assignment without it scores at least this much less. */
export const MIN_MARGIN = 5;
/** An unfilled value that scores more for an empty field becomes a question. */
export const MIN_QUESTION_SCORE = -45;

export function listActiveFeatures(
	isActiveByFeature: Partial<Record<Feature, boolean>>,
): Feature[] {
	return (Object.keys(isActiveByFeature) as Feature[]).filter(
		(feature) => isActiveByFeature[feature],
	);
}

export function sumWeights(features: readonly Feature[]): number {
	return features.reduce((sum, feature) => sum + FEATURE_WEIGHTS[feature], 0);
}
