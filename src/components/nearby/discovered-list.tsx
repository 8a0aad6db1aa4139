import { useLingui } from '@lingui/react/macro';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { Avatar } from '@/components/messages/avatar';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { formatAddress } from '@/domain/nearby-address';
import { useUnpairedPhones } from '@/hooks/nearby/use-nearby';
import { useServices } from '@/hooks/use-app';
import { useJournal } from '@/hooks/use-journal';
import { getIdentity } from '@/stores/selectors';

import { SearchStatus } from './search-status';

export interface DiscoveredListProps {
	readonly onConnectByAddress: () => void;
}

export function DiscoveredList({ onConnectByAddress }: DiscoveredListProps): ReactNode {
	const { t } = useLingui();
	const { nearby } = useServices();
	const phones = useUnpairedPhones();
	const ownName = useJournal((state) => getIdentity(state).displayName);

	return (
		<Section
			title={t`On this Wi-Fi`}
			footnote={t`You appear as “${ownName}” while this screen is open.`}
		>
			<ListGroup>
				{phones.length === 0 && <SearchStatus />}
				{phones.map((phone) => {
					const { displayName } = phone;
					return (
						<ListRow
							key={formatAddress(phone.address)}
							title={displayName}
							description={t`Not paired`}
							leading={<Avatar name={displayName} colorKey={displayName} />}
							trailing={
								<Button
									isCompact
									label={t({
										message: 'Pair',
										comment: 'Verb: pair with another phone',
									})}
									accessibilityLabel={t`Pair with ${displayName}`}
									onPress={() => nearby.startPairing(phone)}
								/>
							}
						/>
					);
				})}
				<ListRow
					icon={QrCode}
					title={t`Can’t see the other phone?`}
					onPress={onConnectByAddress}
				/>
			</ListGroup>
		</Section>
	);
}
