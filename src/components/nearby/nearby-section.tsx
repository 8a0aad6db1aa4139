import { useLingui } from '@lingui/react/macro';
import Wifi from 'lucide-react-native/icons/wifi';
import { type ReactNode, useState } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { SwitchRow } from '@/components/ui/list-row';
import { useAcceptPairing } from '@/hooks/nearby/use-accept-pairing';
import { useNearby } from '@/hooks/nearby/use-nearby';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useJournal } from '@/hooks/use-journal';
import { updateSettings } from '@/services/settings-service';
import { getSettings } from '@/stores/selectors';

import { AddressSheet } from './address-sheet';
import { NearbyOffMessage, NetworkStatus } from './network-status';
import { PairingSheet } from './pairing-sheet';
import { PeerList } from './peer-list';

/** Its parent is a padded scroll view. */
export function NearbySection(): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const isEnabled = useJournal((state) => getSettings(state).isNearbyEnabled);
	const isPairing = useNearby((state) => state.pairing !== undefined);
	const [isAddressSheetOpen, setIsAddressSheetOpen] = useState(false);
	if (isPairing && isAddressSheetOpen) setIsAddressSheetOpen(false);
	useAcceptPairing();

	const switchAction = useAsyncAction(
		(isNearbyEnabled: boolean) => updateSettings(services, { isNearbyEnabled }),
		isEnabled ? t`Couldn’t turn off Nearby` : t`Couldn’t turn on Nearby`,
	);

	return (
		<>
			<ListGroup>
				<SwitchRow
					icon={Wifi}
					title={t`Visible on this Wi-Fi`}
					description={t`Only while Tare is open`}
					isOn={isEnabled}
					onChange={switchAction.run}
				/>
			</ListGroup>
			<PeerList />
			{isEnabled ? (
				<NetworkStatus onConnectByAddress={() => setIsAddressSheetOpen(true)} />
			) : (
				<NearbyOffMessage onTurnOn={() => switchAction.run(true)} />
			)}
			<AddressSheet
				isOpen={isAddressSheetOpen}
				onClose={() => setIsAddressSheetOpen(false)}
			/>
			<PairingSheet />
		</>
	);
}
