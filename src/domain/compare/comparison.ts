import type { TimeInterval } from '@/domain/series/period';
import type { DataPoint, Series, SeriesPoint } from '@/domain/series/series';
import type { Summary } from '@/domain/series/summary';

import type { Variable } from './variable';

// The factor is the variable that divides the pairs into groups, and the outcome is the one that is
// averaged in each. Neither name implies a cause.

export type Pairing = 'same-entry' | 'same-day' | 'first-earlier' | 'second-earlier';

export interface ComparisonRequest {
	readonly first: Variable;
	readonly second: Variable;
	readonly pairing: Pairing;
	/** Whole local days. */
	readonly interval: TimeInterval;
}

/** An event's values are 1 where it occurred and 0 elsewhere. */
export type VariableKind = 'number' | 'event' | 'choice';

export interface ComparedVariable extends Variable {
	readonly kind: VariableKind;
	readonly series: Series;
	/** Its values are from the day before those of the other variable. */
	readonly isEarlier: boolean;
}

export interface DayValue extends DataPoint {
	readonly day: TimeInterval;
}

export type Observation = SeriesPoint | DayValue;

export interface Pair {
	readonly factor: Observation;
	readonly outcome: Observation;
}

export type Condition =
	| { readonly kind: 'event' }
	| { readonly kind: 'number'; readonly threshold: number }
	| { readonly kind: 'choice'; readonly text: string };

export interface PairGroup {
	readonly pairCount: number;
	/** Of the outcome. Absent without pairs. */
	readonly summary?: Summary;
	/** Thinned, with the extremes of both variables. */
	readonly drawnPairs: readonly Pair[];
}

/** A link that is significant only if each pair is taken as independent is a `shared-trend`. */
export type Conclusion =
	| { readonly kind: 'link'; readonly difference: number }
	| { readonly kind: 'no-link' | 'shared-trend' | 'constant-factor' }
	| {
			readonly kind: 'too-few';
			readonly missingCount: number;
			readonly groupName: 'matching' | 'other' | 'any';
	  };

/** The pairs whose factor meets `condition`, beside all others. */
export interface Contrast {
	readonly condition: Condition;
	readonly matching: PairGroup;
	readonly other: PairGroup;
}

export interface Comparison {
	readonly request: ComparisonRequest;
	readonly factor: ComparedVariable;
	readonly outcome: ComparedVariable;
	readonly pairCount: number;
	/** One for each frequent value of a choice, and otherwise at most one. */
	readonly contrasts: readonly Contrast[];
	/** The element of `contrasts` that `conclusion` is about. Absent without pairs. */
	readonly mainContrast?: Contrast;
	readonly conclusion: Conclusion;
}
