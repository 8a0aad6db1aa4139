import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { SwitchRow } from '@/components/ui/list-row';
import type { StatKind } from '@/domain/helper';
import { listHelperColumns } from '@/domain/helpers/helper-columns';
import type { Topic } from '@/domain/topic';
import type { HelperForm } from '@/hooks/helpers/use-helper-form';

import { ChoicePills } from './choice-pills';
import { describeColumn, STAT_LABELS } from './helper-text';
import { ThresholdFields } from './threshold-fields';
import { WindowFields } from './window-fields';

const STAT_KINDS: readonly StatKind[] = ['mean', 'min', 'max', 'sum', 'last'];
const STAT_CHOICES = STAT_KINDS.map((value) => ({ value, label: STAT_LABELS[value] }));

interface HelperFieldsProps {
	readonly topic: Topic;
	readonly form: HelperForm;
}

/** The settings that apply to the draft's kind. */
export function HelperFields({ topic, form }: HelperFieldsProps): ReactNode {
	const { draft, updateDraft } = form;
	return (
		<>
			<ChoicePills
				title="Field"
				choices={listHelperColumns(topic).map((value) => ({
					value,
					label: describeColumn(value),
				}))}
				isSelected={({ id }) => id === draft.column.id}
				onSelect={(column) => updateDraft({ column })}
			/>
			{draft.kind === 'stat' && (
				<ChoicePills
					title="Number to show"
					choices={STAT_CHOICES}
					isSelected={(stat) => stat === draft.stat}
					onSelect={(stat) => updateDraft({ stat })}
				/>
			)}
			{draft.kind === 'alert' && <ThresholdFields form={form} />}
			<WindowFields form={form} />
			<ListGroup>
				<SwitchRow
					title="Enabled"
					isOn={draft.enabled}
					onChange={(enabled) => updateDraft({ enabled })}
				/>
			</ListGroup>
		</>
	);
}
