import { useState } from 'react';

import {
	getLongestSheet,
	type ImportPlan,
	planNewTopicImport,
	planTopicImport,
} from '@/domain/import/import-plan';
import { suggestTopic } from '@/domain/import/mapping/suggest-topic';
import type { Sheet, Spreadsheet } from '@/domain/import/sheet';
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
	const { cryptography } = useAdapters();
	const { locale } = useFormatter();
	const topics = useTopics();

	function createPlan(sheet: Sheet, topic: Topic | undefined): ImportPlan {
		return topic
			? planTopicImport(sheet, topic, locale)
			: planNewTopicImport(spreadsheet, sheet, locale, cryptography.createUuid);
	}

	const [plan, setPlan] = useState(() => {
		const sheet = getLongestSheet(spreadsheet);
		const topic =
			topics.find(({ id }) => id === topicId) ?? suggestTopic(sheet, topics, locale);
		return createPlan(sheet, topic);
	});

	return { plan, setPlan, resetPlan: (sheet, topic) => setPlan(createPlan(sheet, topic)) };
}
