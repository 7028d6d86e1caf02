import { formatShortAddress, formatTime, formatTimeRange, joinDetails } from '@trade-service/domain';
import { radii, sizes, spacing } from '@trade-service/theme';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBusiness } from '../../sync/account-context.ts';
import { Badge } from '../../ui/badge.tsx';
import { ButtonRow } from '../../ui/buttons/button-row.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import { DoubleTapGuard } from '../../ui/buttons/double-tap-guard.tsx';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useIsLargeText } from '../../ui/use-is-large-text.ts';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window.ts';
import { useContactActions } from '../clients/use-contact-actions.ts';
import { useExtraItemsAction } from '../extra-items/use-extra-items-action.ts';
import { useVisitActions } from '../jobs/visit-actions-context.ts';
import { getVisitBadge } from '../jobs/visit-badge.ts';
import type { VisitSummary } from '../jobs/visit-queries.ts';
import { useProgressActions } from '../jobs/visit-sheet.tsx';

export function NextVisitCard({ summary }: { summary: VisitSummary }): ReactElement {
  const { visit, job, client, location } = summary;
  const styles = useStyles();
  const { timezone } = useBusiness();
  // On a narrow phone the three buttons fit on one line only without their icons.
  const isNarrow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  const { openVisitSheet } = useVisitActions();
  const [nextStep, laterStep] = useProgressActions(summary);
  const { call, directions } = useContactActions(client, location);
  const extraItemsAction = useExtraItemsAction(summary);
  const openJob = (): void => router.push(`/jobs/${job.id}`);

  return (
    <View style={styles.card}>
      <Touchable onPress={openJob} style={styles.heading}>
        <View style={[styles.line, styles.timeLine]}>
          <Text variant="secondaryStrong" color="accent" style={styles.time}>
            {visit.startedAt
              ? `Now · started ${formatTime(visit.startedAt, timezone)}`
              : joinDetails(!isNarrow && !isLargeText && 'Next', formatTimeRange(visit, timezone))}
          </Text>
          <Badge label={getVisitBadge({ job, visit }).label} tone="brand" />
        </View>
        <Text variant="title" color="onBrand" numberOfLines={2}>
          {job.title}
        </Text>
      </Touchable>
      <View style={styles.line}>
        <View style={styles.growing}>
          <Text variant="bodyStrong" color="onBrand" numberOfLines={2}>
            {client.name}
          </Text>
          {location && (
            <Text variant="secondary" color="onBrandSecondary" numberOfLines={2}>
              {formatShortAddress(location.address)}
            </Text>
          )}
        </View>
        {call && <IconButton {...call} variant="onBrand" />}
        {directions && <IconButton {...directions} variant="onBrand" />}
      </View>
      {location?.accessNotes ? (
        <View style={styles.line}>
          <Icon glyph={KeyRound} color="onBrandSecondary" size={16} />
          <Text variant="secondary" color="onBrandSecondary" numberOfLines={3} style={styles.growing}>
            {location.accessNotes}
          </Text>
        </View>
      ) : null}
      {extraItemsAction && (
        <Touchable onPress={extraItemsAction.onPress} style={[styles.line, styles.extraItemsButton]}>
          <Icon glyph={extraItemsAction.icon} color="onBrand" />
          <Text variant="secondaryStrong" color="onBrand" numberOfLines={1} style={styles.growing}>
            {extraItemsAction.subtitle ?? extraItemsAction.label}
          </Text>
          <Icon glyph={ChevronRight} color="onBrandSecondary" size={18} />
        </Touchable>
      )}
      <View style={styles.buttons}>
        <DoubleTapGuard stepKey={`${visit.id} ${visit.state}`}>
          <ButtonRow>
            {nextStep && (
              <Button {...nextStep} icon={isNarrow ? undefined : nextStep.icon} variant="accent" shouldGrow />
            )}
            {laterStep && <Button {...laterStep} icon={isNarrow ? undefined : laterStep.icon} variant="onBrand" />}
            <Touchable aria-label="More actions" onPress={() => openVisitSheet(summary)} style={styles.moreButton}>
              <Icon glyph={Ellipsis} color="onBrand" />
            </Touchable>
          </ButtonRow>
        </DoubleTapGuard>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: 20, backgroundColor: colors.brandSurface },
  heading: { gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  timeLine: { flexWrap: 'wrap' },
  time: { flexGrow: 1, flexShrink: 1 },
  growing: { flex: 1 },
  buttons: { marginTop: spacing.sm },
  extraItemsButton: {
    minHeight: sizes.touchTarget,
    marginTop: spacing.xs,
    marginBottom: -spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.brandSurfaceRaised,
  },
  moreButton: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.button,
    borderRadius: radii.button,
    backgroundColor: colors.brandSurfaceRaised,
  },
}));
