import type { PlanContext } from '@/domain/import/plan/plan-import';
import type { Spreadsheet } from '@/domain/import/sheet';
import type { Translator } from '@/domain/language';
import { createTranslatedTemplates } from '@/domain/templates/translate-template';
import type { ServiceContext } from '@/services/service-context';

export function createPlanContext(
	{ adapters, journal }: ServiceContext,
	spreadsheet: Spreadsheet,
	locale: string,
	translate: Translator['translate'],
): PlanContext {
	const { topics, importLayouts } = journal.store.getState();
	return {
		spreadsheet,
		topics: [...topics.values()],
		layouts: [...importLayouts.values()],
		templates: createTranslatedTemplates({ ...adapters.system.getLocaleSettings(), translate }),
		locale,
		referenceTime: new Date(adapters.clock.getTime()),
		createId: adapters.cryptography.createUuid,
	};
}
