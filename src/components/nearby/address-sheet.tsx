import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';

import { type Segment, SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';

import { AddressForm, type AddressFormProps } from './address-form';
import { AddressScanner } from './address-scanner';
import { OwnAddress } from './own-address';

type AddressMode = 'show' | 'scan' | 'type';

function AddressSheetContent(formProps: AddressFormProps): ReactNode {
	const { t } = useLingui();
	const [mode, setMode] = useState<AddressMode>('show');
	const segments: readonly Segment<AddressMode>[] = [
		{ value: 'show', label: t`Show` },
		{ value: 'scan', label: t`Scan` },
		{
			value: 'type',
			label: t({ message: 'Type', context: 'Verb: enter an address with the keyboard' }),
		},
	];
	return (
		<>
			<SegmentedControl
				accessibilityLabel={t`How to connect`}
				segments={segments}
				selectedValue={mode}
				onSelect={setMode}
			/>
			{mode === 'show' && <OwnAddress />}
			{mode === 'scan' && <AddressScanner />}
			{mode === 'type' && <AddressForm {...formProps} />}
		</>
	);
}

/** Connects two phones on a network that blocks discovery. */
export function AddressSheet(sheetProps: SheetControlProps): ReactNode {
	const { t } = useLingui();
	// Outlives the sheet's content, so that a mistyped address can be corrected.
	const [typedText, setTypedText] = useState('');
	return (
		<Sheet
			{...sheetProps}
			title={t`Connect directly`}
			description={t`Show the address on one phone, then scan or type it on the other.`}
		>
			<AddressSheetContent initialText={typedText} onChangeText={setTypedText} />
		</Sheet>
	);
}
