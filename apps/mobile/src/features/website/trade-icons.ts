import type { Trade } from '@trade-service/domain';
import BugOff from 'lucide-react-native/icons/bug-off';
import Droplets from 'lucide-react-native/icons/droplets';
import KeyRound from 'lucide-react-native/icons/key-round';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import type { IconGlyph } from '../../ui/icon.tsx';

export const tradeIcons: Record<Trade, IconGlyph> = {
  plumbing: Droplets,
  electrical: Zap,
  cleaning: Sparkles,
  landscaping: Sprout,
  pest_control: BugOff,
  pool_service: WavesLadder,
  locksmithing: KeyRound,
  appliance_repair: WashingMachine,
  other: Wrench,
};
