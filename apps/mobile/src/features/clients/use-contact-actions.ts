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

/** Each action is false when the person lacks the detail that it needs. `onContact` follows a call, text or email. */
export function useContactActions(
  { phone, email }: Pick<Client, 'phone' | 'email'>,
  location: Pick<Location, 'address'> | null,
  onContact?: () => Promise<void>,
): Record<'call' | 'text' | 'email' | 'directions', Action | false> {
  const openDirections = useAction((address: string) => Linking.openURL(DIRECTIONS_URL + encodeURIComponent(address)));
  const contactPerson = useAction(async (url: string) => {
    await Linking.openURL(url);
    await onContact?.();
  });
  const buildAction = (label: string, icon: IconGlyph, url: string): Action => ({
    label,
    icon,
    onPress: () => contactPerson.run(url),
  });
  return {
    call: phone !== null && buildAction('Call', Phone, `tel:${phone}`),
    text: phone !== null && buildAction('Text', MessageSquare, `sms:${phone}`),
    email: email !== null && buildAction('Email', Mail, `mailto:${email}`),
    directions: location !== null && {
      label: 'Directions',
      icon: Navigation,
      onPress: () => openDirections.run(location.address),
    },
  };
}
