import { radii, sizes, spacing } from '@trade-service/theme';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { IconButton } from '../buttons/icon-button.tsx';
import { fontFamilies } from '../fonts.ts';
import { Icon } from '../icon.tsx';
import { MAX_FONT_SCALE } from '../text.tsx';
import { createStyles, useColors } from '../theme.ts';
import { useIsLargeText } from '../use-is-large-text.ts';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const placeholder = useIsLargeText() ? 'Search' : label;
  return (
    <View style={styles.box}>
      <Icon glyph={Search} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton label="Clear search" icon={X} onPress={() => inputProps.onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.text,
    fontFamily: fontFamilies[400],
    fontSize: 16,
  },
}));
