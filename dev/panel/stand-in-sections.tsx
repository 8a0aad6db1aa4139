import type { ReactNode } from 'react';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { CheckboxRow, PanelSection, SelectRow, TextRow } from './controls';
import type { SectionProps } from './panel-props';
import { PREVIEW_LOCALES, type PreviewLocale } from '../stand-ins/locales';

const PERMISSION_OPTIONS = [
	['granted', 'Allowed'],
	['denied', 'Denied'],
] as const;
const CONFIRM_OPTIONS = [
	['confirmed', 'Succeeds'],
	['rejected', 'Fails'],
	['no-screen-lock', 'No screen lock'],
] as const;
const FONT_SCALE_OPTIONS = [
	[1, '100%'],
	[1.3, '130%'],
	[1.5, '150%'],
	[2, '200%'],
] as const;
const CLOCK_OFFSET_OPTIONS = [
	[0, 'Now'],
	[5 * MINUTE_MS, '5 minutes ahead'],
	[2 * HOUR_MS, '2 hours ahead'],
	[DAY_MS, '1 day ahead'],
	[8 * DAY_MS, '8 days ahead'],
	[15 * DAY_MS, '15 days ahead'],
	[-DAY_MS, '1 day behind'],
] as const;
const CONNECTION_OPTIONS = [
	['wifi', 'Wi-Fi'],
	['cellular', 'Mobile data'],
	['none', 'None'],
] as const;
const DISCOVERY_OPTIONS = [
	['working', 'Working'],
	['blocked', 'Blocked by router'],
	['permission-denied', 'Permission denied'],
] as const;

export function SystemSection({ answers, setAnswers, onRestart }: SectionProps): ReactNode {
	// A phone restarts its apps after a change of language or region.
	function changeLocale(locale: PreviewLocale): void {
		setAnswers({ locale });
		onRestart();
	}

	return (
		<PanelSection title="System">
			<SelectRow
				label="Face ID or PIN"
				value={answers.confirmResult}
				options={CONFIRM_OPTIONS}
				onChange={(confirmResult) => setAnswers({ confirmResult })}
			/>
			<SelectRow
				label="Locale"
				value={answers.locale}
				options={PREVIEW_LOCALES.map((locale) => [locale, locale])}
				onChange={changeLocale}
			/>
			<SelectRow
				label="Text size"
				value={answers.fontScale}
				options={FONT_SCALE_OPTIONS}
				onChange={(fontScale) => setAnswers({ fontScale })}
			/>
			<SelectRow
				label="Clock"
				value={answers.clockOffsetMs}
				options={CLOCK_OFFSET_OPTIONS}
				onChange={(clockOffsetMs) => setAnswers({ clockOffsetMs })}
			/>
			<CheckboxRow
				label="App is in the foreground"
				value={answers.isForeground}
				onChange={(isForeground) => setAnswers({ isForeground })}
			/>
		</PanelSection>
	);
}

export function PermissionSection({ answers, setAnswers }: SectionProps): ReactNode {
	return (
		<PanelSection title="Permissions">
			<SelectRow
				label="Camera"
				value={answers.cameraPermission}
				options={PERMISSION_OPTIONS}
				onChange={(cameraPermission) => setAnswers({ cameraPermission })}
			/>
			<SelectRow
				label="Photos"
				value={answers.photoPermission}
				options={PERMISSION_OPTIONS}
				onChange={(photoPermission) => setAnswers({ photoPermission })}
			/>
			<SelectRow
				label="Notifications"
				value={answers.notificationPermission}
				options={[['undetermined', 'Not asked yet'], ...PERMISSION_OPTIONS]}
				onChange={(notificationPermission) => setAnswers({ notificationPermission })}
			/>
			{answers.notificationPermission === 'undetermined' && (
				<SelectRow
					label="When asked"
					value={answers.notificationPromptResult}
					options={PERMISSION_OPTIONS}
					onChange={(result) => setAnswers({ notificationPromptResult: result })}
				/>
			)}
		</PanelSection>
	);
}

export function InputSection({ answers, setAnswers }: SectionProps): ReactNode {
	return (
		<PanelSection title="Camera and clipboard">
			<TextRow
				label="QR code in view"
				value={answers.qrText}
				onChange={(qrText) => setAnswers({ qrText })}
			/>
			<TextRow
				label="Clipboard"
				value={answers.clipboardText}
				onChange={(clipboardText) => setAnswers({ clipboardText })}
			/>
			<CheckboxRow
				label="Camera fails"
				value={answers.isCameraFailing}
				onChange={(isCameraFailing) => setAnswers({ isCameraFailing })}
			/>
		</PanelSection>
	);
}

export function StorageSection({ phone, answers, setAnswers, onRestart }: SectionProps): ReactNode {
	async function restartAfterChange(change: Promise<void>): Promise<void> {
		await change;
		onRestart();
	}

	return (
		<PanelSection title="Storage">
			<CheckboxRow
				label="Writes fail"
				value={answers.isStorageWriteFailing}
				onChange={(isStorageWriteFailing) => setAnswers({ isStorageWriteFailing })}
			/>
			<CheckboxRow
				label="Disk is full"
				value={answers.isDiskFull}
				onChange={(isDiskFull) => setAnswers({ isDiskFull })}
			/>
			<div className="panel-actions">
				<button onClick={() => void restartAfterChange(phone.damageStore())}>
					Damage the store
				</button>
				<button onClick={() => void restartAfterChange(phone.deleteDatabaseKey())}>
					Lose the key
				</button>
			</div>
		</PanelSection>
	);
}

export function NetworkSection({ answers, setAnswers }: SectionProps): ReactNode {
	return (
		<PanelSection title="Network">
			<SelectRow
				label="Connection"
				value={answers.connectionType}
				options={CONNECTION_OPTIONS}
				onChange={(connectionType) => setAnswers({ connectionType })}
			/>
			<SelectRow
				label="Nearby discovery"
				value={answers.discoveryMode}
				options={DISCOVERY_OPTIONS}
				onChange={(discoveryMode) => setAnswers({ discoveryMode })}
			/>
		</PanelSection>
	);
}
