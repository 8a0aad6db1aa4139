import { useLingui } from '@lingui/react/macro';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { QrCodeImage } from '@/components/qr/qr-code-image';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { formatAddress } from '@/domain/nearby-address';
import { useNearby } from '@/hooks/nearby/use-nearby';

export function OwnAddress(): ReactNode {
	const { t } = useLingui();
	const ownAddress = useNearby((state) => state.ownAddress);
	if (!ownAddress) {
		return (
			<Notice
				icon={Info}
			>{t`This phone has no address on this Wi-Fi. Scan or type the other phone’s instead.`}</Notice>
		);
	}

	const addressText = formatAddress(ownAddress);
	return (
		<View className="items-center gap-3">
			<QrCodeImage
				text={addressText}
				accessibilityLabel={t`QR code of this phone’s address`}
			/>
			<View className="items-center gap-1">
				<Text variant="sectionTitle" tone="muted">{t`This phone’s address`}</Text>
				<Text selectable variant="heading" className="text-center text-2xl tracking-wider">
					{addressText}
				</Text>
			</View>
		</View>
	);
}
