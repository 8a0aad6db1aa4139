import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Contact } from '@/hooks/messages/use-contact';
import { useIsPeerPresent } from '@/hooks/nearby/use-nearby';

import { Avatar } from './avatar';

/** The top bar does not scroll, so it must leave space for the messages and the keyboard. */
const MAX_FONT_SCALE = 1.3;

interface ConversationTitleProps {
	readonly contact: Contact;
}

export function ConversationTitle({ contact }: ConversationTitleProps): ReactNode {
	const { t } = useLingui();
	const { person, name, communityName } = contact;
	const isPresent = useIsPeerPresent(person.publicKey) && person.kind === 'peer';
	const routeText = person.kind === 'peer' ? t`Nearby` : (communityName ?? t`Community`);
	const statusText = isPresent ? t`Here now` : routeText;

	return (
		<View className="w-full flex-row items-center gap-3 py-1">
			<Avatar name={name} colorKey={person.publicKey} isPresent={isPresent} />
			<View className="flex-1">
				<Text
					role="heading"
					variant="label"
					numberOfLines={1}
					maxFontSizeMultiplier={MAX_FONT_SCALE}
				>
					{name}
				</Text>
				<View className="flex-row items-center gap-1">
					<Icon icon={Lock} size={12} tone="muted" />
					<Text
						variant="caption"
						tone="muted"
						numberOfLines={1}
						maxFontSizeMultiplier={MAX_FONT_SCALE}
						className="shrink"
					>
						{t`${statusText} · encrypted`}
					</Text>
				</View>
			</View>
		</View>
	);
}
