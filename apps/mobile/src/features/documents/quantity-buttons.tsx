import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/buttons/icon-button.tsx';

interface QuantityButtonsProps {
  /** The item's description, for the buttons' labels. */
  description: string;
  onChange: (difference: number) => void;
}

export function QuantityButtons({ description, onChange }: QuantityButtonsProps): ReactElement {
  return (
    <View style={styles.buttons}>
      <IconButton label={`One less ${description}`} icon={CircleMinus} onPress={() => onChange(-1)} />
      <IconButton label={`One more ${description}`} icon={CirclePlus} onPress={() => onChange(1)} />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
