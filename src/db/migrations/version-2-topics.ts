import { getTextKey } from '@/domain/fields/choices';
import { listScaleValues } from '@/domain/fields/field-behavior';
import { convertToFormula } from '@/domain/formulas/calculated-fields';
import type { Topic } from '@/domain/topic';
import type { FieldDef } from '@tare/protocol/field';
import type { CalculatedField } from '@tare/protocol/topic-snapshot';

interface Version1Topic extends Omit<Topic, 'formulas'> {
	readonly calculatedFields: readonly CalculatedField[];
}

type StarterField = Pick<FieldDef, 'type' | 'meaning' | 'isScale' | 'isEntryName'>;
type StarterFields = Readonly<Record<string, StarterField>>;

const LEVEL = { type: 'number' } as const;
const AMOUNT = { type: 'number', meaning: 'amount' } as const;
const SCALE = { type: 'number', isScale: true } as const;
const ENTRY_NAME = { type: 'text', isEntryName: true } as const;
const DURATION = { type: 'duration' } as const;
const BOOL = { type: 'bool' } as const;
const BREW_FIELDS = { grind: LEVEL, temperature: LEVEL, rating: SCALE, bean: ENTRY_NAME };

/** The templates of version 1 that gain a property, with their fields, by lowercase name. */
const VERSION_1_TEMPLATES: Readonly<Record<string, StarterFields>> = {
	espresso: { dose: LEVEL, yield: LEVEL, time: LEVEL, ...BREW_FIELDS },
	'pour-over': { coffee: LEVEL, water: LEVEL, time: DURATION, ...BREW_FIELDS },
	running: {
		distance: AMOUNT,
		time: { type: 'duration', meaning: 'amount' },
		'heart rate': LEVEL,
		elevation: AMOUNT,
		shoes: { type: 'text' },
	},
	lifting: {
		sets: AMOUNT,
		reps: LEVEL,
		weight: LEVEL,
		exercise: ENTRY_NAME,
		rpe: SCALE,
		rest: DURATION,
	},
	meals: {
		calories: AMOUNT,
		protein: AMOUNT,
		carbs: AMOUNT,
		fat: AMOUNT,
		dish: ENTRY_NAME,
		homemade: BOOL,
	},
	sleep: { duration: DURATION, 'wake-ups': LEVEL, quality: SCALE, caffeine: BOOL },
	plants: { height: LEVEL, leaves: LEVEL, water: AMOUNT, fed: BOOL, species: ENTRY_NAME },
};

function findStarterField(
	starterFields: StarterFields,
	{ name, type }: FieldDef,
): StarterField | undefined {
	const starterField = starterFields[getTextKey(name)];
	return starterField?.type === type ? starterField : undefined;
}

/** A template is recognised by its name and two of its fields, or by three quarters of its fields. */
function recognizeTemplate({ name, fields }: Version1Topic): StarterFields | undefined {
	return Object.entries(VERSION_1_TEMPLATES).find(([templateName, starterFields]) => {
		const matchCount = fields.filter((field) => findStarterField(starterFields, field)).length;
		const hasTemplateName = getTextKey(name) === templateName;
		return matchCount >= (hasTemplateName ? 2 : 0.75 * Object.keys(starterFields).length);
	})?.[1];
}

function migrateField(field: FieldDef, starterFields: StarterFields): FieldDef {
	const migratedField = { ...field, ...findStarterField(starterFields, field) };
	// The user may have widened the limits beyond those of a scale.
	const isUnusableScale = migratedField.isScale && listScaleValues(migratedField).length === 0;
	return isUnusableScale ? field : migratedField;
}

/** Calculated fields become formulas. Fields stay levels, except in a recognised starter template. */
export function migrateTopics(topics: readonly Version1Topic[]): Topic[] {
	return topics.map((topic) => {
		const { calculatedFields, ...properties } = topic;
		const starterFields = recognizeTemplate(topic) ?? {};
		return {
			...properties,
			fields: topic.fields.map((field) => migrateField(field, starterFields)),
			formulas: calculatedFields.map(convertToFormula),
		};
	});
}
