import { useLingui } from '@lingui/react/macro';
import { formatISO } from 'date-fns/formatISO';
import { subDays } from 'date-fns/subDays';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Layers from 'lucide-react-native/icons/layers';
import { type ReactNode, useState } from 'react';

import { PageTitle } from '@/components/layout/page-title';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { TopBar } from '@/components/layout/top-bar';
import { describeLengthError } from '@/components/sharing/sharing-text';
import { Button } from '@/components/ui/button';
import { DateRow } from '@/components/ui/date-time-control';
import { ListGroup } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { SelectRow } from '@/components/ui/select-row';
import { StateMessage } from '@/components/ui/state-message';
import { TextField } from '@/components/ui/text-field';
import { getVisibleFields } from '@/domain/columns';
import type { Community } from '@/domain/community/community';
import { getCommunityHref, getRequestHref } from '@/hooks/community/community-hrefs';
import { useCommunityTopics, useJoinedTopics } from '@/hooks/community/use-joined-topics';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFormatter } from '@/hooks/use-formatter';
import { createRequest, type RequestInput } from '@/services/community/request-service';

const DEFAULT_RANGE_DAY_COUNT = 30;

function createInitialInput(currentTime: number, topicId = ''): Required<RequestInput> {
	return {
		topicId,
		fieldId: '',
		from: formatISO(subDays(currentTime, DEFAULT_RANGE_DAY_COUNT), { representation: 'date' }),
		to: formatISO(currentTime, { representation: 'date' }),
		note: '',
	};
}

interface RequestFormProps {
	readonly community: Community;
}

export function RequestForm({ community }: RequestFormProps): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const topics = useCommunityTopics(community.id);
	const defaultTopic = useJoinedTopics(community.id)[0]?.communityTopic ?? topics[0];
	const [initialInput] = useState(() =>
		createInitialInput(services.adapters.clock.getTime(), defaultTopic?.recordId),
	);
	const [input, setInput] = useState(initialInput);
	const markSaved = useDiscardGuard({
		hasUnsavedChanges: input !== initialInput,
		title: t`Discard this request?`,
	});
	const noteError = describeLengthError(useFormatter(), input.note);
	const isRangeReversed = input.from > input.to;

	const topic = topics.find(({ recordId }) => recordId === input.topicId) ?? defaultTopic;
	const fields = topic ? getVisibleFields(topic.snapshot) : [];
	const field = fields.find(({ id }) => id === input.fieldId) ?? fields[0];

	const sendAction = useAsyncAction(
		async (topicId: string, fieldId: string) => {
			const requestId = await createRequest(services, community.id, {
				...input,
				topicId,
				fieldId,
			});
			services.adapters.haptics.playEffect('success');
			markSaved();
			router.replace(getRequestHref(requestId));
		},
		t`Couldn’t save your request`,
	);

	if (!topic || !field) {
		return (
			<Screen>
				<TopBar isEditor />
				<ScrollBody>
					<StateMessage
						icon={Layers}
						title={t`No topics to ask about`}
						description={t`A request names one of the community’s topics.`}
					>
						<Button
							label={t`Add a topic`}
							onPress={() =>
								router.dismissTo(getCommunityHref(community.id, 'topics'))
							}
						/>
					</StateMessage>
				</ScrollBody>
			</Screen>
		);
	}
	return (
		<Screen>
			<TopBar isEditor />
			<ScrollBody
				footer={
					<Button
						label={t`Send request`}
						isDisabled={isRangeReversed || noteError !== undefined}
						isPending={sendAction.isPending}
						onPress={() => sendAction.run(topic.recordId, field.id)}
					/>
				}
			>
				<PageTitle
					title={t`Ask for data`}
					subtitle={t`Every member sees the request for 14 days. Only you see the answers.`}
				/>
				<ListGroup>
					<SelectRow
						title={t`Topic`}
						options={topics.map(({ recordId, snapshot }) => ({
							value: recordId,
							title: snapshot.name,
						}))}
						selectedValue={topic.recordId}
						onSelect={(topicId) => setInput({ ...input, topicId })}
					/>
					<SelectRow
						title={t`Field`}
						options={fields.map(({ id, name }) => ({ value: id, title: name }))}
						selectedValue={field.id}
						onSelect={(fieldId) => setInput({ ...input, fieldId })}
					/>
					<DateRow
						title={t({ message: 'From', context: 'First day of a date range' })}
						date={input.from}
						onChange={(from) => setInput({ ...input, from })}
					/>
					<DateRow
						title={t({ message: 'To', context: 'Last day of a date range' })}
						date={input.to}
						onChange={(to) => setInput({ ...input, to })}
					/>
				</ListGroup>
				{isRangeReversed && (
					<Notice
						icon={CircleAlert}
						isError
					>{t`The first day can’t be after the last.`}</Notice>
				)}
				<TextField
					label={t`Note`}
					placeholder={t`What is it for? (optional)`}
					multiline
					errorMessage={noteError}
					value={input.note}
					onChangeText={(note) => setInput({ ...input, note })}
				/>
			</ScrollBody>
		</Screen>
	);
}
