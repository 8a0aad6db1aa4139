import { useLingui } from '@lingui/react/macro';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { describeEntryCount } from '@/components/ui/common-text';
import { IconButton } from '@/components/ui/icon-button';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { Text } from '@/components/ui/text';
import type { Library } from '@/hooks/library/use-library';
import { useCsvExport } from '@/hooks/use-csv-export';
import { useFormatter } from '@/hooks/use-formatter';

import { createExportMenuItems } from './export-menu-items';

/** The width of the page title plus the screen's padding, at the default and the largest size. */
const RESERVED_WIDTHS = { default: 206, enlarged: 224 };

/** The result count and its menu's button, which a spinner replaces while the count is stale. */
export function ResultSummary({ result, status, startSelection }: Library): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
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
				{result ? describeEntryCount(formatter, result.entryCount) : t`Loading…`}
			</Text>
			{!result || status === 'pending' || csvExport.isPending ? (
				<View className="size-11 items-center justify-center">
					<ActivityIndicator
						aria-label={csvExport.isPending ? t`Exporting` : t`Searching`}
						colorClassName="accent-muted"
					/>
				</View>
			) : (
				<IconButton
					icon={EllipsisVertical}
					accessibilityLabel={t`Select or export`}
					isDisabled={result.entryCount === 0}
					onPress={() => setIsMenuOpen(true)}
				/>
			)}
			{result && (
				<MenuSheet
					title={describeEntryCount(formatter, result.entryCount)}
					isOpen={isMenuOpen}
					onClose={() => setIsMenuOpen(false)}
					items={[
						{
							icon: ListChecks,
							title: t`Select entries`,
							description: t`Set a value, move or delete`,
							onPress: () => startSelection(),
						},
						...createExportMenuItems(formatter, (method) =>
							csvExport.run(result.getAll(), method),
						),
					]}
				/>
			)}
		</View>
	);
}
