import { getInitials } from '@trade-service/domain';
import { radii, sizes, tones, type Tone } from '@trade-service/theme';
import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { useColors } from './theme.ts';

const AVATAR_TONES: Tone[] = ['info', 'warning', 'success', 'neutral'];

/** A person's initials, in a colour that stays the same for their name. */
export function Avatar({ name, isLarge = false }: { name: string; isLarge?: boolean }): ReactElement {
  const colors = useColors();
  const toneIndex = sumBy(name.split(''), (character) => character.charCodeAt(0)) % AVATAR_TONES.length;
  const { foreground, background } = tones[AVATAR_TONES[toneIndex] ?? 'neutral'];
  const size = isLarge ? 60 : sizes.tile;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Text variant={isLarge ? 'title' : 'secondaryStrong'} color={foreground} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
