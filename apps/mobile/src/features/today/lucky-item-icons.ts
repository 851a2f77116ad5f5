import type { LuckyItemId } from '@fsf/lore/lucky-items';
import AmphoraIcon from 'lucide-react-native/icons/amphora';
import AppleIcon from 'lucide-react-native/icons/apple';
import ArmchairIcon from 'lucide-react-native/icons/armchair';
import BellIcon from 'lucide-react-native/icons/bell';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import BoxIcon from 'lucide-react-native/icons/box';
import CherryIcon from 'lucide-react-native/icons/cherry';
import CitrusIcon from 'lucide-react-native/icons/citrus';
import CoffeeIcon from 'lucide-react-native/icons/coffee';
import CoinsIcon from 'lucide-react-native/icons/coins';
import CompassIcon from 'lucide-react-native/icons/compass';
import DropletIcon from 'lucide-react-native/icons/droplet';
import FishIcon from 'lucide-react-native/icons/fish';
import FlameIcon from 'lucide-react-native/icons/flame';
import FlowerIcon from 'lucide-react-native/icons/flower-2';
import GemIcon from 'lucide-react-native/icons/gem';
import GlassWaterIcon from 'lucide-react-native/icons/glass-water';
import GrapeIcon from 'lucide-react-native/icons/grape';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import ImageIcon from 'lucide-react-native/icons/image';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import LampIcon from 'lucide-react-native/icons/lamp';
import LeafIcon from 'lucide-react-native/icons/leaf';
import MailIcon from 'lucide-react-native/icons/mail';
import MapIcon from 'lucide-react-native/icons/map';
import MountainIcon from 'lucide-react-native/icons/mountain';
import MusicIcon from 'lucide-react-native/icons/music';
import NotebookIcon from 'lucide-react-native/icons/notebook';
import PaperclipIcon from 'lucide-react-native/icons/paperclip';
import PenToolIcon from 'lucide-react-native/icons/pen-tool';
import PencilIcon from 'lucide-react-native/icons/pencil';
import RibbonIcon from 'lucide-react-native/icons/ribbon';
import SailboatIcon from 'lucide-react-native/icons/sailboat';
import ShellIcon from 'lucide-react-native/icons/shell';
import ShirtIcon from 'lucide-react-native/icons/shirt';
import SoupIcon from 'lucide-react-native/icons/soup';
import SproutIcon from 'lucide-react-native/icons/sprout';
import UmbrellaIcon from 'lucide-react-native/icons/umbrella';
import WatchIcon from 'lucide-react-native/icons/watch';
import WheatIcon from 'lucide-react-native/icons/wheat';

import type { IconComponent } from '../../ui/icon';

export const LUCKY_ITEM_ICONS: Record<LuckyItemId, IconComponent> = {
  plant: SproutIcon,
  notebook: NotebookIcon,
  greenTea: CoffeeIcon,
  pencil: PencilIcon,
  flowers: FlowerIcon,
  apple: AppleIcon,
  paperback: BookOpenIcon,
  herbs: LeafIcon,
  candle: FlameIcon,
  lamp: LampIcon,
  redEnvelope: MailIcon,
  redFruit: CherryIcon,
  ribbon: RibbonIcon,
  photograph: ImageIcon,
  mandarin: CitrusIcon,
  sunnySeat: ArmchairIcon,
  pebble: MountainIcon,
  clayPot: AmphoraIcon,
  crystal: GemIcon,
  riceBowl: SoupIcon,
  map: MapIcon,
  bread: WheatIcon,
  box: BoxIcon,
  sandTimer: HourglassIcon,
  coins: CoinsIcon,
  key: KeyRoundIcon,
  bell: BellIcon,
  watch: WatchIcon,
  pen: PenToolIcon,
  shirt: ShirtIcon,
  paperclip: PaperclipIcon,
  compass: CompassIcon,
  water: GlassWaterIcon,
  umbrella: UmbrellaIcon,
  shell: ShellIcon,
  fish: FishIcon,
  ink: DropletIcon,
  music: MusicIcon,
  boat: SailboatIcon,
  grapes: GrapeIcon,
};
