import { type ReactNode, useState } from 'react';

import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { type Option, OptionSheet } from '@/components/ui/option-sheet';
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
	const [openSheet, setOpenSheet] = useState<'main' | 'paired'>();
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
				<ListRow
					title="Main value"
					valueText={getFieldTitle(mainColumn)}
					onPress={() => setOpenSheet('main')}
				/>
				{(canPair || pairedColumn) && (
					<ListRow
						title="Paired with"
						valueText={pairedColumn ? getFieldTitle(pairedColumn) : 'Nothing'}
						onPress={() => setOpenSheet('paired')}
					/>
				)}
			</ListGroup>
			<OptionSheet
				title="Main value"
				isOpen={openSheet === 'main'}
				onClose={() => setOpenSheet(undefined)}
				options={columns.map(createOption)}
				selectedValue={mainColumn.id}
				onSelect={(fieldId) => {
					if (fieldId !== topic.headlineFieldIds[0]) onChange([fieldId]);
				}}
			/>
			<OptionSheet<string | undefined>
				title="Paired with"
				isOpen={openSheet === 'paired'}
				onClose={() => setOpenSheet(undefined)}
				options={[
					{ value: undefined, title: 'Nothing' },
					...pairableColumns.map(createOption),
				]}
				selectedValue={pairedColumn?.id}
				onSelect={(fieldId) =>
					onChange(fieldId ? [mainColumn.id, fieldId] : [mainColumn.id])
				}
			/>
		</Section>
	);
}
