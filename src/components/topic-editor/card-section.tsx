import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/layout/section';
import { Pill } from '@/components/ui/pill';
import { getColumns } from '@/domain/columns';
import { toggleItem } from '@/domain/toggle-item';
import { useFormatter } from '@/hooks/use-formatter';
import { MAX_CARD_VALUE_COUNT } from '@tare/protocol/limits';
import type { TopicDefinition } from '@tare/protocol/topic-snapshot';

import { getFieldTitle } from './field-types';

interface CardSectionProps {
	readonly topic: TopicDefinition;
	readonly onChange: (cardFieldIds: readonly string[]) => void;
}

export function CardSection({ topic, onChange }: CardSectionProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const columns = getColumns(topic).filter(({ isEntryName }) => !isEntryName);
	const selectedIds = (topic.cardFieldIds ?? []).filter((fieldId) =>
		columns.some(({ id }) => id === fieldId),
	);
	if (columns.length < 2) return null;

	const sectionTitle = t`Values on cards`;
	return (
		<Section
			title={sectionTitle}
			footnote={t`An entry’s card shows up to ${MAX_CARD_VALUE_COUNT} values, in the order you pick them. Pick none and Tare chooses.`}
		>
			<View role="group" aria-label={sectionTitle} className="flex-row flex-wrap gap-x-2">
				{columns.map((column) => {
					const title = getFieldTitle(formatter, column);
					const position = selectedIds.indexOf(column.id) + 1;
					const isSelected = position > 0;
					return (
						<Pill
							key={column.id}
							role="checkbox"
							label={isSelected ? `${position}. ${title}` : title}
							isSelected={isSelected}
							isDisabled={!isSelected && selectedIds.length === MAX_CARD_VALUE_COUNT}
							onPress={() => onChange(toggleItem(selectedIds, column.id))}
						/>
					);
				})}
			</View>
		</Section>
	);
}
