import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/use-app';
import { joinCommunity } from '@/services/community/membership-service';
import { type InvitationReading, readInvitation } from '@/services/community/read-invitation';
import type { Invitation } from '@tare/protocol/community/invitation';

import { useConnectionStatus } from './use-community';

export interface JoinFlow {
	/** The most recent text's result. */
	readonly reading?: InvitationReading;
	readonly isPreviewOpen: boolean;
	/** The service described itself differently from the invitation, so the user confirms again. */
	readonly hasChangedDetails: boolean;
	readonly isJoining: boolean;
	readonly joinError: Error | null;
	readonly previewInvitation: (text: string) => void;
	readonly confirmInvitation: (invitation: Invitation) => void;
	readonly cancelPreview: () => void;
}

/** Nothing is sent or saved before `confirmInvitation`. */
export function useJoinFlow(
	initialText: string | undefined,
	onJoined: (communityId: string) => void,
): JoinFlow {
	const services = useServices();
	const { haptics } = services.adapters;
	const [reading, setReading] = useState(() =>
		initialText === undefined ? undefined : readInvitation(services, initialText),
	);
	const [isDismissed, setIsDismissed] = useState(false);
	const abortControllerRef = useRef<AbortController>(undefined);
	useEffect(() => () => abortControllerRef.current?.abort(), []);

	// A link can open the app before the service has said that the user is no longer a member.
	const isAlreadyJoined = reading?.status === 'already-joined';
	const connection = useConnectionStatus(isAlreadyJoined ? reading.community.id : '');
	if (isAlreadyJoined && connection.state === 'refused') {
		setReading({ status: 'valid', invitation: reading.invitation });
	}

	const mutation = useMutation({
		mutationFn: (invitation: Invitation) =>
			joinCommunity(services, invitation, abortControllerRef.current?.signal),
		onSuccess: (result, { origin }) => {
			if (result.status === 'details-changed') {
				setReading({ status: 'valid', invitation: result.invitation });
				return;
			}
			haptics.playEffect('success');
			setIsDismissed(true);
			onJoined(origin);
		},
	});

	function previewInvitation(text: string): void {
		const nextReading = readInvitation(services, text);
		if (nextReading.status !== 'valid') haptics.playEffect('error');
		mutation.reset();
		setReading(nextReading);
		setIsDismissed(false);
	}

	function confirmInvitation(invitation: Invitation): void {
		abortControllerRef.current ??= new AbortController();
		mutation.mutate(invitation);
	}

	function cancelPreview(): void {
		abortControllerRef.current?.abort();
		abortControllerRef.current = undefined;
		setIsDismissed(true);
	}

	return {
		reading,
		isPreviewOpen: reading?.status === 'valid' && !isDismissed,
		hasChangedDetails: mutation.data?.status === 'details-changed',
		isJoining: mutation.isPending,
		joinError: isDismissed ? null : mutation.error,
		previewInvitation,
		confirmInvitation,
		cancelPreview,
	};
}
