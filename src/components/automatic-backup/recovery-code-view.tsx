import { useLingui } from '@lingui/react/macro';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { splitRecoveryCode } from '@/domain/backup/recovery-code';
import { useAdapters } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useBanner } from '@/hooks/use-banner';
import { useHasLargeText } from '@/hooks/use-has-large-text';

interface RecoveryCodeViewProps {
	readonly recoveryCode: string;
}

export function RecoveryCodeView({ recoveryCode }: RecoveryCodeViewProps): ReactNode {
	const { t } = useLingui();
	const { clipboard } = useAdapters();
	const showBanner = useBanner();
	const hasLargeText = useHasLargeText();
	const groups = splitRecoveryCode(recoveryCode);
	const spelledCode = groups.map((group) => group.split('').join(' ')).join(', ');
	const copyAction = useAsyncAction(
		async () => {
			await clipboard.writeText(recoveryCode);
			showBanner({ title: t`Code copied` });
		},
		t`Couldn’t copy the code`,
	);

	return (
		<View className="gap-2">
			<View
				accessible
				role="img"
				aria-label={t`Recovery code ${spelledCode}`}
				className="flex-row flex-wrap gap-2"
			>
				{groups.map((group, index) => (
					<View
						key={index}
						className={cn(
							'grow items-center rounded-2xl bg-default py-3',
							hasLargeText ? 'basis-[45%]' : 'basis-[30%]',
						)}
					>
						<Text
							variant="heading"
							maxFontSizeMultiplier={1.6}
							numberOfLines={1}
							adjustsFontSizeToFit
							className="tabular-nums"
						>
							{group}
						</Text>
					</View>
				))}
			</View>
			<Button
				isCompact
				variant="ghost"
				icon={Copy}
				label={t`Copy code`}
				onPress={copyAction.run}
			/>
		</View>
	);
}
