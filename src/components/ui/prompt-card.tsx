import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useHasLargeText } from '@/hooks/use-has-large-text';

import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';

interface PromptCardProps {
	/** Without one, a spinner shows. */
	readonly icon?: LucideIcon;
	readonly isWarning?: boolean;
	readonly title: string;
	readonly description: string;
	/** Buttons, at the end of their own row. */
	readonly children?: ReactNode;
}

export function PromptCard({
	icon,
	isWarning,
	title,
	description,
	children,
}: PromptCardProps): ReactNode {
	const hasLargeText = useHasLargeText();
	return (
		<Card className="gap-3 p-4">
			<View className={hasLargeText ? 'gap-3' : 'flex-row gap-3'}>
				<View className="size-10 items-center justify-center rounded-full bg-default">
					{icon ? (
						<Icon icon={icon} tone={isWarning ? 'danger' : 'foreground'} />
					) : (
						<ActivityIndicator aria-hidden colorClassName="accent-muted" />
					)}
				</View>
				<View className="shrink">
					<Text role="heading" variant="label">
						{title}
					</Text>
					<Text variant="small" tone="muted">
						{description}
					</Text>
				</View>
			</View>
			{children !== undefined && (
				<View className="flex-row flex-wrap justify-end gap-2">{children}</View>
			)}
		</Card>
	);
}
