import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import type { Option } from '@/components/ui/option-sheet';
import { SelectRow } from '@/components/ui/select-row';
import { type Column, getColumns, getHeadlineColumns, isNumericField } from '@/domain/columns';
import { useFormatter } from '@/hooks/use-formatter';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { getFieldTitle } from './field-types';

interface HeadlineSectionProps {
	readonly topic: TopicSnapshot;
	readonly onChange: (headlineFieldIds: readonly string[]) => void;
}

export function HeadlineSection({ topic, onChange }: HeadlineSectionProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const columns = getColumns(topic);
	const [mainColumn, pairedColumn] = getHeadlineColumns(topic);
	if (!mainColumn) return null;

	function createOption(column: Column): Option<string> {
		return { value: column.id, title: getFieldTitle(formatter, column) };
	}

	const pairableColumns = columns.filter(
		(column) => column.id !== mainColumn.id && isNumericField(column),
	);
	const canPair = isNumericField(mainColumn) && pairableColumns.length > 0;
	return (
		<Section
			title={t({ message: 'Headline', comment: 'The main value of a topic' })}
			footnote={t`Shown on the topic’s card and first on its chart. A pair reads like 121/78.`}
		>
			<ListGroup>
				<SelectRow
					title={t`Main value`}
					options={columns.map(createOption)}
					selectedValue={mainColumn.id}
					onSelect={(fieldId) => {
						if (fieldId !== topic.headlineFieldIds[0]) onChange([fieldId]);
					}}
				/>
				{(canPair || pairedColumn) && (
					<SelectRow<string | undefined>
						title={t({
							message: 'Paired with',
							context: 'The second value of a pair such as 121/78',
						})}
						options={[
							{ value: undefined, title: t`Nothing` },
							...pairableColumns.map(createOption),
						]}
						selectedValue={pairedColumn?.id}
						onSelect={(fieldId) =>
							onChange(fieldId ? [mainColumn.id, fieldId] : [mainColumn.id])
						}
					/>
				)}
			</ListGroup>
		</Section>
	);
}
