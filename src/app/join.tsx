import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { JoinForm } from '@/components/community/join/join-form';
import { useOwnKey } from '@/hooks/community/use-member-details';
import { useHoldInvitation } from '@/hooks/community/use-pending-invitation';

export default function JoinScreen(): ReactNode {
	const params = useLocalSearchParams<{ invitation?: string | string[] }>();
	const invitation = params.invitation?.toString();
	const isOnboarded = useOwnKey() !== undefined;
	useHoldInvitation(isOnboarded ? undefined : invitation);

	if (!isOnboarded) return <Redirect href="/onboarding" />;
	return <JoinForm key={invitation} linkedInvitation={invitation} />;
}
