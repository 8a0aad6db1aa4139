import { useLingui } from '@lingui/react/macro';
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
	const { t } = useLingui();
	const [isCounted, setIsCounted] = useState(true);
	return (
		<Sheet
			title={t`Stop with ${name}?`}
			description={t`Nothing more goes either way. Copies already sent remain on both phones.`}
			{...sheetProps}
		>
			<View role="radiogroup" aria-label={t`Their entries`}>
				<SeparatedList>
					<ChoiceRow
						role="radio"
						title={t`Keep counting their entries`}
						description={t`They stay in this topic’s totals and charts.`}
						isSelected={isCounted}
						onPress={() => setIsCounted(true)}
					/>
					<ChoiceRow
						role="radio"
						title={t`Don’t count their entries`}
						description={t`They stay in your Feed and Library.`}
						isSelected={!isCounted}
						onPress={() => setIsCounted(false)}
					/>
				</SeparatedList>
			</View>
			<SheetFooter>
				<Button
					variant="danger"
					label={t({ message: 'Stop', context: 'Stop keeping a topic together' })}
					onPress={() => onConfirm(isCounted)}
				/>
			</SheetFooter>
		</Sheet>
	);
}
