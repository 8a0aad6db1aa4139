import { useLingui } from '@lingui/react/macro';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/layout/section';
import { formatList } from '@/components/ui/common-text';
import { Figure } from '@/components/ui/figure';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { formatValue, formatValueText } from '@/domain/format/value-format';
import type { ConvertedTopic } from '@/domain/repair/convert-topic';
import { listExampleChanges, type ValueChange } from '@/domain/repair/list-example-changes';
import { listRelabelledGrants } from '@/domain/repair/list-recipients';
import type { Topic } from '@/domain/topic';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import { listUnpairedNames } from '@/services/repair/unit-service';
import type { EntryList } from '@/stores/entry-list';

import { UpdateNotice } from './update-notice';

const EXAMPLE_ENTRY_COUNT = 50;

function ValueChangeRow({ before, after }: ValueChange): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const fieldName = before.column.name;
	const oldValue = formatValueText(formatter, before.column, before.value);
	const newValue = formatValueText(formatter, after.column, after.value);
	return (
		<View
			accessible
			role="group"
			aria-label={t`${fieldName}: ${oldValue} becomes ${newValue}`}
			className="min-h-14 flex-row flex-wrap items-center justify-between gap-x-3 py-3"
		>
			<Text variant="label">{fieldName}</Text>
			<View className="max-w-full flex-row flex-wrap items-center gap-x-2">
				<Text tone="muted">{oldValue}</Text>
				<Icon icon={ArrowRight} size={16} tone="muted" />
				<Figure isSmall value={formatValue(formatter, after.column, after.value)} />
			</View>
		</View>
	);
}

interface UnitPreviewProps {
	readonly topic: Topic;
	readonly entryList: EntryList;
	readonly plan: ConvertedTopic;
}

export function UnitPreview({ topic, entryList, plan }: UnitPreviewProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { method, fieldIds } = plan.conversion;
	const unpairedNames = useJournal((state) =>
		formatList(formatter, listUnpairedNames(state, topic, plan.topic)),
	);
	const changes = listExampleChanges(topic, plan, entryList.getNewest(EXAMPLE_ENTRY_COUNT));
	const updatedEntries = method === 'relabel' ? entryList.getAll() : [];
	const footnote =
		method === 'convert'
			? t`Limits, targets, alerts and the one-tap entry are converted too. Notes stay as you wrote them.`
			: t`Limits, targets, alerts and the one-tap entry keep their numbers too.`;
	return (
		<>
			{unpairedNames !== '' && (
				<Notice isError icon={CircleAlert}>
					{t`Tare can’t convert this unit for ${unpairedNames}, so your values and theirs will no longer be counted or compared together.`}
				</Notice>
			)}
			{changes.length > 0 && (
				<Section title={t`Latest values`} footnote={footnote}>
					<ListGroup>
						{changes.map((change) => (
							<ValueChangeRow key={change.before.column.id} {...change} />
						))}
					</ListGroup>
				</Section>
			)}
			<UpdateNotice
				grants={updatedEntries
					.filter(({ grants }) => grants.length > 0)
					.flatMap((entry) => listRelabelledGrants(entry, fieldIds))}
			/>
		</>
	);
}
