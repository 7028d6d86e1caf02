import { radii, sizes } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';

interface DayToggleProps {
  text: string;
  accessibleName: string;
  isChecked: boolean;
  isMuted?: boolean;
  onPress: () => void;
}

/** One of a row of seven days that can be turned on and off. */
export function DayToggle({ text, accessibleName, isChecked, isMuted, onPress }: DayToggleProps): ReactElement {
  const styles = useStyles();
  const uncheckedColor = isMuted ? 'textSecondary' : 'text';
  return (
    <Touchable
      role="checkbox"
      aria-label={accessibleName}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.disc, isChecked && styles.checkedDisc]}>
        <Text
          variant={isMuted ? 'secondary' : 'secondaryStrong'}
          color={isChecked ? 'onPrimary' : uncheckedColor}
          maxFontSizeMultiplier={1.4}
        >
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: sizes.touchTarget },
  disc: { alignItems: 'center', justifyContent: 'center', width: 36, height: 36, borderRadius: radii.round },
  checkedDisc: { backgroundColor: colors.primary },
}));
