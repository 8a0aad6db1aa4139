import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { describeCondition, describeLastAlert } from '@/components/helpers/helper-text';
import { openHelperEditor } from '@/components/helpers/open-helper-editor';
import { openTargetEditor } from '@/components/targets/open-target-editor';
import { describeTargetAlert } from '@/components/targets/target-text';
import { TopicIcon } from '@/components/topic/topic-icon';
import { SwitchRow } from '@/components/ui/list-row';
import type { AlertHelper, Target } from '@/domain/helper';
import { isAlertEnabled } from '@/domain/helpers/alert';
import { findHelperColumn } from '@/domain/helpers/helper-columns';
import type { Topic } from '@/domain/topic';
import { describeColumn } from '@/hooks/helpers/alert-text';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { saveHelper } from '@/services/helper/helper-service';
import { saveTarget } from '@/services/helper/target-service';

interface AlertRowProps {
	readonly topic: Topic;
	readonly helper: AlertHelper | Target;
}

export function AlertRow({ topic, helper }: AlertRowProps): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	const { id, topicId, fieldId, lastFiredAt } = helper;
	const isTarget = helper.kind === 'target';
	const toggleAction = useAsyncAction(
		(isOn: boolean) =>
			isTarget
				? saveTarget(services, { ...helper, hasAlert: isOn })
				: saveHelper(services, { ...helper, enabled: isOn }, id),
		t`Couldn’t change the alert`,
	);
	const column = findHelperColumn(topic, helper);
	if (!column) return null;

	const title = isTarget
		? `${describeColumn(formatter, column)} · ${describeTargetAlert(formatter, column, helper)}`
		: describeCondition(formatter, column, helper);
	const description =
		lastFiredAt === undefined
			? topic.name
			: `${topic.name} · ${describeLastAlert(formatter, lastFiredAt, currentTime)}`;
	return (
		<SwitchRow
			title={title}
			description={description}
			leading={<TopicIcon topic={topic} />}
			onPress={() =>
				isTarget
					? openTargetEditor({ topicId, fieldId })
					: openHelperEditor({ topicId, helperId: id })
			}
			isOn={isAlertEnabled(helper)}
			onChange={toggleAction.run}
		/>
	);
}
