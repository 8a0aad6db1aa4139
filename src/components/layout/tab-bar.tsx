import type { BottomTabBarProps } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CountBadge, FailureBadge } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import { SlidingIndicator } from '@/components/ui/sliding-indicator';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useUnreadReplies } from '@/hooks/community/use-unread-replies';
import { useFailedMessageCount } from '@/hooks/sharing/use-unsent-item';
import { useJournal } from '@/hooks/use-journal';
import { getUnreadCount } from '@/stores/selectors';

const TABS = [
	{ routeName: 'index', label: 'Feed', icon: House },
	{ routeName: 'topics', label: 'Topics', icon: Layers },
	{ routeName: 'library', label: 'Library', icon: LibraryBig },
	{ routeName: 'people', label: 'People', icon: UsersRound },
	{ routeName: 'settings', label: 'Settings', icon: Settings },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
	const invitationCount = useJournal(({ topicInvitations }) => topicInvitations.size);
	const unreadCount = useJournal(getUnreadCount) + useUnreadReplies().length + invitationCount;
	const failedCount = useFailedMessageCount();
	const selectedIndex = TABS.findIndex(
		({ routeName }) => routeName === state.routes[state.index]?.name,
	);

	function selectTab(routeName: string): void {
		// `useScrollToTop` listens for this event.
		const target = state.routes.find(({ name }) => name === routeName)?.key;
		navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
		navigation.navigate(routeName);
	}

	return (
		<View
			className="border-t border-border bg-surface px-2"
			style={{ paddingBottom: insets.bottom }}
		>
			<View role="tablist" className="flex-row">
				<SlidingIndicator selectedIndex={selectedIndex} itemCount={TABS.length}>
					<View className="mt-2 h-8 w-14 self-center rounded-full bg-default" />
				</SlidingIndicator>
				{TABS.map(({ routeName, label, icon }, index) => {
					const tone = index === selectedIndex ? 'foreground' : 'muted';
					const badgeCount = routeName === 'people' ? unreadCount : 0;
					const hasFailure = routeName === 'people' && failedCount > 0;
					const labelParts = [
						label,
						badgeCount > 0 && `${badgeCount} unread`,
						hasFailure && `${failedCount} not sent`,
					];
					return (
						<Touchable
							key={routeName}
							role="tab"
							aria-label={labelParts.filter(Boolean).join(', ')}
							aria-selected={index === selectedIndex}
							onPress={() => selectTab(routeName)}
							className="flex-1 items-center gap-1 pt-2 pb-1"
						>
							<View className="h-8 w-14 items-center justify-center">
								<Icon icon={icon} tone={tone} />
							</View>
							<Text
								variant="smallLabel"
								tone={tone}
								numberOfLines={1}
								maxFontSizeMultiplier={1.3}
								className="text-[11px] leading-4"
							>
								{label}
							</Text>
							<View className="absolute top-1 left-1/2 ml-1 flex-row gap-0.5">
								<CountBadge count={badgeCount} />
								{hasFailure && <FailureBadge />}
							</View>
						</Touchable>
					);
				})}
			</View>
		</View>
	);
}
