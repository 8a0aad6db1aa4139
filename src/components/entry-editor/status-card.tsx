import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useHasLargeText } from '@/hooks/use-has-large-text';

export interface StatusCardProps {
	/** Without one, the card shows a spinner. */
	readonly icon?: LucideIcon;
	readonly title: string;
	readonly description?: string;
	readonly action?: { readonly label: string; readonly onPress: () => void };
	readonly onDismiss?: () => void;
}

/** Reports progress or an outcome inside the form, which stays usable. */
export function StatusCard({
	icon,
	title,
	description,
	action,
	onDismiss,
}: StatusCardProps): ReactNode {
	const { t } = useLingui();
	const bodyClassName = cn('pr-3 pb-2', !useHasLargeText() && 'pl-8');
	useAnnouncement(title);
	return (
		<Card className="py-1 pr-1 pl-4">
			<View className="min-h-11 flex-row items-center gap-3">
				{icon ? (
					<Icon icon={icon} tone="muted" />
				) : (
					<ActivityIndicator aria-hidden colorClassName="accent-muted" />
				)}
				<Text variant="label" className="flex-1 py-2">
					{title}
				</Text>
				{onDismiss && (
					<IconButton icon={X} accessibilityLabel={t`Dismiss`} onPress={onDismiss} />
				)}
			</View>
			{description !== undefined && (
				<Text variant="small" tone="muted" className={cn(bodyClassName, '-mt-2')}>
					{description}
				</Text>
			)}
			{action && (
				<View className={cn(bodyClassName, 'flex-row')}>
					<Pill {...action} />
				</View>
			)}
		</Card>
	);
}
