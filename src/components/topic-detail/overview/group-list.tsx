import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { Overview } from '@/hooks/topics/use-overview';
import { useFormatter } from '@/hooks/use-formatter';

import { GroupRow } from './group-row';
import { describeGroup } from './overview-text';

const PAGE_GROUP_COUNT = 12;

function describeSelection({ chart, request: { split, group } }: Overview): MessageDescriptor {
	if (chart?.groups.length === 0) return msg`There is nothing to split in this period.`;
	if (group) return msg`Tap the ticked group again to chart all entries.`;
	return split?.kind === 'field' && split.field.allowsMultipleChoices
		? msg`Tap a group to chart it alone. An entry with several choices counts in each.`
		: msg`Tap a group to chart it alone.`;
}

export function GroupList(overview: Overview): ReactNode {
	const { t } = useLingui();
	const { topic, settings, request, chart, selectGroup } = overview;
	const formatter = useFormatter();
	const [groupLimit, setGroupLimit] = useState(PAGE_GROUP_COUNT);
	const split = chart?.request.split;
	if (!chart || !split) return null;

	const selectedKey = request.group?.key;
	const shownGroups = chart.groups.filter(
		({ key }, index) => index < groupLimit || key === selectedKey,
	);
	return (
		<View className="gap-2">
			{shownGroups.length > 0 && (
				<ListGroup>
					{shownGroups.map((group) => (
						<GroupRow
							key={`group-${group.key}`}
							title={describeGroup(formatter, split, group)}
							group={group}
							column={chart.request.columns[0]}
							stat={settings.groupStat}
							color={topic.color}
							isSelected={group.key === selectedKey}
							onPress={() =>
								selectGroup(group.key === selectedKey ? undefined : group)
							}
						/>
					))}
					{shownGroups.length < chart.groups.length && (
						<ListRow
							title={t`Show more`}
							hasChevron={false}
							onPress={() => setGroupLimit(groupLimit + PAGE_GROUP_COUNT)}
						/>
					)}
				</ListGroup>
			)}
			<Text variant="caption" tone="muted" className="px-1">
				{t(describeSelection(overview))}
			</Text>
		</View>
	);
}
