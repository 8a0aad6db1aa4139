import { type ReactNode, useState } from 'react';

import { type Segment, SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';

import { AddressForm, type AddressFormProps } from './address-form';
import { AddressScanner } from './address-scanner';
import { OwnAddress } from './own-address';

type AddressMode = 'show' | 'scan' | 'type';

const MODE_SEGMENTS: readonly Segment<AddressMode>[] = [
	{ value: 'show', label: 'Show' },
	{ value: 'scan', label: 'Scan' },
	{ value: 'type', label: 'Type' },
];

function AddressSheetContent(formProps: AddressFormProps): ReactNode {
	const [mode, setMode] = useState<AddressMode>('show');
	return (
		<>
			<SegmentedControl
				accessibilityLabel="How to connect"
				segments={MODE_SEGMENTS}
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
	// Outlives the sheet's content, so that a mistyped address can be corrected.
	const [typedText, setTypedText] = useState('');
	return (
		<Sheet
			{...sheetProps}
			title="Connect directly"
			description="Show the address on one phone, then scan or type it on the other."
		>
			<AddressSheetContent initialText={typedText} onChangeText={setTypedText} />
		</Sheet>
	);
}
