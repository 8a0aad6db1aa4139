import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';

import { listFieldTypeOptions } from '@/components/topic-editor/field-types';
import { getErrorMessage } from '@/components/topic-editor/topic-error-messages';
import { Button } from '@/components/ui/button';
import { PillPicker } from '@/components/ui/pill-picker';
import { TextField } from '@/components/ui/text-field';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import { toStoredUnit } from '@/domain/units/find-unit';
import { validateFieldName } from '@/domain/validate-topic';
import { useFormatter } from '@/hooks/use-formatter';
import type { FieldDef } from '@tare/protocol/field';
import { MAX_NAME_LENGTH } from '@tare/protocol/limits';

interface NewFieldFormProps {
	readonly field: FieldDef;
	readonly fields: readonly FieldDef[];
	readonly onSave: (field: FieldDef) => void;
}

export function NewFieldForm({ field, fields, onSave }: NewFieldFormProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const [name, setName] = useState(field.name);
	const [type, setType] = useState(field.type);
	const [unitText, setUnitText] = useState(field.unit ?? '');
	const nameError = validateFieldName({ id: field.id, name }, fields);

	function saveField(): void {
		const hasUnit = getTypeTraits(type).canHaveUnit && unitText.trim() !== '';
		// What was inferred for one type, such as a scale's limits, does not hold for another.
		const { id, required, aliases } = field;
		onSave({
			...(type === field.type ? field : { id, required, aliases, type }),
			name: name.trim(),
			unit: hasUnit ? toStoredUnit(unitText, formatter.locale) : undefined,
		});
	}

	return (
		<>
			<TextField
				label={t`Field name`}
				value={name}
				errorMessage={nameError && t(getErrorMessage(nameError))}
				onChangeText={setName}
			/>
			<PillPicker
				title={t`Type`}
				options={listFieldTypeOptions(formatter)}
				selectedValue={type}
				onSelect={setType}
			/>
			{getTypeTraits(type).canHaveUnit && (
				<TextField
					label={t`Unit`}
					value={unitText}
					placeholder={t({ message: 'None', context: 'No unit' })}
					autoCapitalize="none"
					autoCorrect={false}
					maxLength={MAX_NAME_LENGTH}
					hint={t`If the file names another unit, its values are converted.`}
					onChangeText={setUnitText}
				/>
			)}
			<Button label={t`Done`} isDisabled={nameError !== undefined} onPress={saveField} />
		</>
	);
}
