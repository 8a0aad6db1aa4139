import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Touchable } from '@/components/ui/touchable';

interface ExpandableRowProps {
	readonly ref?: Ref<View>;
	readonly icon: LucideIcon;
	readonly title: string;
	readonly description?: string;
	readonly isExpanded: boolean;
	readonly onToggle: () => void;
	readonly children: ReactNode;
}

export function ExpandableRow({
	ref,
	isExpanded,
	onToggle,
	children,
	...rowProps
}: ExpandableRowProps): ReactNode {
	const chevron = <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} tone="muted" />;
	return (
		<View ref={ref}>
			<Touchable aria-expanded={isExpanded} onPress={() => onToggle()}>
				<ListRow {...rowProps} trailing={chevron} />
			</Touchable>
			{isExpanded && <View className="gap-4 pt-1 pb-2">{children}</View>}
		</View>
	);
}
