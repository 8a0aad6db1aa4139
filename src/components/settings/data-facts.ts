import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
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

import type { TitledMessage } from '@/components/ui/titled-message';

interface DataFact extends TitledMessage {
	readonly icon: LucideIcon;
}

interface DataFactSection {
	readonly title: MessageDescriptor;
	readonly facts: readonly DataFact[];
}

export const DATA_FACT_SECTIONS: readonly DataFactSection[] = [
	{
		title: msg`On your phone`,
		facts: [
			{
				icon: Smartphone,
				title: msg`Everything stays on this phone`,
				description: msg`Your journal is stored here, encrypted. An entry is shared only when you choose.`,
			},
			{
				icon: WifiOff,
				title: msg`It works offline`,
				description: msg`Notes and screenshots are read on the phone itself.`,
			},
			{
				icon: KeyRound,
				title: msg`No server account`,
				description: msg`Your account is a private key made on this phone, with no e-mail or password.`,
			},
			{
				icon: EyeOff,
				title: msg`No ads or tracking`,
				description: msg`Nothing is uploaded in the background. There are no ads, no analytics and no advertising identifier.`,
			},
			{
				icon: Hand,
				title: msg`Never collected, never sold`,
				description: msg`Tare has no central server. Your data is not collected anywhere and is not sold.`,
			},
		],
	},
	{
		title: msg`When you share`,
		facts: [
			{
				icon: Lock,
				title: msg`Only me or Public`,
				description: msg`An Only me entry stays on this phone. A Public one goes only to the people you pick.`,
			},
			{
				icon: UsersRound,
				title: msg`A topic can be kept together`,
				description: msg`Once you both agree, its new entries start as Public for that person. Theirs count in your topic, but are never passed on, posted or put in your backup.`,
			},
			{
				icon: Wifi,
				title: msg`Nearby is direct`,
				description: msg`It goes straight to a paired phone on the same Wi-Fi, over an encrypted connection.`,
			},
			{
				icon: Server,
				title: msg`A community runs its own service`,
				description: msg`None is built in. You join by invitation, and Tare connects only after you confirm. Its organiser can see posts and replies, but not your messages or answers.`,
			},
			{
				icon: ImageIcon,
				title: msg`Community photos travel by link`,
				description: msg`Anyone holding the link to a photo in a post can fetch it.`,
			},
			{
				icon: Copy,
				title: msg`Sent copies remain`,
				description: msg`Deleting can’t reach copies already held by other people or by a community service.`,
			},
		],
	},
	{
		title: msg`Your control`,
		facts: [
			{
				icon: FingerprintPattern,
				title: msg`Exports and deletions need you`,
				description: msg`They are confirmed with your fingerprint, face or PIN.`,
			},
			{
				icon: Archive,
				title: msg`Backups are yours to keep`,
				description: msg`Tare is left out of cloud backups. Save or share a readable backup of your topics, entries and the messages you wrote, and restore it on a new phone.`,
			},
			{
				icon: FolderLock,
				title: msg`Automatic backup is encrypted`,
				description: msg`If you turn it on, Tare writes copies to a folder you choose, and only your recovery code opens them. Tare uploads nothing itself; your own cloud drive may.`,
			},
			{
				icon: Link,
				title: msg`Links only fill in an entry`,
				description: msg`A shortcut or NFC tag can open tare://entry/new?topic=Weight&note=82.5. Nothing is saved or sent until you say so.`,
			},
			{
				icon: Trash,
				title: msg`Deleting your account`,
				description: msg`It erases all of Tare’s data on this phone. Exported files and automatic copies remain.`,
			},
		],
	},
	{
		title: msg({ message: 'Limits', context: 'What Tare cannot do' }),
		facts: [
			{
				icon: Stethoscope,
				title: msg`No medical advice`,
				description: msg`Tare gives no diagnosis, treatment or medical advice.`,
			},
			{
				icon: Siren,
				title: msg`Not a safety device`,
				description: msg`It is not a replacement for safety devices or alarms.`,
			},
			{
				icon: ScanText,
				title: msg`Text recognition`,
				description: msg`Screenshots are read by Apple Vision on iPhone. On Android, Google ML Kit reads screenshots and QR codes; Tare removes the part of it that reports usage to Google.`,
			},
		],
	},
];
