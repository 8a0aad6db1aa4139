import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { copyTopicSnapshot } from '@/domain/revise-topic';
import { createEspressoTemplate } from '@/domain/templates/food-templates';
import { defineFormula } from '@/domain/templates/template-fields';
import { createTopicTemplates } from '@/domain/templates/topic-templates';
import { TEST_LOCALE_SETTINGS } from '@test/fakes/fake-system';

import { restrictTopic } from './create-shared-entry';

/** What version 1 of the wire requires of a topic. It is strict, so that a local setting fails it. */
const version1TopicSchema = z.strictObject({
	name: z.string(),
	icon: z.string(),
	color: z.string(),
	fields: z.array(
		z.strictObject({
			id: z.uuid(),
			name: z.string(),
			type: z.enum(['number', 'text', 'duration', 'bool', 'date']),
			unit: z.string().optional(),
			required: z.literal(false),
			aliases: z.tuple([]),
		}),
	),
	calculatedFields: z.array(
		z.strictObject({
			id: z.uuid(),
			name: z.string(),
			leftFieldId: z.uuid(),
			operator: z.enum(['add', 'subtract', 'multiply', 'divide']),
			rightFieldId: z.uuid(),
		}),
	),
	headlineFieldIds: z.array(z.uuid()).max(2),
});

function shareAllFields(topic) {
	return restrictTopic(
		topic,
		topic.fields.map(({ id }) => id),
	);
}

function shareFormula(formula) {
	const topic = { ...createEspressoTemplate(TEST_LOCALE_SETTINGS), formulas: [formula] };
	return shareAllFields(topic).calculatedFields;
}

test.each(createTopicTemplates(TEST_LOCALE_SETTINGS))(
	'$name is sent in the shape of version 1',
	(template) => {
		const sharedTopic = shareAllFields(copyTopicSnapshot(template, randomUUID));

		expect(version1TopicSchema.safeParse(sharedTopic).error).toBeUndefined();
	},
);

test('a formula of two fields is sent as a calculated field', () => {
	expect(shareFormula(defineFormula('Ratio', ['Yield', '÷', 'Dose']))).toEqual([
		{
			id: 'Ratio',
			name: 'Ratio',
			leftFieldId: 'Yield',
			operator: 'divide',
			rightFieldId: 'Dose',
		},
	]);
});

test.each([
	['three fields', defineFormula('Result', ['Yield', '÷', 'Dose', '÷', 'Time'])],
	['a constant', defineFormula('Result', ['Yield', '÷', 2])],
	['a change', defineFormula('Result', ['Yield', '÷', { changeOf: 'Dose' }])],
	['a custom unit', defineFormula('Result', ['Yield', '÷', 'Dose'], 'parts')],
])('a formula with %s is not sent', (_description, formula) => {
	expect(shareFormula(formula)).toEqual([]);
});
