import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { navigateBack } from '@/components/layout/navigate-back';
import { ScrollBody } from '@/components/layout/scroll-body';
import { UnitField } from '@/components/topic-editor/unit-field';
import { describeUnit } from '@/components/topic-editor/unit-labels';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { SwitchRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Pill, PillRow } from '@/components/ui/pill';
import { listConvertibleUnits } from '@/domain/repair/list-convertible-units';
import {
	listSameUnitFields,
	planUnitChange,
	type UnitChangeError,
} from '@/domain/repair/plan-unit-change';
import { toggleItem } from '@/domain/toggle-item';
import { useRepairFeedback } from '@/hooks/repair/use-repair-feedback';
import { useUnitForm } from '@/hooks/repair/use-unit-form';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useFormatter } from '@/hooks/use-formatter';
import { changeUnit } from '@/services/repair/unit-service';
import { MAX_NAME_LENGTH } from '@tare/protocol/limits';

import type { FieldRepairProps } from './field-repair-screen';
import { UnitMethodSection } from './unit-method-section';
import { UnitPreview } from './unit-preview';

/** Returns undefined for a form that is only incomplete. */
function describeError(error: UnitChangeError): MessageDescriptor | undefined {
	switch (error.code) {
		case 'field-mismatch':
		case 'unit-unchanged':
		case 'invalid-factor':
			return undefined;
		case 'unit-too-long':
			return msg`Use ${MAX_NAME_LENGTH} characters or fewer for the unit.`;
		case 'number-too-large':
			return msg`The numbers would be too large in this unit.`;
		case 'formula-broken': {
			const { formulaName } = error;
			return msg`The formula ${formulaName} would mix units. Change its other fields too, or edit it first.`;
		}
	}
}

export function UnitEditor({ topic, field, entryList, header }: FieldRepairProps): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const formatter = useFormatter();
	const reportSuccess = useRepairFeedback();
	const form = useUnitForm(topic, field);
	const { draft, change, updateDraft } = form;
	const { fromUnit, toUnit } = change;
	const plan = planUnitChange(topic, change);
	const errorMessage = plan.error && describeError(plan.error);
	const sameUnitFields = listSameUnitFields(topic, field);
	const suggestedUnits = listConvertibleUnits(fromUnit);

	const saveAction = useAsyncAction(
		async () => {
			await changeUnit(services, topic.id, change);
			reportSuccess(t`Unit changed`);
			navigateBack();
		},
		t`Couldn’t change the unit`,
	);

	const footer = (
		<>
			{errorMessage !== undefined && (
				<Notice isError icon={CircleAlert}>
					{t(errorMessage)}
				</Notice>
			)}
			<Button
				label={t`Change unit`}
				isDisabled={plan.error !== undefined}
				isPending={saveAction.isPending}
				onPress={saveAction.run}
			/>
		</>
	);
	return (
		<ScrollBody footer={footer}>
			{header}
			<View className="gap-1">
				<UnitField
					label={t`New unit`}
					text={draft.unitText}
					unit={toUnit}
					onChangeText={(unitText) => updateDraft({ unitText })}
				/>
				<PillRow>
					{suggestedUnits.map((choice) => (
						<Pill
							key={choice.symbol}
							role="button"
							label={choice.symbol}
							accessibilityLabel={describeUnit(formatter, choice)}
							isSelected={choice.symbol === toUnit}
							onPress={() => updateDraft({ unitText: choice.symbol })}
						/>
					))}
				</PillRow>
			</View>
			{toUnit !== fromUnit && <UnitMethodSection form={form} />}
			{toUnit !== fromUnit && sameUnitFields.length > 0 && (
				<ListGroup>
					{sameUnitFields.map(({ id, name: fieldName }) => (
						<SwitchRow
							key={id}
							title={t`Change ${fieldName} too`}
							isOn={draft.otherFieldIds.includes(id)}
							onChange={() =>
								updateDraft({ otherFieldIds: toggleItem(draft.otherFieldIds, id) })
							}
						/>
					))}
				</ListGroup>
			)}
			{!plan.error && <UnitPreview topic={topic} entryList={entryList} plan={plan} />}
		</ScrollBody>
	);
}
