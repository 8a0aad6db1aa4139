import { range } from 'd3-array';

import { defineField, defineFormula } from '@/domain/templates/template-fields';
import type { FieldDef, FieldValue } from '@tare/protocol/field';
import { MAX_TEXT_LENGTH } from '@tare/protocol/limits';

import type { SampleEntry, SampleTopic } from './sample-topic';
import { createSampler } from './seeded-values';
import { drawEspresso } from '../pictures/espresso';

const ENTRY_COUNT = 12;
const GREEN_WEIGHT = 'Weight of green coffee before it went in';
const ROASTED_WEIGHT = 'Weight of roasted coffee once it is cool';
const LONG_NOTE = ''.padEnd(
	MAX_TEXT_LENGTH,
	'Warmed the drum for longer than usual, because the workshop was cold. The beans smelled of hay, then of toast, and first crack came in one steady wave. ',
);

const FIELDS = [
	defineField(GREEN_WEIGHT, 'number', { unit: 'g', required: true }),
	defineField(ROASTED_WEIGHT, 'number', { unit: 'g' }),
	defineField('Time from loading the drum to cooling it', 'duration'),
	defineField('Farm, region, variety and how it was cut', 'text'),
	defineField('Cleaned the chaff collector before start', 'bool'),
	defineField('Day on which the sack reached the studio', 'date'),
	defineField('Drum rotations', 'number', { unit: 'turns counted since the last maintenance' }),
	defineField('Röstmaschinentrommelumdrehungszählerwert', 'number'),
	defineField('Gas used', 'number', { unit: 'ml' }),
	defineField('Chaff', 'number', { unit: 'mg' }),
	defineField('Batch', 'number'),
	defineField('Warm-up', 'duration'),
	defineField('Drying', 'duration'),
	defineField('Resting', 'duration'),
	defineField('Cupping notes', 'text'),
	defineField('Packed for', 'text'),
	defineField('Decaf', 'bool'),
	defineField('Sample kept', 'bool'),
	defineField('Harvested', 'date'),
	defineField('Sack opened', 'date'),
];

function createValue(field: FieldDef, ageInDays: number): FieldValue {
	const { sampleNumber, sampleBoolean } = createSampler(field.name, ageInDays);
	switch (field.type) {
		case 'number':
			return sampleNumber(field.name === GREEN_WEIGHT ? 124_000 : 105_000, 4000, 2);
		case 'duration':
			return sampleNumber(40_000, 3000);
		case 'text':
			return field.name === 'Cupping notes'
				? LONG_NOTE
				: 'A smallholders’ cooperative on the eastern slopes, heirloom varieties, picked by hand';
		case 'bool':
			return sampleBoolean(0.5);
		case 'date':
			return `2026-09-${sampleNumber(20, 9)}`;
	}
}

function createEntry(ageInDays: number): SampleEntry {
	return {
		ageInDays,
		hour: 7,
		minute: 30,
		values: Object.fromEntries(
			FIELDS.map((field) => [field.name, createValue(field, ageInDays)]),
		),
		note: LONG_NOTE,
		drawPhoto: ageInDays === 0 ? drawEspresso : undefined,
	};
}

/** Names of 40 characters, 20 fields of every type, wide numbers and notes of 2,000 characters. */
export const LONG_CONTENT_TOPIC: SampleTopic = {
	key: 'Long',
	template: {
		name: 'Weekend coffee roasting in the workshops',
		icon: 'flask',
		color: 'yellow',
		fields: FIELDS,
		formulas: [
			defineFormula('Weight lost as steam, smoke and as chaff', [
				GREEN_WEIGHT,
				'−',
				ROASTED_WEIGHT,
			]),
		],
		headlineFieldIds: [GREEN_WEIGHT, ROASTED_WEIGHT],
	},
	entries: range(ENTRY_COUNT).map(createEntry),
	targets: [
		{ fieldName: GREEN_WEIGHT, period: 'entry', min: 122_500.25, max: 123_456.78 },
		{ fieldName: 'Drum rotations', period: 'month', max: 104_000, hasAlert: true },
	],
	helpers: [
		{ kind: 'stat', stat: 'sum', fieldName: GREEN_WEIGHT, windowDays: 365 },
		{ kind: 'trend', fieldName: 'Drum rotations', windowDays: 30 },
		{
			kind: 'alert',
			threshold: { operator: '≥', value: 123_456.78 },
			fieldName: ROASTED_WEIGHT,
			windowDays: 30,
		},
	],
};
