import type { Business } from '@trade-service/domain';
import Landmark from 'lucide-react-native/icons/landmark';
import type { Action } from '../../ui/buttons/quick-actions.tsx';

/** Offered before an invoice is sent with no way to pay it, because its PDF is frozen from then on. */
export function getBankDetailsAction({ bankAccount, payId }: Business, onPress: () => void): Action | false {
  if (bankAccount || payId) return false;
  return {
    label: 'Add bank details first',
    subtitle: 'So they can pay by transfer',
    icon: Landmark,
    onPress,
  };
}
