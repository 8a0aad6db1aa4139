import type { ReactNode } from 'react';

import { ValueRow } from '@/components/entry/value-row';
import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import { getColumns, getColumnValue } from '@/domain/columns';
import { HISTORY_ENTRY_COUNT } from '@/domain/entry-editor/field-history';
import { formatValue } from '@/domain/format/value-format';
import type { EntryForm } from '@/hooks/entry-editor/use-entry-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useNewestEntries } from '@/hooks/use-newest-entries';

import { FieldRow } from './field-row';

interface ValueFormProps {
	readonly form: EntryForm;
}

/** An input per visible field, followed by the calculated values. */
export function ValueForm({ form }: ValueFormProps): ReactNode {
	const { fieldStates, values } = form.resolvedDraft;
	const formatter = useFormatter();
	const history = useNewestEntries(HISTORY_ENTRY_COUNT, form.draft.topicId);
	const calculatedColumns = getColumns(form.topic).filter(({ calculation }) => calculation);
	if (fieldStates.length === 0) return null;

	return (
		<Section title="Values">
			<ListGroup>
				{fieldStates.map((state) => (
					<FieldRow key={state.field.id} form={form} state={state} history={history} />
				))}
				{calculatedColumns.map((column) => {
					const value = getColumnValue(column, values);
					return (
						<ValueRow
							key={column.id}
							isMuted
							label={`${column.name} · calculated`}
							value={
								value === undefined
									? undefined
									: formatValue(formatter, column, value)
							}
						/>
					);
				})}
			</ListGroup>
		</Section>
	);
}
