import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';

import { getFieldTitle } from './field-types';

interface RemoveFieldButtonProps {
	readonly field: { readonly name: string };
	readonly onPress: () => void;
}

export function RemoveFieldButton({ field, onPress }: RemoveFieldButtonProps): ReactNode {
	return (
		<Button
			isCompact
			variant="dangerGhost"
			label="Remove"
			accessibilityLabel={`Remove ${getFieldTitle(field)}`}
			onPress={onPress}
			className="-mr-3 ml-auto"
		/>
	);
}
