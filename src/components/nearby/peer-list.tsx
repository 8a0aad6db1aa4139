import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import { usePeers } from '@/hooks/nearby/use-nearby';
import { useCurrentTime } from '@/hooks/use-current-time';

import { PeerRow } from './peer-row';

export function PeerList(): ReactNode {
	const peers = usePeers();
	const currentTime = useCurrentTime();
	if (peers.length === 0) return null;
	return (
		<Section title="Paired">
			<ListGroup>
				{peers.map((peer) => (
					<PeerRow key={peer.id} peer={peer} currentTime={currentTime} />
				))}
			</ListGroup>
		</Section>
	);
}
