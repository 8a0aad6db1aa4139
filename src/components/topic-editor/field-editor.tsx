import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { FieldRepairButton } from '@/components/repair/field-repair-button';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { PillPicker } from '@/components/ui/pill-picker';
import { TextField } from '@/components/ui/text-field';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import { useFormatter } from '@/hooks/use-formatter';
import type { FieldType } from '@tare/protocol/field';

import type { FieldInputProps } from './field-input-props';
import { FieldOptions } from './field-options';
import { listFieldTypeOptions } from './field-types';
import { RemoveFieldButton } from './remove-field-button';
import { findErrorMessage, hasInputError } from './topic-error-messages';
import { UnitField } from './unit-field';

const OPTION_INPUT_NAMES = ['min', 'max', 'scale', 'choices', 'aliases'] as const;

interface FieldEditorProps extends FieldInputProps {
	/** The field was saved before, in a topic that has entries. */
	readonly isLocked: boolean;
	readonly canBeRequired: boolean;
	readonly shouldFocusName: boolean;
	readonly onRemove: () => void;
}

export function FieldEditor({
	isLocked,
	canBeRequired,
	shouldFocusName,
	onRemove,
	...inputProps
}: FieldEditorProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { draft, field, errors, onChange } = inputProps;
	const [areOptionsShown, setAreOptionsShown] = useState(isLocked);
	const hasOptionError = OPTION_INPUT_NAMES.some((inputName) =>
		hasInputError(errors, inputName, draft.id),
	);
	if (hasOptionError && !areOptionsShown) setAreOptionsShown(true);

	function selectType(type: FieldType): void {
		if (type !== draft.type) onChange({ type, minText: '', maxText: '', oneTapInput: '' });
	}

	return (
		<>
			<TextField
				isOnCard
				label={t`Field name`}
				placeholder={t`Such as Weight`}
				value={draft.name}
				autoFocus={shouldFocusName}
				errorMessage={findErrorMessage(formatter, errors, 'name', draft.id)}
				onChangeText={(name) => onChange({ name })}
			/>
			{isLocked ? (
				<>
					<Notice
						icon={Lock}
					>{t`This topic has entries, so the type is fixed. To use another, hide this field and add a new one.`}</Notice>
					<FieldRepairButton field={field} />
				</>
			) : (
				<>
					<PillPicker
						title={t`Type`}
						options={listFieldTypeOptions(formatter)}
						selectedValue={draft.type}
						onSelect={selectType}
					/>
					{getTypeTraits(draft.type).canHaveUnit && (
						<UnitField
							isOnCard
							text={draft.unitText}
							unit={field.unit}
							errorMessage={findErrorMessage(formatter, errors, 'unit', field.id)}
							onChangeText={(unitText) => onChange({ unitText })}
						/>
					)}
				</>
			)}
			{areOptionsShown && <FieldOptions {...inputProps} canBeRequired={canBeRequired} />}
			{!isLocked && (
				<View className="-ml-3 flex-row flex-wrap">
					{!areOptionsShown && (
						<Button
							isCompact
							variant="ghost"
							label={t`More`}
							accessibilityLabel={t`More options`}
							onPress={() => setAreOptionsShown(true)}
						/>
					)}
					<RemoveFieldButton field={draft} onPress={onRemove} />
				</View>
			)}
		</>
	);
}
