import { useState } from 'react';

interface SheetItem<Item> {
	/** Stays set after closing, so that the sheet keeps its content while it animates out. */
	readonly item: Item | undefined;
	readonly openSheet: (item: Item) => void;
	readonly sheetProps: { readonly isOpen: boolean; readonly onClose: () => void };
}

/** Holds the state of a sheet that opens for one item of a list. */
export function useSheetItem<Item extends object>(): SheetItem<Item> {
	const [item, setItem] = useState<Item>();
	const [isOpen, setIsOpen] = useState(false);

	function openSheet(selectedItem: Item): void {
		setItem(selectedItem);
		setIsOpen(true);
	}

	return { item, openSheet, sheetProps: { isOpen, onClose: () => setIsOpen(false) } };
}
