import type { RecordVersion } from './record-version';

export type StatKind = 'mean' | 'min' | 'max' | 'sum' | 'last';

export interface Threshold {
	readonly operator: '<' | '>' | '≤' | '≥';
	readonly value: number;
}

interface ColumnReference {
	readonly topicId: string;
	/** A number, duration or yes/no field, a formula, or `ENTRY_COUNT_COLUMN`. */
	readonly fieldId: string;
}

export interface HelperWindow {
	readonly windowDays: number;
	/** The current calendar period, which replaces `windowDays`. */
	readonly calendarWindow?: 'week' | 'month';
}

interface HelperInputBase extends ColumnReference, HelperWindow {
	/** Limits the helper to the entries of this name, ignoring case. */
	readonly entryName?: string;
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

export const TARGET_PERIODS = ['entry', 'day', 'week', 'month'] as const;
export type TargetPeriod = (typeof TARGET_PERIODS)[number];

/** Has one bound or both. They are inclusive, and in the column's unit. */
export interface TargetRange {
	readonly min?: number;
	readonly max?: number;
}

/** What the user chooses for one column in the target editor. A column has at most one target. */
export interface TargetInput extends ColumnReference, TargetRange {
	readonly kind: 'target';
	/** The range of a calendar period applies to its total or, for a level, to its mean. */
	readonly period: TargetPeriod;
	readonly hasAlert: boolean;
}

interface HelperMetadata extends RecordVersion {
	readonly id: string;
	/** Only an alert or a target fires. */
	readonly lastFiredAt?: number;
}

export type WindowHelper = HelperInput & HelperMetadata;
export type AlertHelper = AlertHelperInput & HelperMetadata;
export type Target = TargetInput & HelperMetadata;

export type Helper = WindowHelper | Target;
