import type { Website } from '@trade-service/domain';
import { radii, spacing, websiteAccentColors } from '@trade-service/theme';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useBusiness } from '../../sync/account-context.ts';
import { Badge } from '../../ui/badge.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { TextModal } from './text-modal.tsx';
import { tradeIcons } from './trade-icons.ts';
import { formatUrl, getWebsiteBadge } from './website-wording.ts';

/** The top of the draft in its own colours, over the website's status and address. */
export function SiteCard({ website, liveUrl }: { website: Website; liveUrl: string | null }): ReactElement {
  const styles = useStyles();
  const { name } = useBusiness();
  const [isEditing, setIsEditing] = useState(false);
  const { brand, highlight, onBrandSecondary } = websiteAccentColors[website.accent];
  const Glyph = tradeIcons[website.trade];

  return (
    <View style={styles.card}>
      <Touchable
        aria-label={`Edit headline: ${website.headline}`}
        onPress={() => setIsEditing(true)}
        style={[styles.hero, { backgroundColor: brand }]}
      >
        <View style={styles.nameLine}>
          <Glyph color={highlight} size={20} />
          <Text variant="secondaryStrong" color="onBrand" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Icon glyph={Pencil} color="onBrand" size={18} />
        </View>
        <Text variant="title" color="onBrand">
          {website.headline}
        </Text>
        {website.tagline !== '' && (
          <Text variant="secondary" numberOfLines={3} style={{ color: onBrandSecondary }}>
            {website.tagline}
          </Text>
        )}
      </Touchable>
      <View style={styles.statusLine}>
        <Badge {...getWebsiteBadge(website)} />
        <Text variant="secondary" color="textSecondary" selectable style={styles.address}>
          {liveUrl === null ? 'Only you can see it' : formatUrl(liveUrl)}
        </Text>
      </View>
      {isEditing && <TextModal website={website} onClose={() => setIsEditing(false)} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { borderRadius: radii.card, backgroundColor: colors.surface, overflow: 'hidden' },
  hero: { gap: spacing.xs, padding: spacing.lg, paddingBottom: 20 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.lg },
  name: { flex: 1 },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  address: { flexShrink: 1 },
}));
