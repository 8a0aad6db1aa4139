import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef } from 'react';
import { type TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import type { QueryControls } from '@/hooks/library/use-library';
import { useHasLargeText } from '@/hooks/use-has-large-text';

import type { SheetName } from './filters/query-sheets';

interface SearchBarProps extends QueryControls {
	readonly onFocus: () => void;
	readonly onOpenSheet: (sheetName: SheetName) => void;
}

export function SearchBar({ query, updateQuery, onFocus, onOpenSheet }: SearchBarProps): ReactNode {
	const hasLargeText = useHasLargeText();
	const inputRef = useRef<TextInput>(null);

	function clearSearch(): void {
		updateQuery({ searchText: '' });
		inputRef.current?.focus();
	}

	return (
		<View className="flex-row items-center">
			<TextField
				ref={inputRef}
				isLabelHidden
				className="mr-1 flex-1"
				label="Search entries"
				placeholder={hasLargeText ? 'Search' : 'Search entries'}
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
							onPress={clearSearch}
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
