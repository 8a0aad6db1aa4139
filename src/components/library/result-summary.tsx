import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { Text } from '@/components/ui/text';
import type { Library } from '@/hooks/library/use-library';
import { useCsvExport } from '@/hooks/use-csv-export';
import { useFormatter } from '@/hooks/use-formatter';

/** The width of the page title plus the screen's padding, at the default and the largest size. */
const RESERVED_WIDTHS = { default: 206, enlarged: 224 };

/** The result count and the export button, which a spinner replaces while the count is stale. */
export function ResultSummary({ result, status }: Library): ReactNode {
	const { formatCount } = useFormatter();
	const csvExport = useCsvExport();
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	const { width, fontScale } = useWindowDimensions();
	const maxWidth = width - RESERVED_WIDTHS[fontScale > 1 ? 'enlarged' : 'default'];
	if (status === 'failed') return null;

	return (
		<View className="flex-row items-center" style={{ maxWidth }}>
			<Text
				accessibilityLiveRegion="polite"
				variant="caption"
				tone="muted"
				maxFontSizeMultiplier={1.3}
				numberOfLines={2}
				adjustsFontSizeToFit
				className="shrink text-right"
			>
				{result ? formatCount(result.entryCount, 'entry', 'entries') : 'Loading…'}
			</Text>
			{!result || status === 'pending' || csvExport.isPending ? (
				<View className="size-11 items-center justify-center">
					<ActivityIndicator
						aria-label={csvExport.isPending ? 'Exporting' : 'Searching'}
						colorClassName="accent-muted"
					/>
				</View>
			) : (
				<IconButton
					icon={Download}
					accessibilityLabel="Export results as CSV"
					isDisabled={result.entryCount === 0}
					onPress={() => setIsMenuOpen(true)}
				/>
			)}
			{result && (
				<MenuSheet
					title="Export as CSV"
					description="Anyone who has the file can read it."
					isOpen={isMenuOpen}
					onClose={() => setIsMenuOpen(false)}
					items={[
						{
							icon: Download,
							title: 'Save as a file',
							onPress: () => csvExport.run(result.getAll(), 'save'),
						},
						{
							icon: Share,
							title: 'Share with another app',
							onPress: () => csvExport.run(result.getAll(), 'share'),
						},
					]}
				/>
			)}
		</View>
	);
}
