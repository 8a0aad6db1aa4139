import { useFlashListContext } from '@shopify/flash-list';
import type { ComponentPropsWithRef, ReactNode } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

interface ListCellProps extends ComponentPropsWithRef<typeof View> {
	readonly index: number;
}

/**
 * The `CellRendererComponent` of every FlashList. A layout event can arrive after `data` has shrunk
 * below `index`, and FlashList then throws: https://github.com/Shopify/flash-list/issues/2291.
 */
export function ListCell({ index, onLayout, ...viewProps }: ListCellProps): ReactNode {
	const listContext = useFlashListContext();

	function handleLayout(event: LayoutChangeEvent): void {
		if (listContext?.getRef()?.getLayout(index)) onLayout?.(event);
	}

	return <View {...viewProps} onLayout={handleLayout} />;
}
