import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Radio from 'lucide-react-native/icons/radio';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { StateMessage } from '@/components/ui/state-message';
import { translateTitledMessage } from '@/components/ui/titled-message';
import { useNearby } from '@/hooks/nearby/use-nearby';
import { useServices } from '@/hooks/use-app';
import { useFormatter } from '@/hooks/use-formatter';

import { DiscoveredList, type DiscoveredListProps } from './discovered-list';
import { SUSPENSION_TEXT } from './pairing-text';

interface NearbyOffMessageProps {
	readonly onTurnOn: () => void;
}

export function NearbyOffMessage({ onTurnOn }: NearbyOffMessageProps): ReactNode {
	const { t } = useLingui();
	return (
		<StateMessage
			icon={Radio}
			title={t`Nearby is off`}
			description={t`Send entries and messages straight to a phone on the same Wi-Fi, encrypted and with no server.`}
		>
			<Button label={t`Turn on Nearby`} onPress={onTurnOn} />
		</StateMessage>
	);
}

/** Shows the phones on this Wi-Fi, or what prevents pairing with them. */
export function NetworkStatus(listProps: DiscoveredListProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { nearby, adapters } = useServices();
	const status = useNearby((state) => state.status);
	const isDenied = useNearby((state) => state.discoveryErrorCode === 'permission-denied');
	const isPairingSuspended = useNearby((state) => state.isPairingSuspended);

	if (status === 'no-wifi') {
		return (
			<StateMessage
				icon={WifiOff}
				title={t`No Wi-Fi`}
				description={t`Join the same Wi-Fi as the other phone, or let it join your hotspot. You don’t need internet.`}
			>
				{/* Neither system reports a new hotspot, nor Android a Wi-Fi without internet. */}
				<Button variant="secondary" label={t`Check again`} onPress={nearby.restartSearch} />
			</StateMessage>
		);
	}
	if (status === 'failed') {
		return (
			<StateMessage
				icon={CircleAlert}
				title={t`Nearby couldn’t start`}
				description={t`Turn Wi-Fi off and on, then try again. Anything waiting to send is kept.`}
			>
				<Button label={t`Try again`} onPress={nearby.restartSearch} />
			</StateMessage>
		);
	}
	if (isDenied) {
		return (
			<StateMessage
				icon={ShieldOff}
				title={t`Local network access is off`}
				description={t`Turn on Local Network for Tare in Settings to reach phones on this Wi-Fi.`}
			>
				<Button
					label={t`Open Settings`}
					onPress={() => void adapters.system.openSettings()}
				/>
				<Button variant="secondary" label={t`Try again`} onPress={nearby.restartSearch} />
			</StateMessage>
		);
	}
	if (isPairingSuspended) {
		return (
			<StateMessage
				icon={ShieldAlert}
				{...translateTitledMessage(formatter, SUSPENSION_TEXT)}
			>
				<Button label={t`Allow pairing again`} onPress={nearby.resumePairing} />
			</StateMessage>
		);
	}
	return <DiscoveredList {...listProps} />;
}
