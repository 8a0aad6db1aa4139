import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { PageTitle } from '@/components/layout/page-title';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { TopBar } from '@/components/layout/top-bar';
import { Text } from '@/components/ui/text';
import { useHardwareBack } from '@/hooks/use-hardware-back';

const STEP_COUNT = 3;

interface StepScreenProps {
	readonly stepNumber: number;
	readonly title: string;
	readonly subtitle: string;
	/** Shows the previous step. Without it, going back closes the screen. */
	readonly onBack?: () => void;
	readonly footer: ReactNode;
	readonly children: ReactNode;
}

function HardwareBackHandler({ onBack }: { readonly onBack: () => void }): ReactNode {
	useHardwareBack(onBack);
	return null;
}

export function StepScreen({
	stepNumber,
	title,
	subtitle,
	onBack,
	footer,
	children,
}: StepScreenProps): ReactNode {
	const { t } = useLingui();
	const isFocused = useIsFocused();
	return (
		<Screen>
			{onBack && isFocused && <HardwareBackHandler onBack={onBack} />}
			<TopBar
				onBack={onBack}
				trailing={
					<Text variant="small" tone="muted" className="pr-3">
						{t`Step ${stepNumber} of ${STEP_COUNT}`}
					</Text>
				}
			/>
			<ScrollBody footer={footer}>
				<PageTitle title={title} subtitle={subtitle} />
				{children}
			</ScrollBody>
		</Screen>
	);
}
