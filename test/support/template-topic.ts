import { createTopicTemplates } from '@/domain/templates/topic-templates';
import { TEST_LOCALE_SETTINGS } from '@test/fakes/fake-system';

import { buildTopic } from './builders';

/** Builds a topic from the metric template `templateKey`. Its fields have their names as ids. */
export function buildTemplateTopic(templateKey, overrides) {
	const { name, fields, formulas, headlineFieldIds, oneTapValues } = createTopicTemplates({
		...TEST_LOCALE_SETTINGS,
		measurementSystem: 'metric',
	}).find(({ key }) => key === templateKey);
	return buildTopic({ name, fields, formulas, headlineFieldIds, oneTapValues, ...overrides });
}
