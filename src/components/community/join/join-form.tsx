import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import QrCode from 'lucide-react-native/icons/qr-code';
import Unplug from 'lucide-react-native/icons/unplug';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PageTitle } from '@/components/layout/page-title';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { TopBar } from '@/components/layout/top-bar';
import { QrScannerView } from '@/components/qr/qr-scanner-view';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { useJoinFlow } from '@/hooks/community/use-join-flow';
import { useAdapters } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';

import { InvitationProblem } from './invitation-problem';
import { InvitationSheet } from './invitation-sheet';
import { openCommunity } from './open-community';

interface SourceTileProps {
	readonly icon: LucideIcon;
	readonly label: string;
	readonly onPress: () => void;
}

function SourceTile({ icon, label, onPress }: SourceTileProps): ReactNode {
	return (
		<Touchable className="flex-1" onPress={() => onPress()}>
			<Card className="grow items-center gap-3 px-3 py-6">
				<View className="size-16 items-center justify-center rounded-full bg-default">
					<Icon icon={icon} size={28} />
				</View>
				<Text variant="label" maxFontSizeMultiplier={1.5} className="text-center">
					{label}
				</Text>
			</Card>
		</Touchable>
	);
}

interface JoinFormProps {
	/** The invitation of the link that opened the app. */
	readonly linkedInvitation?: string;
}

export function JoinForm({ linkedInvitation }: JoinFormProps): ReactNode {
	const { t } = useLingui();
	const { clipboard } = useAdapters();
	const flow = useJoinFlow(linkedInvitation, openCommunity);
	const [text, setText] = useState('');
	const [isScanning, setIsScanning] = useState(false);

	const pasteAction = useAsyncAction(
		async () => {
			const pastedText = await clipboard.readText();
			setText(pastedText);
			flow.previewInvitation(pastedText);
		},
		t`Couldn’t paste`,
	);

	function handleScan(scannedText: string): void {
		setIsScanning(false);
		flow.previewInvitation(scannedText);
	}

	const footer = isScanning ? (
		<Button variant="secondary" label={t`Stop scanning`} onPress={() => setIsScanning(false)} />
	) : (
		text.trim() !== '' && (
			<Button label={t`Continue`} onPress={() => flow.previewInvitation(text)} />
		)
	);
	return (
		<Screen>
			<TopBar isEditor />
			<ScrollBody footer={footer}>
				<PageTitle
					title={t({
						message: 'Join',
						context: 'Title of the screen for joining a community',
					})}
					subtitle={t`Use the invitation from the community’s organiser.`}
				/>
				{isScanning ? (
					<QrScannerView onScan={handleScan} />
				) : (
					<View className="gap-4">
						<View className="flex-row flex-wrap gap-3">
							<SourceTile
								icon={QrCode}
								label={t`Scan a QR code`}
								onPress={() => setIsScanning(true)}
							/>
							<SourceTile
								icon={ClipboardPaste}
								label={t`Paste an invitation`}
								onPress={pasteAction.run}
							/>
						</View>
						{flow.reading && <InvitationProblem reading={flow.reading} />}
						<TextField
							label={t`Invitation link`}
							placeholder="tare://join?…"
							autoCapitalize="none"
							autoCorrect={false}
							inputMode="url"
							returnKeyType="go"
							value={text}
							onChangeText={setText}
							onSubmitEditing={() => flow.previewInvitation(text)}
						/>
						<Notice
							icon={Unplug}
						>{t`You’ll see the service’s details first. Tare connects only when you confirm.`}</Notice>
					</View>
				)}
			</ScrollBody>
			{flow.reading?.status === 'valid' && (
				<InvitationSheet invitation={flow.reading.invitation} flow={flow} />
			)}
		</Screen>
	);
}
