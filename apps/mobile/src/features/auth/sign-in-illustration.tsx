import { radii, spacing } from '@trade-service/theme';
import BadgeDollarSign from 'lucide-react-native/icons/badge-dollar-sign';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { createStyles } from '../../ui/theme.ts';

// On a shorter phone the cards would be cut off by the buttons.
const MIN_WINDOW_HEIGHT = 740;

/** Three tilted cards that show a job's path from quote to payment. */
export function SignInIllustration(): ReactElement | null {
  const styles = useStyles();
  if (useWindowDimensions().height < MIN_WINDOW_HEIGHT) return null;
  return (
    <View aria-hidden style={styles.stack}>
      <View style={[styles.card, styles.firstCard]}>
        <Row
          leading={<IconTile icon={FileCheck} tone="success" />}
          title="Quote accepted"
          subtitle="Hot water replacement"
        />
      </View>
      <View style={[styles.card, styles.secondCard]}>
        <Row
          leading={<IconTile icon={CalendarCheck} tone="info" />}
          title="Job booked"
          subtitle="Tuesday at 10:00 am"
        />
      </View>
      <View style={[styles.card, styles.thirdCard]}>
        <Row
          leading={<IconTile icon={BadgeDollarSign} tone="warning" />}
          title="$1,798.50 paid"
          subtitle="Tax Invoice INV-0142"
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  stack: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  card: {
    width: '90%',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: '0 8px 20px rgba(0, 0, 0, 0.25)',
  },
  firstCard: { transform: [{ rotate: '-2deg' }] },
  secondCard: { alignSelf: 'flex-end', transform: [{ rotate: '1.5deg' }] },
  thirdCard: { transform: [{ rotate: '-1deg' }] },
}));
