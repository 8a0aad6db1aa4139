import { useLingui } from '@lingui/react/macro';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef } from 'react';
import { type TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import type { QueryControls } from '@/hooks/library/use-library';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';

import type { SheetName } from './filters/query-sheets';

interface SearchFieldProps extends QueryControls {
	readonly onFocus: () => void;
}

export function SearchField({ query, updateQuery, onFocus }: SearchFieldProps): ReactNode {
	const { t } = useLingui();
	const isNarrowWindow = useIsNarrowWindow();
	const inputRef = useRef<TextInput>(null);

	function clearSearch(): void {
		updateQuery({ searchText: '' });
		inputRef.current?.focus();
	}

	return (
		<TextField
			ref={inputRef}
			isLabelHidden
			label={t`Search entries`}
			placeholder={isNarrowWindow ? t`Search` : t`Search entries`}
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
						accessibilityLabel={t`Clear search`}
						onPress={clearSearch}
					/>
				)
			}
		/>
	);
}

interface SearchBarProps extends SearchFieldProps {
	readonly onOpenSheet: (sheetName: SheetName) => void;
}

export function SearchBar({ onOpenSheet, ...fieldProps }: SearchBarProps): ReactNode {
	const { t } = useLingui();
	return (
		<View className="flex-row items-center">
			<View className="mr-1 flex-1">
				<SearchField {...fieldProps} />
			</View>
			<IconButton
				icon={ListFilter}
				accessibilityLabel={t`Filters`}
				onPress={() => onOpenSheet('filters')}
			/>
			<IconButton
				icon={ArrowUpDown}
				accessibilityLabel={t`Sort`}
				onPress={() => onOpenSheet('sort')}
			/>
		</View>
	);
}
