import { format } from 'date-fns/format';
import { set } from 'date-fns/set';
import { setDay } from 'date-fns/setDay';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { NotificationTarget, ReminderTrigger } from '@/adapters/notifications';

import { PanelSection } from './controls';
import type { SectionProps } from './panel-props';

function describeTrigger(trigger: ReminderTrigger): string {
	if (trigger.kind === 'once') return format(trigger.timestamp, 'EEE d MMM, H:mm');
	const time = set(0, { hours: trigger.hour, minutes: trigger.minute });
	if (trigger.kind === 'daily') return format(time, "'Daily', H:mm");
	return format(setDay(time, trigger.weekday), "EEEE's', H:mm");
}

export function NotificationSection({ phone, setAnswers }: SectionProps): ReactNode {
	const { notifications } = phone.adapters;
	const { shown, scheduled } = useStore(notifications.listStore);
	const rows = [
		...shown.map((content) => ({ ...content, status: 'Shown' })).reverse(),
		...scheduled.map((reminder) => ({
			...reminder,
			status: describeTrigger(reminder.trigger),
		})),
	];

	function tapNotification(target: NotificationTarget): void {
		setAnswers({ isForeground: true });
		notifications.emitTap(target);
	}

	return (
		<PanelSection title="Notifications">
			{rows.length === 0 && <p>None shown or scheduled.</p>}
			{rows.map(({ title, body, status, target }, index) => (
				<button
					key={index}
					className="panel-notification"
					onClick={() => tapNotification(target)}
				>
					<strong>{title}</strong>
					<small>{status}</small>
					<span>{body}</span>
				</button>
			))}
		</PanelSection>
	);
}
