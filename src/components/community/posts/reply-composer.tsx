import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { describeLengthError } from '@/components/sharing/sharing-text';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFormatter } from '@/hooks/use-formatter';
import { createReply } from '@/services/community/post-service';

interface ReplyComposerProps {
	readonly communityId: string;
	readonly postId: string;
}

export function ReplyComposer({ communityId, postId }: ReplyComposerProps): ReactNode {
	const services = useServices();
	const [text, setText] = useState('');
	const hasText = text.trim() !== '';
	const errorMessage = describeLengthError(useFormatter(), text);
	useDiscardGuard({ hasUnsavedChanges: hasText, title: 'Discard this reply?' });

	const sendAction = useAsyncAction(async () => {
		await createReply(services, communityId, postId, text);
		services.adapters.haptics.playEffect('success');
		setText('');
	}, 'Couldn’t save your reply');

	return (
		<TextField
			label="Reply"
			isLabelHidden
			placeholder="Write a reply"
			hint="Every member can read it."
			errorMessage={errorMessage}
			multiline
			value={text}
			onChangeText={setText}
			trailing={
				<View className="self-end p-1">
					<IconButton
						variant="primary"
						icon={ArrowUp}
						accessibilityLabel="Send reply"
						isDisabled={!hasText || errorMessage !== undefined}
						onPress={sendAction.run}
					/>
				</View>
			}
		/>
	);
}
