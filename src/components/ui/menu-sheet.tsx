import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { SeparatedList } from './list-group';
import { ListRow } from './list-row';
import { Sheet, type SheetControlProps } from './sheet';

export interface MenuItem {
	readonly title: string;
	readonly description?: string;
	readonly icon: LucideIcon;
	readonly isDestructive?: boolean;
	readonly onPress: () => void;
}

interface MenuSheetProps extends SheetControlProps {
	readonly title: string;
	readonly description?: string;
	readonly items: readonly MenuItem[];
}

/** A list of actions. Choosing one closes the sheet. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactNode {
	function handlePress(item: MenuItem): void {
		sheetProps.onClose();
		item.onPress();
	}

	return (
		<Sheet {...sheetProps}>
			<SeparatedList>
				{items.map((item, index) => (
					<ListRow
						key={index}
						{...item}
						hasChevron={false}
						onPress={() => handlePress(item)}
					/>
				))}
			</SeparatedList>
		</Sheet>
	);
}
