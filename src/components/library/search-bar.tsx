import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import type { QueryControls } from '@/hooks/library/use-library';

import type { SheetName } from './filters/query-sheets';

interface SearchBarProps extends QueryControls {
	readonly onFocus: () => void;
	readonly onOpenSheet: (sheetName: SheetName) => void;
}

export function SearchBar({ query, updateQuery, onFocus, onOpenSheet }: SearchBarProps): ReactNode {
	return (
		<View className="flex-row items-center">
			<TextField
				isLabelHidden
				className="mr-1 flex-1"
				label="Search entries"
				placeholder="Search entries"
				icon={Search}
				autoCapitalize="none"
				autoCorrect={false}
				returnKeyType="search"
				value={query.searchText}
				onFocus={onFocus}
				onChangeText={(searchText) => updateQuery({ searchText })}
				trailing={
					query.searchText !== '' && (
						<IconButton
							icon={X}
							accessibilityLabel="Clear search"
							onPress={() => updateQuery({ searchText: '' })}
						/>
					)
				}
			/>
			<IconButton
				icon={ListFilter}
				accessibilityLabel="Filters"
				onPress={() => onOpenSheet('filters')}
			/>
			<IconButton
				icon={ArrowUpDown}
				accessibilityLabel="Sort"
				onPress={() => onOpenSheet('sort')}
			/>
		</View>
	);
}
