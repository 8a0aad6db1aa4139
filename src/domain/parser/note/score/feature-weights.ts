/**
 * The points that each feature adds to a pair of a quantity and a field. Ten points multiply the
 * odds of the pair by about 2.7. docs/reference/parser.md tells how the weights were set.
 */
export const FEATURE_WEIGHTS = {
	/** Every pair: without evidence, a number fills nothing. */
	pair: -30,

	// The unit. A pair whose units disagree is never listed.
	/** Also "8/10" for a score, and "twice" for a count. */
	unit: 40,
	onlyFieldOfUnit: 10,
	/** "45m" as minutes, "1:29" as hours, or kilometres for a field in metres. */
	unlikelyReading: -50,
	/** A number without a unit, for a duration. */
	bareDuration: -25,

	// Labels.
	label: 80,
	/** Other words separate the label from the value. */
	distantLabel: 65,
	/** The sets and repetitions of "3x8". */
	impliedLabel: 85,
	/** "Saturated fat". */
	modifiedLabel: -30,
	otherFieldLabel: -45,
	/** A word that stood beside the field's values in earlier notes. */
	learnedWord: 20,

	// Order.
	/** The note's first quantity for the topic's first field; the second for a bare number. */
	firstQuantity: 10,
	firstNumber: 35,
	/** The field after that of the previous value, in "18g 36g" and "120/80". */
	nextQuantity: 30,
	nextNumber: 55,
	/** The first empty field that the unit suits. */
	firstOfUnit: 10,

	// History. The first four apply once per unit of the value's log-likelihood.
	usualQuantity: 9,
	usualNumber: 14,
	unusualQuantity: -17,
	unusualNumber: -15,
	/** Not for a typing slip, whose label or position implies its field. */
	outsideLimits: -50,
	usuallyFilled: 20,

	// Whether the value was measured for this entry.
	/** "Today", "in total". */
	presentValue: 15,
	/** "Goal", "next time": outweighs a label and a unit together. */
	plan: -160,
	/** "Try", "need", "by". */
	weakCue: -25,
	/** "Has to be 94", "didn't reach 94". */
	hypothetical: -55,
	/** "Last week", "my sister", "instead of", or a corrected value. */
	otherValue: -100,
	/** "Was 140 yesterday", beside another value. */
	otherDay: -45,
	/** "Down 2 kg", "below 50%". */
	change: -85,
	/** "Max hr", "4 or 5", "2 h a day", "150mA". */
	otherStatistic: -95,

	// What a quantity without a label measures.
	/** The clause has no other words. */
	wholeClause: 5,
	/** "Day 3", "V60", "2x18g". */
	identifier: -60,
	/** "At 8". */
	hourOfDay: -5,
	/** "3 dogs". */
	countOfOtherNoun: -35,
	/** "200g chicken". */
	amountOfOtherNoun: -15,
	/** "The flight is 8 hours". */
	otherSubject: -35,
	/** "The 20g basket". */
	itemSize: -40,
	/** Another subject, for a later field that names a substance ("Protein"), unlike "Weight". */
	specificField: -25,

	// Screenshots.
	/** A value of the same dimension is larger. */
	smallerText: -15,
	/** Another value has the same caption, and is plainer, larger or higher. */
	repeatedCaption: -20,
	/** "Deep sleep" for a field called Sleep. */
	qualifiedCaption: -45,
	/** The caption names no field. */
	unknownCaption: -50,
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
