import type { ReactNode } from 'react';

import { ValueRow } from '@/components/entry/value-row';
import { ListGroup } from '@/components/ui/list-group';
import { getColumns, getColumnValues } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import { formatFigure } from '@/domain/format/figure-format';
import { useAverageComparisons } from '@/hooks/use-average-comparisons';
import { useEntryValues } from '@/hooks/use-entry-values';
import { useFormatter } from '@/hooks/use-formatter';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

interface EntryValuesProps {
	readonly entry: Entry;
	readonly topic: TopicSnapshot;
}

/** Every stored and calculated value of an entry, apart from its name. */
export function EntryValues({ entry, topic }: EntryValuesProps): ReactNode {
	const formatter = useFormatter();
	const comparisonByFieldId = useAverageComparisons(entry, topic);
	const columns = getColumns(topic).filter(({ isEntryName }) => !isEntryName);
	const columnValues = getColumnValues(columns, useEntryValues(entry));
	if (columnValues.length === 0) return null;

	return (
		<ListGroup>
			{columnValues.map(({ column, value }) => (
				<ValueRow
					key={column.id}
					label={column.name}
					caption={comparisonByFieldId.get(column.id)}
					value={formatFigure(formatter, column, value)}
				/>
			))}
		</ListGroup>
	);
}
