import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pill, PillRow } from '@/components/ui/pill';

interface TextSuggestionsProps {
	readonly suggestions: readonly string[];
	readonly onSelect: (text: string) => void;
}

export function TextSuggestions({ suggestions, onSelect }: TextSuggestionsProps): ReactNode {
	if (suggestions.length === 0) return null;
	return (
		<View className="pb-2">
			<PillRow>
				{suggestions.map((text) => (
					<Pill key={text} label={text} onPress={() => onSelect(text)} />
				))}
			</PillRow>
		</View>
	);
}
