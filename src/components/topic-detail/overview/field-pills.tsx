import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pill, PillRow } from '@/components/ui/pill';
import type { Overview } from '@/hooks/topics/use-overview';
import { useFormatter } from '@/hooks/use-formatter';

import { describeColumns } from './overview-text';

export function FieldPills({ settings: { fields, field }, selectField }: Overview): ReactNode {
	const formatter = useFormatter();
	if (fields.length < 2) return null;
	return (
		<View className="-my-1">
			<PillRow>
				{fields.map(({ id, columns }) => (
					<Pill
						key={id}
						label={describeColumns(formatter, columns)}
						isSelected={id === field.id}
						onPress={() => selectField(id)}
					/>
				))}
			</PillRow>
		</View>
	);
}
