import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { Library } from '@/hooks/library/use-library';
import { useCsvExport } from '@/hooks/use-csv-export';
import { useFormatter } from '@/hooks/use-formatter';

/** The width of the page title at its largest text size, plus the screen's padding. */
const RESERVED_WIDTH = 220;

/** The result count and the export button, which a spinner replaces while the count is stale. */
export function ResultSummary({ result, status }: Library): ReactNode {
	const { formatCount } = useFormatter();
	const csvExport = useCsvExport();
	const maxWidth = useWindowDimensions().width - RESERVED_WIDTH;
	if (!result || status === 'failed') return null;

	return (
		<View className="flex-row items-center pt-3" style={{ maxWidth }}>
			<Text
				accessibilityLiveRegion="polite"
				variant="small"
				tone="muted"
				maxFontSizeMultiplier={1.3}
				numberOfLines={2}
				adjustsFontSizeToFit
				className="shrink text-right"
			>
				{formatCount(result.entryCount, 'entry', 'entries')}
			</Text>
			{status === 'pending' || csvExport.isPending ? (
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
					onPress={() => csvExport.run(result.getAll())}
				/>
			)}
		</View>
	);
}
