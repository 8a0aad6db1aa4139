import { createTopicTemplates } from '@/domain/templates/topic-templates';
import { buildTopic } from '@test/support/builders';
import { buildNamedField } from '@test/support/spreadsheets';

import { applyClosestTemplate } from './apply-template';

const TEMPLATES = createTopicTemplates({ measurementSystem: 'metric', temperatureUnit: '°C' });

function applyToFields(names) {
	const fields = names.map((name) => buildNamedField(name, { unit: 'oz' }));
	return applyClosestTemplate(buildTopic({ icon: 'ruler', fields }), TEMPLATES);
}

test('takes the icon and aliases of the template with the same field names', () => {
	expect(applyToFields(['DOSE', 'Yield', 'Time'])).toMatchObject({
		icon: 'coffee',
		fields: [{ aliases: ['in'] }, { aliases: ['out'] }, { aliases: ['shot time'] }],
	});
});

test('takes no unit or limit', () => {
	const [{ unit, min, max }] = applyToFields(['Dose', 'Yield', 'Time']).fields;

	expect({ unit, min, max }).toEqual({ unit: 'oz' });
});

test('ignores a template that shares only two names', () => {
	expect(applyToFields(['Dose', 'Time', 'Medicine']).icon).toBe('ruler');
});
