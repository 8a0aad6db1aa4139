import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { describeColumns } from '@/components/topic-detail/overview/overview-text';
import { Button } from '@/components/ui/button';
import { SeparatedList } from '@/components/ui/list-group';
import { ChoiceRow } from '@/components/ui/list-row';
import { PillPicker } from '@/components/ui/pill-picker';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { getColumns } from '@/domain/columns';
import { toggleItem } from '@/domain/toggle-item';
import type { ReportControls } from '@/hooks/report/use-report-settings';
import { useFormatter } from '@/hooks/use-formatter';

export function FieldsSheet({
	settings,
	updateChoices,
	...sheetProps
}: ReportControls & SheetControlProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { source, chartFields, chartField } = settings;
	const { excludedColumnIds } = settings.choices;
	return (
		<Sheet
			title={t`Fields`}
			description={t`A field without values in the period is left out.`}
			{...sheetProps}
		>
			<SeparatedList>
				{getColumns(source.topic).map(({ id, name }) => (
					<ChoiceRow
						key={id}
						role="checkbox"
						title={name}
						isSelected={!excludedColumnIds.includes(id)}
						onPress={() =>
							updateChoices({ excludedColumnIds: toggleItem(excludedColumnIds, id) })
						}
					/>
				))}
			</SeparatedList>
			<PillPicker
				title={t`Chart`}
				options={chartFields.map(({ id, columns }) => ({
					value: id,
					label: describeColumns(formatter, columns),
				}))}
				selectedValue={chartField.id}
				onSelect={(fieldId) => updateChoices({ fieldId, mode: undefined })}
			/>
			<SheetFooter>
				<Button label={t`Done`} onPress={sheetProps.onClose} />
			</SheetFooter>
		</Sheet>
	);
}
