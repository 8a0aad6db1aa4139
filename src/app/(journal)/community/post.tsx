import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { OwnPost } from '@/components/community/posts/own-post';
import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { getRowId } from '@/domain/community/community';
import { useJournal } from '@/hooks/use-journal';

export default function OwnPostScreen(): ReactNode {
	const { t } = useLingui();
	const { postId = '' } = useLocalSearchParams<{ postId?: string }>();
	const post = useJournal((state) => state.communityPosts.get(postId));
	const topic = useJournal(
		(state) =>
			post && state.communityTopics.get(getRowId(post.communityId, post.payload.topicId)),
	);
	const isOwn = useJournal((state) => state.identities.has(post?.authorKey ?? ''));
	if (!post || !topic || !isOwn) {
		return (
			<NotFoundScreen title={t`Post not found`} description={t`It may have been removed.`} />
		);
	}
	return <OwnPost post={post} topic={topic.snapshot} />;
}
