import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './card';

interface ListProps {
	readonly children: ReactNode;
}

/** Draws a line between each child and the next. */
export function SeparatedList({ children }: ListProps): ReactNode {
	return (
		<View>
			{Children.toArray(children)
				.filter(isValidElement)
				.map((child, index) => (
					<Fragment key={child.key}>
						{index > 0 && <View className="h-px bg-separator" />}
						{child}
					</Fragment>
				))}
		</View>
	);
}

/** Rows on a card. In a sheet, use `SeparatedList` alone. */
export function ListGroup({ children }: ListProps): ReactNode {
	return (
		<Card className="px-4">
			<SeparatedList>{children}</SeparatedList>
		</Card>
	);
}
