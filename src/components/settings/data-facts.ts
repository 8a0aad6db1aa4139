import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Copy from 'lucide-react-native/icons/copy';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import Hand from 'lucide-react-native/icons/hand';
import ImageIcon from 'lucide-react-native/icons/image';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import ScanText from 'lucide-react-native/icons/scan-text';
import Server from 'lucide-react-native/icons/server';
import Siren from 'lucide-react-native/icons/siren';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash from 'lucide-react-native/icons/trash';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';

interface DataFact {
	readonly icon: LucideIcon;
	readonly title: string;
	readonly description: string;
}

export const DATA_FACTS_BY_SECTION: Readonly<Record<string, readonly DataFact[]>> = {
	'On your phone': [
		{
			icon: Smartphone,
			title: 'Everything stays on this phone',
			description:
				'Your journal is stored here, encrypted. An entry is shared only when you choose.',
		},
		{
			icon: WifiOff,
			title: 'It works offline',
			description: 'Notes and screenshots are read on the phone itself.',
		},
		{
			icon: KeyRound,
			title: 'No server account',
			description:
				'Your account is a private key made on this phone, with no e-mail or password.',
		},
		{
			icon: EyeOff,
			title: 'No ads or tracking',
			description:
				'Nothing is uploaded in the background. There are no ads, no analytics and no advertising identifier.',
		},
		{
			icon: Hand,
			title: 'Never collected, never sold',
			description:
				'Tare has no central server. Your data is not collected anywhere and is not sold.',
		},
	],
	'When you share': [
		{
			icon: Lock,
			title: 'Only me or Public',
			description:
				'An Only me entry stays on this phone. A Public one goes only to the people you pick.',
		},
		{
			icon: UsersRound,
			title: 'A topic can be kept together',
			description:
				'Once you both agree, its new entries start as Public for that person. Theirs count in your topic, but are never passed on, posted or put in your backup.',
		},
		{
			icon: Wifi,
			title: 'Nearby is direct',
			description:
				'It goes straight to a paired phone on the same Wi-Fi, over an encrypted connection.',
		},
		{
			icon: Server,
			title: 'A community runs its own service',
			description:
				'None is built in. You join by invitation, and Tare connects only after you confirm. Its organiser can see posts and replies, but not your messages or answers.',
		},
		{
			icon: ImageIcon,
			title: 'Community photos travel by link',
			description: 'Anyone holding the link to a photo in a post can fetch it.',
		},
		{
			icon: Copy,
			title: 'Sent copies remain',
			description:
				'Deleting can’t reach copies already held by other people or by a community service.',
		},
	],
	'Your control': [
		{
			icon: FingerprintPattern,
			title: 'Exports and deletions need you',
			description: 'They are confirmed with your fingerprint, face or PIN.',
		},
		{
			icon: Archive,
			title: 'Backups are yours to keep',
			description:
				'Tare is left out of cloud backups. Save or share a readable backup of your topics, entries and the messages you wrote, and restore it on a new phone.',
		},
		{
			icon: FolderLock,
			title: 'Automatic backup is encrypted',
			description:
				'If you turn it on, Tare writes copies to a folder you choose, and only your recovery code opens them. Tare uploads nothing itself; your own cloud drive may.',
		},
		{
			icon: Link,
			title: 'Links only fill in an entry',
			description:
				'A shortcut or NFC tag can open tare://entry/new?topic=Weight&note=82.5. Nothing is saved or sent until you say so.',
		},
		{
			icon: Trash,
			title: 'Deleting your account',
			description:
				'It erases all of Tare’s data on this phone. Exported files and automatic copies remain.',
		},
	],
	Limits: [
		{
			icon: Stethoscope,
			title: 'No medical advice',
			description: 'Tare gives no diagnosis, treatment or medical advice.',
		},
		{
			icon: Siren,
			title: 'Not a safety device',
			description: 'It is not a replacement for safety devices or alarms.',
		},
		{
			icon: ScanText,
			title: 'Text recognition',
			description:
				'Screenshots are read by Apple Vision on iPhone. On Android, Google ML Kit reads screenshots and QR codes; Tare removes the part of it that reports usage to Google.',
		},
	],
};
