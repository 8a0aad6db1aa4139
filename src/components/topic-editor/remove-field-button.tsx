import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useFormatter } from '@/hooks/use-formatter';

import { getFieldTitle } from './field-types';

interface RemoveFieldButtonProps {
	readonly field: { readonly name: string };
	readonly onPress: () => void;
}

export function RemoveFieldButton({ field, onPress }: RemoveFieldButtonProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const fieldName = getFieldTitle(formatter, field);
	return (
		<Button
			isCompact
			variant="dangerGhost"
			label={t`Remove`}
			accessibilityLabel={t`Remove ${fieldName}`}
			onPress={onPress}
			className="-mr-3 ml-auto"
		/>
	);
}
