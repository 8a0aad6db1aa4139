import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { ValueRow } from '@/components/entry/value-row';
import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import { getColumnValue, getFormulaColumns } from '@/domain/columns';
import { sortNameFirst } from '@/domain/entry-editor/resolve-draft';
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
	const { t } = useLingui();
	const { fieldStates } = form.resolvedDraft;
	const formatter = useFormatter();
	const entryValues = resolveEntryValues(form.topic, form.measurement, form.earlierEntries);
	if (fieldStates.length === 0) return null;

	return (
		<Section title={t`Values`}>
			<ListGroup>
				{sortNameFirst(fieldStates).map((state) => (
					<FieldRow key={state.field.id} form={form} state={state} />
				))}
				{getFormulaColumns(form.topic).map((column) => {
					const value = getColumnValue(column, entryValues);
					const formulaName = column.name;
					return (
						<ValueRow
							key={column.id}
							isMuted
							label={t`${formulaName} · calculated`}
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
