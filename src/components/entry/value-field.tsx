import { useLingui } from '@lingui/react/macro';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import { parseFieldInput } from '@/domain/parser/field-input';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import type { FieldDef } from '@tare/protocol/field';

import { getKeyboardType } from './keyboard-type';
import { describeParsedValue, hasTypedUnit } from './parsed-value-text';

interface ValueFieldProps extends ComponentProps<typeof TextField> {
	readonly field: FieldDef;
	readonly value: string;
}

/** A `TextField` for a limit or a threshold of `field`. It shows the unit, and how it was read. */
export function ValueField({
	field,
	value: inputText,
	...textFieldProps
}: ValueFieldProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const referenceTime = new Date(useCurrentTime());
	const value = parseFieldInput(field, inputText, {
		locale: formatter.locale,
		language: formatter.language,
		referenceTime,
	});
	const unitLabel = field.unit !== undefined && !hasTypedUnit(inputText) && (
		<View className="max-w-[60%] pr-4">
			<Text tone="muted" numberOfLines={1}>
				{field.unit}
			</Text>
		</View>
	);
	return (
		<TextField
			value={inputText}
			placeholder={
				getTypeTraits(field.type).isInSeconds ? t`Such as 30 s or 45 min` : t`Value`
			}
			// A limit or a threshold can lie below the field's minimum, so it may need a minus sign.
			keyboardType={getKeyboardType({ ...field, min: undefined })}
			autoCapitalize="none"
			autoCorrect={false}
			returnKeyType="done"
			hint={describeParsedValue(formatter, field, inputText, value)}
			trailing={unitLabel}
			{...textFieldProps}
		/>
	);
}
