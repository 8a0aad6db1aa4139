import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';

import { navigateBack } from './navigate-back';

/** Without the top safe-area inset. */
export const TOP_BAR_HEIGHT = 56;

interface TopBarProps {
	/** An editor shows a cross rather than a back arrow. */
	readonly isEditor?: boolean;
	readonly onBack?: () => void;
	readonly trailing?: ReactNode;
	/** Centred content. */
	readonly children?: ReactNode;
}

export function TopBar({
	isEditor = false,
	onBack = navigateBack,
	trailing,
	children,
}: TopBarProps): ReactNode {
	const { t } = useLingui();
	return (
		<View className="flex-row items-center gap-1 px-1" style={{ minHeight: TOP_BAR_HEIGHT }}>
			<IconButton
				icon={isEditor ? X : ChevronLeft}
				accessibilityLabel={isEditor ? t`Close` : t`Back`}
				onPress={onBack}
			/>
			<View className="flex-1 items-center">{children}</View>
			<View className="min-w-11 flex-row items-center justify-end">{trailing}</View>
		</View>
	);
}
