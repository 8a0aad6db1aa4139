import type { StatKind, TargetInput, Threshold } from '@/domain/helper';
import type { Reminder } from '@/domain/reminder';
import type { FieldValue } from '@tare/protocol/field';
import type { TopicDefinition } from '@tare/protocol/topic-snapshot';

import type { Sampler } from './seeded-values';
import type { DrawPicture } from '../pictures/canvas';

export interface SampleReading {
	/** By field name. */
	readonly values: Readonly<Record<string, FieldValue>>;
	readonly note?: string;
	readonly drawPhoto?: DrawPicture;
}

export interface SampleEntry extends SampleReading {
	readonly ageInDays: number;
	readonly hour: number;
	readonly minute: number;
	readonly replacedMeterNames?: readonly string[];
}

export type SampleHelper = { readonly fieldName: string; readonly windowDays: number } & (
	| { readonly kind: 'stat'; readonly stat: StatKind }
	| { readonly kind: 'trend' }
	| { readonly kind: 'alert'; readonly threshold: Threshold }
);

interface SampleTarget extends Pick<TargetInput, 'period' | 'min' | 'max'> {
	readonly fieldName: string;
	readonly hasAlert?: boolean;
}

export interface SampleTopic {
	/** The first argument of `getSampleId`. Defaults to the topic's name. */
	readonly key?: string;
	/** Its fields use their names as ids. */
	readonly template: TopicDefinition;
	/** Newest first. */
	readonly entries: readonly SampleEntry[];
	readonly helpers?: readonly SampleHelper[];
	readonly targets?: readonly SampleTarget[];
	readonly reminder?: Pick<Reminder, 'hour' | 'minute' | 'weekdays'>;
}

/** A topic whose `entries` are only its newest; the older ones are generated. */
export interface GeneratedTopic extends SampleTopic {
	/** The hours in which a day may have an entry, latest first. */
	readonly schedule: readonly { readonly hour: number; readonly probability: number }[];
	readonly createReading: (ageInDays: number, sampler: Sampler) => SampleReading;
}
