import type { ReactNode } from 'react';

import { describeCondition, describeLastAlert } from '@/components/helpers/helper-text';
import { openHelperEditor } from '@/components/helpers/open-helper-editor';
import { TopicIcon } from '@/components/topic/topic-icon';
import { SwitchRow } from '@/components/ui/list-row';
import type { AlertHelper } from '@/domain/helper';
import { findHelperColumn } from '@/domain/helpers/helper-columns';
import type { Topic } from '@/domain/topic';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { saveHelper } from '@/services/helper/helper-service';

interface AlertRowProps {
	readonly topic: Topic;
	readonly helper: AlertHelper;
}

export function AlertRow({ topic, helper }: AlertRowProps): ReactNode {
	const services = useServices();
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	const toggleAction = useAsyncAction(
		(enabled: boolean) => saveHelper(services, { ...helper, enabled }, helper.id),
		'Couldn’t change the alert',
	);
	const column = findHelperColumn(topic, helper);
	if (!column) return null;

	return (
		<SwitchRow
			title={describeCondition(formatter, column, helper)}
			description={
				helper.lastFiredAt === undefined
					? topic.name
					: `${topic.name} · ${describeLastAlert(formatter, helper.lastFiredAt, currentTime)}`
			}
			leading={<TopicIcon topic={topic} />}
			onPress={() => openHelperEditor({ topicId: topic.id, helperId: helper.id })}
			isOn={helper.enabled}
			onChange={toggleAction.run}
		/>
	);
}
