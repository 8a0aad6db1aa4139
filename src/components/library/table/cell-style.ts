import type { ViewStyle } from 'react-native';

import type { TableColumn } from './table-columns';

export const ROW_PADDING = 10;

/** Shares the row's width between the columns in proportion to their minimum widths. */
export function getCellStyle({ minWidth }: TableColumn): ViewStyle {
	return { width: minWidth, flexGrow: minWidth };
}
