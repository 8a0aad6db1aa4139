import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Baby from 'lucide-react-native/icons/baby';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Car from 'lucide-react-native/icons/car';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Coffee from 'lucide-react-native/icons/coffee';
import Droplet from 'lucide-react-native/icons/droplet';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import Fish from 'lucide-react-native/icons/fish';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import GlassWater from 'lucide-react-native/icons/glass-water';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import Mountain from 'lucide-react-native/icons/mountain';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pill from 'lucide-react-native/icons/pill';
import Ruler from 'lucide-react-native/icons/ruler';
import Scale from 'lucide-react-native/icons/scale';
import Sprout from 'lucide-react-native/icons/sprout';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Timer from 'lucide-react-native/icons/timer';
import Utensils from 'lucide-react-native/icons/utensils';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Wheat from 'lucide-react-native/icons/wheat';
import Zap from 'lucide-react-native/icons/zap';

import type { TopicIconName } from '@tare/protocol/topic-appearance';

export const TOPIC_GLYPHS: Readonly<Record<TopicIconName, LucideIcon>> = {
	ruler: Ruler,
	coffee: Coffee,
	droplet: Droplet,
	footprints: Footprints,
	dumbbell: Dumbbell,
	utensils: Utensils,
	scale: Scale,
	'heart-pulse': HeartPulse,
	sprout: Sprout,
	fish: Fish,
	moon: Moon,
	thermometer: Thermometer,
	bike: Bike,
	timer: Timer,
	flask: FlaskConical,
	pill: Pill,
	baby: Baby,
	paw: PawPrint,
	car: Car,
	zap: Zap,
	'cloud-rain': CloudRain,
	wheat: Wheat,
	book: BookOpen,
	mountain: Mountain,
	'glass-water': GlassWater,
	check: CircleCheck,
	smile: Smile,
	activity: Activity,
	gauge: Gauge,
	waves: Waves,
};
