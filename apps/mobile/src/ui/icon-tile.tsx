import { radii, sizes, tones, type Tone } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconGlyph } from './icon.tsx';
import { useColors } from './theme.ts';

export function IconTile({ icon, tone = 'neutral' }: { icon: IconGlyph; tone?: Tone }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors[tones[tone].background] }]}>
      <Icon glyph={icon} color={tone === 'neutral' ? 'text' : tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radii.field,
  },
});
