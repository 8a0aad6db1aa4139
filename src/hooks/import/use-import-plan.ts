import { useState } from 'react';

import {
	getLongestSheet,
	type ImportPlan,
	planNewTopicImport,
	planTopicImport,
} from '@/domain/import/import-plan';
import { applyClosestTemplate } from '@/domain/import/mapping/apply-template';
import { suggestTopic } from '@/domain/import/mapping/suggest-topic';
import type { Sheet, Spreadsheet } from '@/domain/import/sheet';
import { createTopicTemplates } from '@/domain/templates/topic-templates';
import type { Topic } from '@/domain/topic';
import { useAdapters } from '@/hooks/use-app';
import { useFormatter } from '@/hooks/use-formatter';
import { useTopics } from '@/hooks/use-topics';

interface ImportPlanEditor {
	readonly plan: ImportPlan;
	readonly setPlan: (plan: ImportPlan) => void;
	/** Replaces the plan with the suggested one. An undefined `topic` selects a new topic. */
	readonly resetPlan: (sheet: Sheet, topic: Topic | undefined) => void;
}

export function useImportPlan(
	spreadsheet: Spreadsheet,
	topicId: string | undefined,
): ImportPlanEditor {
	const { cryptography, system } = useAdapters();
	const { locale } = useFormatter();
	const topics = useTopics();

	function createPlan(sheet: Sheet, topic: Topic | undefined): ImportPlan {
		if (topic) return planTopicImport(sheet, topic, locale);
		const newPlan = planNewTopicImport(spreadsheet, sheet, locale, cryptography.createUuid);
		const templates = createTopicTemplates(system.getLocaleSettings());
		return { ...newPlan, topic: applyClosestTemplate(newPlan.topic, templates) };
	}

	const [plan, setPlan] = useState(() => {
		const sheet = getLongestSheet(spreadsheet);
		const topic =
			topics.find(({ id }) => id === topicId) ?? suggestTopic(sheet, topics, locale);
		return createPlan(sheet, topic);
	});

	return { plan, setPlan, resetPlan: (sheet, topic) => setPlan(createPlan(sheet, topic)) };
}
