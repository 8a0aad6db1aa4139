import type { LocaleSettings } from '@/domain/locale-settings';

import {
	createBloodPressureTemplate,
	createBodyWeightTemplate,
	createLiftingTemplate,
	createRunningTemplate,
	createSleepTemplate,
} from './body-templates';
import {
	createEspressoTemplate,
	createMealsTemplate,
	createPourOverTemplate,
} from './food-templates';
import { createAquariumTemplate, createPlantsTemplate } from './home-templates';
import type { TopicTemplate } from './template-fields';

/** Returns the starter topics, in the units of `localeSettings`. */
export function createTopicTemplates(localeSettings: LocaleSettings): TopicTemplate[] {
	return [
		createEspressoTemplate(localeSettings),
		createPourOverTemplate(localeSettings),
		createRunningTemplate(localeSettings),
		createLiftingTemplate(localeSettings),
		createBloodPressureTemplate(),
		createBodyWeightTemplate(localeSettings),
		createMealsTemplate(),
		createSleepTemplate(),
		createAquariumTemplate(localeSettings),
		createPlantsTemplate(localeSettings),
	];
}
