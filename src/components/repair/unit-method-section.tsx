import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import { ChoiceRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import type { UnitForm } from '@/hooks/repair/use-unit-form';

interface UnitMethodSectionProps {
	readonly form: UnitForm;
}

function FactorInputs({ form: { draft, change, updateDraft } }: UnitMethodSectionProps): ReactNode {
	const { t } = useLingui();
	function renderInput(name: 'fromAmountText' | 'toAmountText', unit: string): ReactNode {
		return (
			<TextField
				isOnCard
				isLabelHidden
				label={t`Amount in ${unit}`}
				placeholder={t`Amount`}
				keyboardType="decimal-pad"
				value={draft[name]}
				onChangeText={(text) => updateDraft({ [name]: text })}
				trailing={
					<Text tone="muted" numberOfLines={1} className="max-w-[50%] pr-4">
						{unit}
					</Text>
				}
			/>
		);
	}

	return (
		<View className="gap-2 py-4">
			<Text variant="small" tone="muted">
				{t`Tare doesn’t know how these units relate. Enter two equal amounts above zero.`}
			</Text>
			{renderInput('fromAmountText', change.fromUnit)}
			<Text variant="smallLabel" className="px-1">
				{t({
					message: 'is the same as',
					comment: 'Between two inputs, as in “1 cup is the same as 240 ml”',
				})}
			</Text>
			{renderInput('toAmountText', change.toUnit)}
		</View>
	);
}

/** The choice between converting and relabelling. A missing unit can only be relabelled. */
export function UnitMethodSection({ form }: UnitMethodSectionProps): ReactNode {
	const { t } = useLingui();
	const { fromUnit, toUnit, method, factor } = form.change;
	if (fromUnit === '' || toUnit === '') return null;
	return (
		<Section title={t`Your values`}>
			<ListGroup>
				<ChoiceRow
					role="radio"
					title={t`Convert them`}
					description={t`They were measured in ${fromUnit}.`}
					isSelected={method === 'convert'}
					onPress={() => form.updateDraft({ method: 'convert' })}
				/>
				<ChoiceRow
					role="radio"
					title={t`Keep the numbers`}
					description={t`They were in ${toUnit} all along.`}
					isSelected={method === 'relabel'}
					onPress={() => form.updateDraft({ method: 'relabel' })}
				/>
				{factor !== undefined && <FactorInputs form={form} />}
			</ListGroup>
		</Section>
	);
}
