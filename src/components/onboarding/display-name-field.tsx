import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode, Ref } from 'react';
import type { TextInput } from 'react-native';

import { TextField } from '@/components/ui/text-field';
import { type NameError, validateName } from '@/domain/validate-topic';
import { MAX_NAME_LENGTH } from '@tare/protocol/limits';

export const NAME_ERROR_MESSAGES: Readonly<Record<NameError, MessageDescriptor>> = {
	'name-missing': msg`Enter a name.`,
	'name-too-long': msg`Use ${MAX_NAME_LENGTH} characters or fewer.`,
};

interface DisplayNameFieldProps {
	readonly ref?: Ref<TextInput>;
	readonly value: string;
	/** An empty name is an error only after the user has tried to continue. */
	readonly isSubmitted: boolean;
	readonly onChangeText: (value: string) => void;
	readonly onSubmit: () => void;
}

export function DisplayNameField({
	ref,
	value,
	isSubmitted,
	onChangeText,
	onSubmit,
}: DisplayNameFieldProps): ReactNode {
	const { t } = useLingui();
	const error = isSubmitted || value.trim() !== '' ? validateName(value) : undefined;
	return (
		<TextField
			ref={ref}
			label={t`Display name`}
			placeholder={t`Name or nickname`}
			hint={t`Shown to nearby phones while you have Nearby open, and to communities you join.`}
			errorMessage={error && t(NAME_ERROR_MESSAGES[error])}
			value={value}
			onChangeText={onChangeText}
			onSubmitEditing={onSubmit}
			autoCapitalize="words"
			autoCorrect={false}
			returnKeyType="done"
		/>
	);
}
