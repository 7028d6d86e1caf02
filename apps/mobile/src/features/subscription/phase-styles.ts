import type { SubscriptionPhase } from '@trade-service/domain';
import type { Tone } from '@trade-service/theme';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { IconGlyph } from '../../ui/icon.tsx';

export const phaseStyles: Record<SubscriptionPhase, { icon: IconGlyph; tone: Tone }> = {
  trial: { icon: Sparkles, tone: 'info' },
  active: { icon: BadgeCheck, tone: 'success' },
  pastDue: { icon: CreditCard, tone: 'danger' },
  cancelling: { icon: CalendarX, tone: 'warning' },
  expired: { icon: Lock, tone: 'warning' },
};
