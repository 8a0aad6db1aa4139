/**
 * The points that each feature adds to a pair of a quantity and a field. Ten points multiply the
 * odds of the pair by about 2.7. docs/notations.md tells how the weights were set.
 */
export const FEATURE_WEIGHTS = {
	/** Every pair: without evidence, a number fills nothing. */
	pair: -40,

	// The unit. A pair whose units disagree is never listed.
	sameUnit: 40,
	convertedUnit: 40,
	colonDuration: 45,
	/** "8/10" for a field that ends at 10. */
	scale: 65,
	/** "Twice" for a count. */
	frequency: 40,
	/** Kilometres for a field in metres, beside a field in kilometres. */
	otherFieldUnit: -45,
	/** The less likely reading: "45m" as minutes, or "1:29" as hours. */
	otherReading: -45,
	/** "150mA". */
	unknownUnit: -75,

	// Labels.
	labelBefore: 85,
	labelAfter: 85,
	/** "pH dropped to 6.4", "3 big logs". */
	nearLabel: 80,
	labelInClause: 60,
	labelInEarlierClause: 60,
	/** The sets and repetitions of "3x8". */
	impliedLabel: 85,
	/** The 6 of "mood 5, actually 6". */
	inheritedLabel: 85,
	partialLabel: -10,
	/** "Saturated fat". */
	modifiedLabel: -20,
	otherFieldLabel: -55,

	// Order.
	/** The field after that of the previous value, in "120/80", "120 80" and "18g 36g". */
	nextInRun: 60,
	nextInList: 50,
	nextField: 20,
	/** Only one side of "120/80" has a field. */
	brokenRun: -15,
	/** The note's first quantity for the topic's first field. */
	firstOfNote: 15,
	/** The same, for a bare number. */
	firstBareNumber: 45,
	/** The first empty field that the unit suits, and the only one. */
	firstOfUnit: 10,
	onlyFieldOfUnit: 15,
	/** The clause has no other words. */
	wholeClause: 10,

	// The field's limits, history and template.
	usualValue: 15,
	/** Neither applies to a labelled value. */
	unusualValue: -30,
	implausibleValue: -45,
	/** Added to either for a number with neither unit nor label. */
	unusualBareNumber: -20,
	/** Not for a typing slip, whose label or position implies its field. */
	outsideLimits: -45,
	usuallyFilled: 15,
	/** A word that stood beside the field's values in earlier notes; the second for a bare number. */
	learnedWord: 20,
	learnedLabel: 50,
	/** A colon duration that is impossible for the note's distance. */
	implausibleSpeed: -65,
	fractionalCount: -20,

	// Whether the value was measured for this entry.
	presentTime: 25,
	total: 20,
	/** "Goal", "next time": outweighs a label and a unit together. */
	plan: -160,
	/** "Try", "need": earlier in the clause, and with nothing else to govern. */
	intention: -35,
	adjacentIntention: -30,
	negation: -55,
	comparison: -90,
	/** "80 kg last week". */
	pastTime: -110,
	/** "Was 140 yesterday", beside another value. */
	otherDay: -40,
	periodTotal: -100,
	otherPerson: -100,
	/** "Down 2 kg", "below 50%". */
	change: -85,
	/** "Max hr", "pace". */
	otherStatistic: -85,
	corrected: -80,
	/** "4 or 5". */
	indefinite: -80,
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
	/** An unknown word beside the value, in a note that labels its other values. */
	unknownLabel: -15,
	/** "The flight is 8 hours". */
	otherSubject: -50,
	/** "The 20g basket". */
	itemSize: -45,
	/** Another subject, for a later field that names a substance ("Protein"), unlike "Weight". */
	specificField: -35,

	// Screenshots.
	/** A value of the same dimension is larger. */
	smallerText: -15,
	/** Another value has the same caption, and is plainer, larger or higher. */
	repeatedCaption: -25,
	/** "Deep sleep" for a field called Sleep. */
	qualifiedCaption: -45,
	/** The caption names no field; the second is added if others on the screen do. */
	unknownCaption: -55,
	otherCaption: -25,
	uncaptionedNumber: -35,
};

export type Feature = keyof typeof FEATURE_WEIGHTS;

/** A value is filled only if every assignment without it scores at least this much less. */
export const MIN_MARGIN = 10;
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
