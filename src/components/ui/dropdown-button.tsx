import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface DropdownButtonProps {
	/** Names the setting for screen readers. */
	readonly title: string;
	readonly valueText: string;
	readonly onPress: () => void;
}

/** The current value of a setting, as plain text that opens its sheet. */
export function DropdownButton({ title, valueText, onPress }: DropdownButtonProps): ReactNode {
	return (
		<Touchable
			aria-label={`${title}: ${valueText}`}
			onPress={() => onPress()}
			className="min-h-11 max-w-full shrink flex-row items-center gap-1"
		>
			<Text variant="smallLabel" numberOfLines={1} className="shrink">
				{valueText}
			</Text>
			<Icon icon={ChevronDown} size={16} />
		</Touchable>
	);
}
