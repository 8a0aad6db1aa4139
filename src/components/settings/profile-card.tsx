import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';

import { Avatar } from '@/components/messages/avatar';
import { DisplayNameField } from '@/components/onboarding/display-name-field';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { validateName } from '@/domain/validate-topic';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useJournal } from '@/hooks/use-journal';
import { setDisplayName } from '@/services/identity-service';
import { getIdentity } from '@/stores/selectors';

interface DisplayNameFormProps {
	readonly savedName: string;
	readonly onSaved: () => void;
}

function DisplayNameForm({ savedName, onSaved }: DisplayNameFormProps): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const [name, setName] = useState(savedName);
	const saveAction = useAsyncAction(
		async () => {
			if (validateName(name)) return;
			await setDisplayName(services, name);
			onSaved();
		},
		t`Couldn’t save your name`,
	);

	return (
		<>
			<DisplayNameField
				isSubmitted
				value={name}
				onChangeText={setName}
				onSubmit={saveAction.run}
			/>
			<Button label={t`Save`} isPending={saveAction.isPending} onPress={saveAction.run} />
		</>
	);
}

export function ProfileCard(): ReactNode {
	const { t } = useLingui();
	const { id, displayName } = useJournal(getIdentity);
	const [isEditing, setIsEditing] = useState(false);
	return (
		<>
			<ListGroup>
				<ListRow
					leading={<Avatar name={displayName} colorKey={id} />}
					title={displayName}
					description={t`Display name`}
					onPress={() => setIsEditing(true)}
				/>
			</ListGroup>
			<Sheet title={t`Your name`} isOpen={isEditing} onClose={() => setIsEditing(false)}>
				<DisplayNameForm savedName={displayName} onSaved={() => setIsEditing(false)} />
			</Sheet>
		</>
	);
}
