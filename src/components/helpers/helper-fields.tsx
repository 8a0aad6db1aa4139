import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/list-group';
import { SwitchRow } from '@/components/ui/list-row';
import { PillPicker } from '@/components/ui/pill-picker';
import { SelectRow } from '@/components/ui/select-row';
import { findEntryNameField } from '@/domain/fields/entry-name';
import { listHelperColumns, listHelperStats } from '@/domain/helpers/helper-columns';
import { getSeriesKind } from '@/domain/series/series';
import type { Topic } from '@/domain/topic';
import { describeColumn } from '@/hooks/helpers/alert-text';
import type { HelperForm } from '@/hooks/helpers/use-helper-form';
import { useFormatter } from '@/hooks/use-formatter';

import { EntryNameRow } from './entry-name-row';
import { describeStat } from './helper-text';
import { ThresholdFields } from './threshold-fields';
import { WindowFields } from './window-fields';

interface HelperFieldsProps {
	readonly topic: Topic;
	readonly form: HelperForm;
}

/** The settings that apply to the draft's kind. */
export function HelperFields({ topic, form }: HelperFieldsProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { draft, updateDraft } = form;
	const columns = listHelperColumns(topic, draft.kind);
	const nameField = findEntryNameField(topic);

	function selectField(fieldId: string): void {
		const column = columns.find(({ id }) => id === fieldId) ?? draft.column;
		updateDraft({ column, stat: getSeriesKind(column) === 'count' ? 'sum' : draft.stat });
	}

	return (
		<ListGroup>
			<SelectRow
				title={t`Field`}
				options={columns.map((column) => ({
					value: column.id,
					title: describeColumn(formatter, column),
				}))}
				selectedValue={draft.column.id}
				onSelect={selectField}
			/>
			{nameField && <EntryNameRow topic={topic} nameField={nameField} form={form} />}
			{draft.kind === 'stat' && (
				<View className="pt-4 pb-3">
					<PillPicker
						title={t({
							message: 'Show',
							context: 'Heading: what a chart or a helper shows',
						})}
						options={listHelperStats(draft.column).map((value) => ({
							value,
							label: describeStat(formatter, draft.column, value),
						}))}
						selectedValue={draft.stat}
						onSelect={(stat) => updateDraft({ stat })}
					/>
				</View>
			)}
			{draft.kind === 'alert' && <ThresholdFields form={form} />}
			<WindowFields form={form} />
			<SwitchRow
				title={t`Enabled`}
				isOn={draft.enabled}
				onChange={(enabled) => updateDraft({ enabled })}
			/>
		</ListGroup>
	);
}
