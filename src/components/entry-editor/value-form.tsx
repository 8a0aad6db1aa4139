import type { ReactNode } from 'react';

import { ValueRow } from '@/components/entry/value-row';
import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import { getColumnValue, getFormulaColumns } from '@/domain/columns';
import { formatValue } from '@/domain/format/value-format';
import { resolveEntryValues } from '@/domain/value-reader';
import type { EntryForm } from '@/hooks/entry-editor/use-entry-form';
import { useFormatter } from '@/hooks/use-formatter';

import { FieldRow } from './field-row';

interface ValueFormProps {
	readonly form: EntryForm;
}

/** An input per visible field, followed by the calculated values. */
export function ValueForm({ form }: ValueFormProps): ReactNode {
	const { fieldStates, values } = form.resolvedDraft;
	const formatter = useFormatter();
	const { measuredAt = form.draft.writtenAt, replacedMeterIds } = form.draft;
	const entryValues = resolveEntryValues(
		form.topic,
		{ values, measuredAt, replacedMeterIds },
		form.earlierEntries,
	);
	// The name comes first, since the other fields' hints and kept values follow it.
	const nameStates = fieldStates.filter(({ field }) => field.isEntryName);
	const otherStates = fieldStates.filter(({ field }) => !field.isEntryName);
	if (fieldStates.length === 0) return null;

	return (
		<Section title="Values">
			<ListGroup>
				{[...nameStates, ...otherStates].map((state) => (
					<FieldRow key={state.field.id} form={form} state={state} />
				))}
				{getFormulaColumns(form.topic).map((column) => {
					const value = getColumnValue(column, entryValues);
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
