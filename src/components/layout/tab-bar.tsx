import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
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
import { SlidingIndicator, useItemLayouts } from '@/components/ui/sliding-indicator';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useUnreadReplies } from '@/hooks/community/use-unread-replies';
import { useFailedMessageCount } from '@/hooks/sharing/use-unsent-item';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import { getUnreadCount } from '@/stores/selectors';

const TABS = [
	{ routeName: 'index', label: msg`Feed`, icon: House },
	{ routeName: 'topics', label: msg`Topics`, icon: Layers },
	{ routeName: 'library', label: msg`Library`, icon: LibraryBig },
	{ routeName: 'people', label: msg`People`, icon: UsersRound },
	{ routeName: 'settings', label: msg`Settings`, icon: Settings },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const invitationCount = useJournal(({ topicInvitations }) => topicInvitations.size);
	const unreadCount = useJournal(getUnreadCount) + useUnreadReplies().length + invitationCount;
	const failedCount = useFailedMessageCount();
	// A second badge would overlap the next tab. The accessibility label has both counts.
	const badge = failedCount > 0 ? <FailureBadge /> : <CountBadge count={unreadCount} />;
	const selectedIndex = TABS.findIndex(
		({ routeName }) => routeName === state.routes[state.index]?.name,
	);
	const { selectedLayout, recordLayout } = useItemLayouts(selectedIndex);

	function describeBadges(): string[] {
		const unreadCountText = formatter.formatNumber(unreadCount);
		const failedCountText = formatter.formatNumber(failedCount);
		const unreadText = t`${plural(unreadCount, { one: `${unreadCountText} unread`, other: `${unreadCountText} unread` })}`;
		const failedText = t`${plural(failedCount, { one: `${failedCountText} not sent`, other: `${failedCountText} not sent` })}`;
		return [unreadCount > 0 ? unreadText : [], failedCount > 0 ? failedText : []].flat();
	}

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
				{selectedLayout && (
					<SlidingIndicator layout={selectedLayout}>
						<View className="mt-2 h-8 w-14 self-center rounded-full bg-default" />
					</SlidingIndicator>
				)}
				{TABS.map(({ routeName, label, icon }, index) => {
					const tone = index === selectedIndex ? 'foreground' : 'muted';
					const hasBadges = routeName === 'people';
					const labelParts = hasBadges ? [t(label), ...describeBadges()] : [t(label)];
					return (
						<Touchable
							key={routeName}
							role="tab"
							aria-label={labelParts.join(', ')}
							aria-selected={index === selectedIndex}
							onPress={() => selectTab(routeName)}
							onLayout={(event) => recordLayout(index, event)}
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
								{t(label)}
							</Text>
							{hasBadges && (
								<View className="absolute top-1 left-1/2 ml-1">{badge}</View>
							)}
						</Touchable>
					);
				})}
			</View>
		</View>
	);
}
