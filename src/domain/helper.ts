import type { RecordVersion } from './record-version';

export type StatKind = 'mean' | 'min' | 'max' | 'sum' | 'last';

export interface Threshold {
	readonly operator: '<' | '>' | '≤' | '≥';
	readonly value: number;
}

interface HelperInputBase {
	readonly topicId: string;
	/** A number, duration or calculated field. */
	readonly fieldId: string;
	readonly windowDays: number;
	readonly enabled: boolean;
}

export interface StatHelperInput extends HelperInputBase {
	readonly kind: 'stat';
	readonly stat: StatKind;
}

export interface TrendHelperInput extends HelperInputBase {
	readonly kind: 'trend';
}

export interface AlertHelperInput extends HelperInputBase {
	readonly kind: 'alert';
	readonly threshold: Threshold;
}

/** What the user chooses in the helper editor. */
export type HelperInput = StatHelperInput | TrendHelperInput | AlertHelperInput;

interface HelperMetadata extends RecordVersion {
	readonly id: string;
}

export interface AlertHelper extends AlertHelperInput, HelperMetadata {
	readonly lastFiredAt?: number;
}

export type Helper = ((StatHelperInput | TrendHelperInput) & HelperMetadata) | AlertHelper;
