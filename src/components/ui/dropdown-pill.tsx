import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { cn } from 'tailwind-variants';

import { useHasLargeText } from '@/hooks/use-has-large-text';

import { Pill, PillRow } from './pill';
import type { SheetControlProps } from './sheet';

const SCREEN_PADDING = 16;

interface DropdownPillProps {
	/** Names the setting for screen readers. */
	readonly title: string;
	readonly valueText: string;
	readonly icon?: LucideIcon;
	readonly iconColor?: string;
	readonly renderSheet: (sheetProps: SheetControlProps) => ReactNode;
}

/** The current value of a setting, as a pill that opens its sheet. */
export function DropdownPill({
	title,
	valueText,
	renderSheet,
	...iconProps
}: DropdownPillProps): ReactNode {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<Pill
				label={valueText}
				accessibilityLabel={`${title}: ${valueText}`}
				trailingIcon={ChevronDown}
				onPress={() => setIsOpen(true)}
				{...iconProps}
			/>
			{renderSheet({ isOpen, onClose: () => setIsOpen(false) })}
		</>
	);
}

/** Wraps, so that every setting shows. Under large text that would fill the screen, so it scrolls. */
export function DropdownPillRow({ children }: PropsWithChildren): ReactNode {
	const hasLargeText = useHasLargeText();
	const contentWidth = useWindowDimensions().width - 2 * SCREEN_PADDING;
	return (
		<PillRow>
			<View
				className={cn('flex-row gap-x-2', !hasLargeText && 'flex-wrap')}
				style={{ width: hasLargeText ? undefined : contentWidth }}
			>
				{children}
			</View>
		</PillRow>
	);
}
