import type { PlanContext } from '@/domain/import/plan/plan-import';
import type { Spreadsheet } from '@/domain/import/sheet';
import { createTopicTemplates } from '@/domain/templates/topic-templates';
import type { ServiceContext } from '@/services/service-context';

export function createPlanContext(
	{ adapters, journal }: ServiceContext,
	spreadsheet: Spreadsheet,
	locale: string,
): PlanContext {
	const { topics, importLayouts } = journal.store.getState();
	return {
		spreadsheet,
		topics: [...topics.values()],
		layouts: [...importLayouts.values()],
		templates: createTopicTemplates(adapters.system.getLocaleSettings()),
		locale,
		referenceTime: new Date(adapters.clock.getTime()),
		createId: adapters.cryptography.createUuid,
	};
}
