import { copyTopicSnapshot } from '@/domain/revise-topic';
import type { TopicTemplate } from '@/domain/templates/template-fields';
import { chooseTopicColor } from '@/domain/topic-appearance';
import { useAdapters } from '@/hooks/use-app';
import { useTopics } from '@/hooks/use-topics';
import type { TopicDefinition } from '@tare/protocol/topic-snapshot';

/** Returns a function that copies a template with new ids, in a colour that sets it apart. */
export function useCopyTemplate(): (template: TopicTemplate) => TopicDefinition {
	const { createUuid } = useAdapters().cryptography;
	const topics = useTopics();
	return (template) => ({
		...copyTopicSnapshot(template, createUuid),
		color: chooseTopicColor(topics, template.color),
	});
}
