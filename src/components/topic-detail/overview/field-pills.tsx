import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pill, PillRow } from '@/components/ui/pill';
import type { Overview } from '@/hooks/topics/use-overview';

import { describeColumns } from './overview-text';

export function FieldPills({ settings: { fields, field }, selectField }: Overview): ReactNode {
	if (fields.length < 2) return null;
	return (
		<View className="-my-1">
			<PillRow>
				{fields.map(({ id, columns }) => (
					<Pill
						key={id}
						label={describeColumns(columns)}
						isSelected={id === field.id}
						onPress={() => selectField(id)}
					/>
				))}
			</PillRow>
		</View>
	);
}
