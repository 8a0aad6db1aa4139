import type { LocaleSettings } from '@/domain/locale-settings';

import {
	createBloodPressureTemplate,
	createBodyWeightTemplate,
	createCyclingTemplate,
	createLiftingTemplate,
	createRunningTemplate,
	createSleepTemplate,
} from './body-templates';
import {
	createBabyFeedsTemplate,
	createGlucoseTemplate,
	createMedicationTemplate,
	createSymptomsTemplate,
} from './care-templates';
import {
	createCoffeeCountTemplate,
	createHabitTemplate,
	createMoodTemplate,
	createWaterTemplate,
} from './everyday-templates';
import {
	createEspressoTemplate,
	createMealsTemplate,
	createPourOverTemplate,
} from './food-templates';
import {
	createAquariumTemplate,
	createFuelTemplate,
	createMeterTemplate,
	createPlantsTemplate,
	createReefTankTemplate,
} from './home-templates';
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
		createWaterTemplate(localeSettings),
		createCoffeeCountTemplate(),
		createHabitTemplate(),
		createMoodTemplate(),
		createSymptomsTemplate(),
		createMedicationTemplate(),
		createGlucoseTemplate(localeSettings),
		createBabyFeedsTemplate(localeSettings),
		createCyclingTemplate(localeSettings),
		createReefTankTemplate(localeSettings),
		createMeterTemplate(),
		createFuelTemplate(localeSettings),
	];
}
