import { Portal } from '@gorhom/portal';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from 'tailwind-variants';

import { FooterFade } from './edge-fade';
import { SheetIdContext } from './sheet-context';

interface SheetFooterProps {
	readonly className?: string;
	readonly children: ReactNode;
}

/** Keeps a sheet's main buttons visible while its content scrolls. Render it within the content. */
export function SheetFooter({ className, children }: SheetFooterProps): ReactNode {
	const insets = useSafeAreaInsets();
	return (
		<Portal hostName={use(SheetIdContext)}>
			<View key="footer" className="bg-overlay" style={{ paddingBottom: insets.bottom }}>
				<FooterFade themeColor="overlay" />
				<View className={cn('gap-2 px-4 pt-2 pb-4', className)}>{children}</View>
			</View>
		</Portal>
	);
}
