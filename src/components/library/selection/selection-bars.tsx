import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Download from 'lucide-react-native/icons/download';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from 'tailwind-variants';

import { TopBar } from '@/components/layout/top-bar';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { EntrySelection } from '@/hooks/library/use-entry-selection';
import { useFormatter } from '@/hooks/use-formatter';

const MAX_FONT_SCALE = 1.3;

interface SelectionTopBarProps {
	readonly selection: EntrySelection;
	readonly resultCount: number;
	readonly onClose: () => void;
}

export function SelectionTopBar({
	selection,
	resultCount,
	onClose,
}: SelectionTopBarProps): ReactNode {
	const { t } = useLingui();
	const { formatNumber } = useFormatter();
	const areAllSelected = resultCount > 0 && selection.entryCount === resultCount;
	const totalCount = formatNumber(resultCount);
	const selectAllButton = (
		<Button
			isCompact
			variant="ghost"
			label={areAllSelected ? t`Select none` : t`Select all ${totalCount}`}
			maxFontSizeMultiplier={MAX_FONT_SCALE}
			onPress={() => selection.setAllSelected(!areAllSelected)}
		/>
	);
	const { entryCount } = selection;
	const count = formatNumber(entryCount);
	return (
		<TopBar isEditor onBack={onClose} trailing={resultCount > 0 && selectAllButton}>
			<Text
				role="heading"
				accessibilityLiveRegion="polite"
				variant="label"
				maxFontSizeMultiplier={MAX_FONT_SCALE}
				className="self-start"
			>
				{t`${plural(entryCount, {
					one: `${count} selected`,
					other: `${count} selected`,
				})}`}
			</Text>
		</TopBar>
	);
}

interface SelectionActionBarProps {
	readonly isDisabled: boolean;
	readonly isExporting: boolean;
	readonly isDeleting: boolean;
	readonly onSetValue: () => void;
	readonly onMove: () => void;
	readonly onExport: () => void;
	readonly onDelete: () => void;
}

export function SelectionActionBar(props: SelectionActionBarProps): ReactNode {
	const { t } = useLingui();
	const { isExporting, isDeleting, onSetValue, onMove, onExport, onDelete } = props;
	const insets = useSafeAreaInsets();
	const isDisabled = props.isDisabled || isExporting || isDeleting;
	const actions = [
		{ label: t`Set value`, icon: Pencil, onPress: onSetValue },
		{
			label: t({ message: 'Move', comment: 'Verb: move entries to another topic' }),
			icon: FolderInput,
			onPress: onMove,
		},
		{ label: t`Export`, icon: Download, onPress: onExport, isPending: isExporting },
		{
			label: t`Delete`,
			icon: Trash,
			onPress: onDelete,
			isPending: isDeleting,
			isDestructive: true,
		},
	];
	return (
		<View
			className="flex-row border-t border-border bg-surface px-2"
			style={{ paddingBottom: insets.bottom }}
		>
			{actions.map(({ label, icon, onPress, isPending, isDestructive }, index) => {
				const tone = isDestructive ? 'danger' : 'foreground';
				return (
					<Touchable
						key={index}
						disabled={isDisabled}
						onPress={onPress}
						className={cn(
							'flex-1 items-center gap-1 pt-2 pb-1',
							isDisabled && 'opacity-40',
						)}
					>
						<View className="h-8 justify-center">
							{isPending ? (
								<ActivityIndicator aria-hidden colorClassName="accent-muted" />
							) : (
								<Icon icon={icon} tone={tone} />
							)}
						</View>
						<Text
							variant="smallLabel"
							tone={tone}
							numberOfLines={1}
							maxFontSizeMultiplier={MAX_FONT_SCALE}
							className="text-xs"
						>
							{label}
						</Text>
					</Touchable>
				);
			})}
		</View>
	);
}
