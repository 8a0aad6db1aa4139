import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import type { AddressErrorCode } from '@/domain/nearby-address';
import { useAddressEntry } from '@/hooks/nearby/use-address-entry';

export const TYPED_ERROR_MESSAGES: Record<AddressErrorCode, string> = {
	malformed: 'Enter the address as the other phone shows it, such as 192.168.1.20.',
	'not-local': 'That address isn’t on a local network, so Tare won’t connect to it.',
	'own-address': 'That’s this phone’s address. Use the other phone’s.',
};

export interface AddressFormProps {
	readonly initialText: string;
	readonly onChangeText: (text: string) => void;
}

export function AddressForm({ initialText, onChangeText }: AddressFormProps): ReactNode {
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
				label="Their address"
				placeholder="192.168.1.20"
				hint="It’s under the QR code on the other phone."
				errorMessage={errorCode && TYPED_ERROR_MESSAGES[errorCode]}
				// A decimal pad has no colon, and no full stop in many locales.
				keyboardType="numbers-and-punctuation"
				autoCapitalize="none"
				autoCorrect={false}
				returnKeyType="go"
				value={text}
				onChangeText={handleChangeText}
				onSubmitEditing={() => submitAddress(text)}
			/>
			<Button label="Connect" onPress={() => submitAddress(text)} />
		</>
	);
}
