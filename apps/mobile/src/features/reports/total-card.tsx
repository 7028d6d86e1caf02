import { formatMoney } from '@trade-service/domain';
import { radii, spacing } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';

interface TotalCardProps {
  label: string;
  /** Null while the list loads. */
  amountCents: number | null;
  detail: string;
}

/** The sum of the list below it. */
export function TotalCard({ label, amountCents, detail }: TotalCardProps): ReactElement {
  return (
    <View accessible style={useStyles().card}>
      <Text variant="secondary" color="onBrandSecondary">
        {label}
      </Text>
      <Text variant="largeTitle" color="onBrand" isNumeric numberOfLines={1} adjustsFontSizeToFit>
        {amountCents === null ? '—' : formatMoney(amountCents)}
      </Text>
      <Text variant="secondary" color="onBrandSecondary">
        {detail}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.brandSurface },
}));
