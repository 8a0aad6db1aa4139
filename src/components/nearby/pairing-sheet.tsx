import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { Sheet } from '@/components/ui/sheet';
import { translateTitledMessage } from '@/components/ui/titled-message';
import { useNearby } from '@/hooks/nearby/use-nearby';
import { useServices } from '@/hooks/use-app';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import type { PairingState } from '@/services/nearby/nearby-state';

import { CodeStep, ConnectingStep, FailureStep, SuccessStep } from './pairing-steps';
import { describePairing } from './pairing-text';

interface PairingStepSheetProps {
	readonly pairing: PairingState;
	readonly isOpen: boolean;
}

function PairingStepSheet({ pairing, isOpen }: PairingStepSheetProps): ReactNode {
	const formatter = useFormatter();
	const { nearby, adapters } = useServices();
	const { phase, target } = pairing;
	const peer = useJournal((state) =>
		'peerKey' in pairing ? state.peers.get(pairing.peerKey) : undefined,
	);
	const { invitationTopicId = '' } = useLocalSearchParams<{ invitationTopicId?: string }>();
	const invitationTopic = useJournal(({ topics }) => topics.get(invitationTopicId));

	useEffect(() => {
		if (phase === 'failed') adapters.haptics.playEffect('error');
		if (phase === 'paired' || phase === 'reconnected') adapters.haptics.playEffect('success');
	}, [adapters, phase]);

	return (
		<Sheet
			{...translateTitledMessage(formatter, describePairing(pairing))}
			isOpen={isOpen}
			onClose={nearby.dismissPairing}
		>
			{phase === 'connecting' && <ConnectingStep />}
			{'code' in pairing && (
				<CodeStep code={pairing.code} isConfirmed={phase === 'confirmed'} />
			)}
			{peer && <SuccessStep peer={peer} invitationTopic={invitationTopic} />}
			{phase === 'failed' && <FailureStep target={target} />}
		</Sheet>
	);
}

/** Opens when either phone starts a pairing, and follows it to its outcome. */
export function PairingSheet(): ReactNode {
	const pairing = useNearby((state) => state.pairing);
	// The last step stays visible while the sheet closes.
	const [shownPairing, setShownPairing] = useState(pairing);
	if (pairing && pairing !== shownPairing) setShownPairing(pairing);

	if (!shownPairing) return null;
	return <PairingStepSheet pairing={shownPairing} isOpen={pairing !== undefined} />;
}
