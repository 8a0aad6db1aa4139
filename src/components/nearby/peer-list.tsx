import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import { usePeers } from '@/hooks/nearby/use-nearby';
import { useCurrentTime } from '@/hooks/use-current-time';

import { PeerRow } from './peer-row';

export function PeerList(): ReactNode {
	const { t } = useLingui();
	const peers = usePeers();
	const currentTime = useCurrentTime();
	if (peers.length === 0) return null;
	return (
		<Section title={t({ message: 'Paired', context: 'Heading of the list of paired phones' })}>
			<ListGroup>
				{peers.map((peer) => (
					<PeerRow key={peer.id} peer={peer} currentTime={currentTime} />
				))}
			</ListGroup>
		</Section>
	);
}
