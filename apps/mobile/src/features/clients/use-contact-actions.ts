import type { Client, Location } from '@trade-service/domain';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { Linking, Platform } from 'react-native';
import type { Action } from '../../ui/buttons/quick-actions.tsx';
import type { IconGlyph } from '../../ui/icon.tsx';
import { useAction } from '../../ui/use-action.ts';

const DIRECTIONS_URL =
  Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'https://www.google.com/maps/dir/?api=1&destination=';

/** Each action is false when the client lacks the detail that it needs. */
export function useContactActions(
  { phone, email }: Client,
  location: Location | null,
): Record<'call' | 'text' | 'email' | 'directions', Action | false> {
  const openUrl = useAction((url: string) => Linking.openURL(url));
  const buildAction = (label: string, icon: IconGlyph, url: string): Action => ({
    label,
    icon,
    onPress: () => openUrl.run(url),
  });
  return {
    call: phone !== null && buildAction('Call', Phone, `tel:${phone}`),
    text: phone !== null && buildAction('Text', MessageSquare, `sms:${phone}`),
    email: email !== null && buildAction('Email', Mail, `mailto:${email}`),
    directions:
      location !== null && buildAction('Directions', Navigation, DIRECTIONS_URL + encodeURIComponent(location.address)),
  };
}
