import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import type { Option } from '@/components/ui/option-sheet';
import { SelectRow } from '@/components/ui/select-row';
import { type Column, getColumns, getHeadlineColumns, isNumericField } from '@/domain/columns';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { getFieldTitle } from './field-types';

interface HeadlineSectionProps {
	readonly topic: TopicSnapshot;
	readonly onChange: (headlineFieldIds: readonly string[]) => void;
}

function createOption(column: Column): Option<string> {
	return { value: column.id, title: getFieldTitle(column) };
}

export function HeadlineSection({ topic, onChange }: HeadlineSectionProps): ReactNode {
	const columns = getColumns(topic);
	const [mainColumn, pairedColumn] = getHeadlineColumns(topic);
	if (!mainColumn) return null;

	const pairableColumns = columns.filter(
		(column) => column.id !== mainColumn.id && isNumericField(column),
	);
	const canPair = isNumericField(mainColumn) && pairableColumns.length > 0;
	return (
		<Section
			title="Headline"
			footnote="Shown on the topic’s card and first on its chart. A pair reads like 121/78."
		>
			<ListGroup>
				<SelectRow
					title="Main value"
					options={columns.map(createOption)}
					selectedValue={mainColumn.id}
					onSelect={(fieldId) => {
						if (fieldId !== topic.headlineFieldIds[0]) onChange([fieldId]);
					}}
				/>
				{(canPair || pairedColumn) && (
					<SelectRow<string | undefined>
						title="Paired with"
						options={[
							{ value: undefined, title: 'Nothing' },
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
