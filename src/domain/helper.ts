export type StatKind = 'mean' | 'min' | 'max' | 'sum' | 'last';

export interface Threshold {
	readonly operator: '<' | '>' | '≤' | '≥';
	readonly value: number;
}

interface HelperBase {
	readonly id: string;
	readonly topicId: string;
	/** A number, duration or calculated field. */
	readonly fieldId: string;
	readonly windowDays: number;
	readonly enabled: boolean;
	readonly createdAt: number;
	readonly updatedAt: number;
}

export interface StatHelper extends HelperBase {
	readonly kind: 'stat';
	readonly stat: StatKind;
}

export interface TrendHelper extends HelperBase {
	readonly kind: 'trend';
}

export interface AlertHelper extends HelperBase {
	readonly kind: 'alert';
	readonly threshold: Threshold;
	readonly lastFiredAt?: number;
}

export type Helper = StatHelper | TrendHelper | AlertHelper;
