import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode } from 'react';

import { QrScannerView } from '@/components/qr/qr-scanner-view';
import { Notice } from '@/components/ui/notice';
import type { AddressErrorCode } from '@/domain/nearby-address';
import { useAddressEntry } from '@/hooks/nearby/use-address-entry';

import { TYPED_ERROR_MESSAGES } from './address-form';

const SCANNED_ERROR_MESSAGES: Record<AddressErrorCode, MessageDescriptor> = {
	...TYPED_ERROR_MESSAGES,
	malformed: msg`That code isn’t a phone’s address. Scan the one under Show on the other phone.`,
};

export function AddressScanner(): ReactNode {
	const { t } = useLingui();
	const { errorCode, submitAddress } = useAddressEntry();
	return (
		<>
			{errorCode && (
				<Notice isError icon={CircleAlert}>
					{t(SCANNED_ERROR_MESSAGES[errorCode])}
				</Notice>
			)}
			<QrScannerView onScan={submitAddress} />
		</>
	);
}
