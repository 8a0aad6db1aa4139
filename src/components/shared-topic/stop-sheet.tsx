import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SeparatedList } from '@/components/ui/list-group';
import { ChoiceRow } from '@/components/ui/list-row';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import { SheetFooter } from '@/components/ui/sheet-footer';

interface StopSheetProps extends SheetControlProps {
	readonly name: string;
	readonly onConfirm: (isCounted: boolean) => void;
}

export function StopSheet({ name, onConfirm, ...sheetProps }: StopSheetProps): ReactNode {
	const [isCounted, setIsCounted] = useState(true);
	return (
		<Sheet
			title={`Stop with ${name}?`}
			description="Nothing more goes either way. Copies already sent remain on both phones."
			{...sheetProps}
		>
			<View role="radiogroup" aria-label="Their entries">
				<SeparatedList>
					<ChoiceRow
						role="radio"
						title="Keep counting their entries"
						description="They stay in this topic’s totals and charts."
						isSelected={isCounted}
						onPress={() => setIsCounted(true)}
					/>
					<ChoiceRow
						role="radio"
						title="Don’t count their entries"
						description="They stay in your Feed and Library."
						isSelected={!isCounted}
						onPress={() => setIsCounted(false)}
					/>
				</SeparatedList>
			</View>
			<SheetFooter>
				<Button variant="danger" label="Stop" onPress={() => onConfirm(isCounted)} />
			</SheetFooter>
		</Sheet>
	);
}
