import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import type { FieldDef } from '@tare/protocol/field';

interface FieldRepairButtonProps {
	readonly field: FieldDef;
}

/** Replaces the topic editor, whose form would be outdated after the repair. */
export function FieldRepairButton({ field }: FieldRepairButtonProps): ReactNode {
	const { t } = useLingui();
	const { topicId } = useLocalSearchParams<{ topicId: string }>();
	const { canHaveUnit, isText } = getTypeTraits(field.type);
	if (!canHaveUnit && !isText) return null;
	return (
		<Button
			isCompact
			variant="secondary"
			label={canHaveUnit ? t`Change the unit` : t`Rename a value`}
			className="self-start"
			onPress={() =>
				router.replace(
					`/topic/${topicId}/${canHaveUnit ? 'unit' : 'rename'}?fieldId=${field.id}`,
				)
			}
		/>
	);
}
