import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import type { AddressErrorCode } from '@/domain/nearby-address';
import { useAddressEntry } from '@/hooks/nearby/use-address-entry';

export const TYPED_ERROR_MESSAGES: Record<AddressErrorCode, MessageDescriptor> = {
	malformed: msg`Enter the address as the other phone shows it, such as 192.168.1.20.`,
	'not-local': msg`That address isn’t on a local network, so Tare won’t connect to it.`,
	'own-address': msg`That’s this phone’s address. Use the other phone’s.`,
};

export interface AddressFormProps {
	readonly initialText: string;
	readonly onChangeText: (text: string) => void;
}

export function AddressForm({ initialText, onChangeText }: AddressFormProps): ReactNode {
	const { t } = useLingui();
	const { errorCode, submitAddress, clearError } = useAddressEntry();
	const [text, setText] = useState(initialText);

	function handleChangeText(changedText: string): void {
		setText(changedText);
		onChangeText(changedText);
		clearError();
	}

	return (
		<>
			<TextField
				label={t`Their address`}
				placeholder="192.168.1.20"
				hint={t`It’s under the QR code on the other phone.`}
				errorMessage={errorCode && t(TYPED_ERROR_MESSAGES[errorCode])}
				// A decimal pad has no colon, and no full stop in many locales.
				keyboardType="numbers-and-punctuation"
				autoCapitalize="none"
				autoCorrect={false}
				returnKeyType="go"
				value={text}
				onChangeText={handleChangeText}
				onSubmitEditing={() => submitAddress(text)}
			/>
			<Button label={t`Connect`} onPress={() => submitAddress(text)} />
		</>
	);
}
