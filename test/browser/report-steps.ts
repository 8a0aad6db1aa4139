import { HOUR_MS } from '@/domain/time';

import { pressButton } from './page-controls';
import type { Phone } from './phone';
import { openTemplateTopic } from './topic-steps';

/** Opens the report of two blood pressure readings a day, with a target and a few notes. */
export async function openPressureReport(phone: Phone, entryCount: number): Promise<void> {
	const rows = Array.from({ length: entryCount }, (_row, index) => {
		const isMorning = index % 2 === 1;
		const time = new Date(Date.parse('2027-01-08T19:20Z') - index * 12 * HOUR_MS);
		const Systolic =
			(isMorning ? 134 : 121) + ((index * 7) % 11) + Math.round(6 * Math.sin(index / 90));
		const values = { Systolic, Diastolic: 76 + ((index * 5) % 13), Pulse: 60 + (index % 9) };
		return [time.toISOString(), isMorning ? { ...values, Medication: true } : values] as const;
	});
	await openTemplateTopic(phone, 'Blood pressure', rows);
	await phone.evaluateInJournal((journal) =>
		journal.commitTransaction((transaction) => {
			const [topic] = transaction.state.topics.values();
			transaction.putRow('helpers', {
				id: transaction.createUuid(),
				kind: 'target',
				topicId: topic.id,
				fieldId: topic.fields[0].id,
				period: 'entry',
				min: 110,
				max: 130,
				hasAlert: false,
				createdAt: 0,
				updatedAt: 0,
			});
			for (const entry of transaction.state.entryList.getNewest(2)) {
				transaction.putRow('entries', {
					...entry,
					rawText: 'Left arm, <5 min after the stairs.',
				});
			}
		}),
	);
	await pressButton(phone.page, 'Print or share a report');
}
