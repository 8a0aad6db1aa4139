import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Avatar } from '@/components/messages/avatar';
import { openConversation } from '@/components/messages/open-conversation';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { LoadingMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import type { Peer } from '@/domain/peer';
import { useNearby } from '@/hooks/nearby/use-nearby';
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
}

export function SuccessStep({ peer: { id, displayName } }: SuccessStepProps): ReactNode {
	const { t } = useLingui();
	const { nearby } = useServices();

	function startConversation(): void {
		nearby.dismissPairing();
		openConversation({ kind: 'peer', publicKey: id });
	}

	return (
		<>
			<View className="rounded-3xl bg-default px-4 py-1">
				<ListRow
					title={displayName}
					description={t`Nearby · encrypted`}
					leading={<Avatar name={displayName} colorKey={id} />}
				/>
			</View>
			<DoubleTapGuard>
				<Button label={t`Send a message`} onPress={startConversation} />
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
