import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Avatar } from '@/components/messages/avatar';
import { openConversation } from '@/components/messages/open-conversation';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { LoadingMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import type { Peer } from '@/domain/peer';
import type { Topic } from '@/domain/topic';
import { useNearby } from '@/hooks/nearby/use-nearby';
import { getInviteHref, getPartnersHref } from '@/hooks/shared-topic/link-hrefs';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useServices } from '@/hooks/use-app';
import type { PairingTarget } from '@/services/nearby/nearby-state';

import { DoubleTapGuard } from './double-tap-guard';

const DIGIT_GROUP_LENGTH = 3;

export function ConnectingStep(): ReactNode {
	const { t } = useLingui();
	const { nearby } = useServices();
	return (
		<>
			<LoadingMessage label={t`Waiting for an answer`} />
			<Button variant="ghost" label={t`Cancel`} onPress={nearby.dismissPairing} />
		</>
	);
}

interface CodeStepProps {
	readonly code: string;
	readonly isConfirmed: boolean;
}

export function CodeStep({ code, isConfirmed }: CodeStepProps): ReactNode {
	const { t } = useLingui();
	const { nearby } = useServices();
	const waitingText = t`Waiting for them to confirm…`;
	useAnnouncement(isConfirmed ? waitingText : undefined);
	const spelledCode = code.split('').join(' ');
	return (
		<>
			<Text
				role="heading"
				aria-label={t`Code ${spelledCode}`}
				variant="pageTitle"
				numberOfLines={1}
				adjustsFontSizeToFit
				className="my-2 text-center text-6xl leading-21 tracking-[4px]"
			>
				{`${code.slice(0, DIGIT_GROUP_LENGTH)} ${code.slice(DIGIT_GROUP_LENGTH)}`}
			</Text>
			{isConfirmed ? (
				<View className="gap-2">
					<View className="min-h-13 flex-row items-center justify-center gap-2">
						<ActivityIndicator aria-hidden colorClassName="accent-muted" />
						<Text tone="muted" className="shrink">
							{waitingText}
						</Text>
					</View>
					<Button variant="ghost" label={t`Cancel`} onPress={nearby.dismissPairing} />
				</View>
			) : (
				<View className="gap-2">
					<Button label={t`They match`} onPress={nearby.confirmCode} />
					<Button
						variant="ghost"
						label={t`They’re different`}
						onPress={nearby.reportMismatch}
					/>
				</View>
			)}
		</>
	);
}

interface SuccessStepProps {
	readonly peer: Peer;
	/** Present if the user started pairing in order to keep this topic together. */
	readonly invitationTopic?: Topic;
}

export function SuccessStep({
	peer: { id, displayName: name },
	invitationTopic,
}: SuccessStepProps): ReactNode {
	const { t } = useLingui();
	const { nearby } = useServices();

	function startConversation(): void {
		nearby.dismissPairing();
		openConversation({ kind: 'peer', publicKey: id });
	}

	function startInvitation(topic: Topic): void {
		nearby.dismissPairing();
		router.setParams({ invitationTopicId: undefined });
		// Sending navigates back, to the screen that shows the invitation's status.
		router.push(getPartnersHref(topic.id));
		router.push(getInviteHref(topic.id, { kind: 'peer', publicKey: id }));
	}

	return (
		<>
			<View className="rounded-3xl bg-default px-4 py-1">
				<ListRow
					title={name}
					description={t`Nearby · encrypted`}
					leading={<Avatar name={name} colorKey={id} />}
				/>
			</View>
			<DoubleTapGuard>
				{invitationTopic ? (
					<Button
						label={t`Invite ${name}`}
						onPress={() => startInvitation(invitationTopic)}
					/>
				) : (
					<Button label={t`Send a message`} onPress={startConversation} />
				)}
				<Button variant="ghost" label={t`Done`} onPress={nearby.dismissPairing} />
			</DoubleTapGuard>
		</>
	);
}

interface FailureStepProps {
	/** Absent if the other phone started the pairing, in which case only it can try again. */
	readonly target: PairingTarget | undefined;
}

export function FailureStep({ target }: FailureStepProps): ReactNode {
	const { t } = useLingui();
	const { nearby } = useServices();
	const isSuspended = useNearby((state) => state.isPairingSuspended);
	const canRetry = target !== undefined && !isSuspended;
	return (
		<View className="pt-2">
			<DoubleTapGuard>
				{canRetry && (
					<Button label={t`Try again`} onPress={() => nearby.startPairing(target)} />
				)}
				<Button
					variant={canRetry ? 'ghost' : 'primary'}
					label={canRetry ? t`Not now` : t`OK`}
					onPress={nearby.dismissPairing}
				/>
			</DoubleTapGuard>
		</View>
	);
}
