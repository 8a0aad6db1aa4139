import { useState } from 'react';

import { type AddressErrorCode, parseRemoteAddress } from '@/domain/nearby-address';
import { useServices } from '@/hooks/use-app';

interface AddressEntry {
	readonly errorCode?: AddressErrorCode;
	/** Starts pairing with the address in `text`, or sets `errorCode`. */
	readonly submitAddress: (text: string) => void;
	readonly clearError: () => void;
}

export function useAddressEntry(): AddressEntry {
	const { nearby, adapters } = useServices();
	const [errorCode, setErrorCode] = useState<AddressErrorCode>();

	function submitAddress(text: string): void {
		const result = parseRemoteAddress(text, nearby.store.getState().ownAddress);
		if (typeof result === 'string') {
			adapters.haptics.playEffect('error');
			setErrorCode(result);
		} else {
			nearby.startPairing({ address: result });
		}
	}

	return { errorCode, submitAddress, clearError: () => setErrorCode(undefined) };
}
