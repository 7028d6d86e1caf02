import { radii, sizes, spacing } from '@trade-service/theme';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../sync/account-context.ts';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { formatCount } from '../../ui/format-count.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { useOfferUndo } from '../../ui/overlays/snackbar.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { useAction } from '../../ui/use-action.ts';
import type { GettingStartedProgress } from './getting-started-queries.ts';
import { useGettingStartedSteps, type GettingStartedStep } from './use-getting-started-steps.ts';

const TITLE = 'Getting started';

interface GettingStartedCardProps {
  progress: GettingStartedProgress;
  /** Uses the brand colours, which a screen gives to one card only. */
  isProminent: boolean;
}

export function GettingStartedCard({ progress, isProminent }: GettingStartedCardProps): ReactElement {
  const styles = useStyles();
  const steps = useGettingStartedSteps(progress);
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  const nextStep = steps.find(({ isDone }) => !isDone);
  const hideCard = useHideCard();

  return (
    <View style={styles.card}>
      <View style={[styles.header, isProminent && styles.prominentHeader]}>
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            <Text variant="secondaryStrong" color={isProminent ? 'accent' : 'primary'} role="heading">
              {TITLE}
            </Text>
            <Text variant="title" color={isProminent ? 'onBrand' : 'text'}>
              {formatCount(steps.length - doneCount, 'step')} to go
            </Text>
          </View>
          <IconButton
            label="Hide Getting started"
            icon={X}
            variant={isProminent ? 'onBrand' : 'surface'}
            onPress={hideCard}
          />
        </View>
        <View
          accessible
          role="progressbar"
          aria-label={TITLE}
          aria-valuemin={0}
          aria-valuemax={steps.length}
          aria-valuenow={doneCount}
          style={styles.segments}
        >
          {steps.map(({ title }, index) => (
            <View
              key={title}
              style={[
                styles.segment,
                isProminent && styles.prominentSegment,
                index < doneCount && (isProminent ? styles.prominentDoneSegment : styles.doneSegment),
              ]}
            />
          ))}
        </View>
      </View>
      <Card>
        {steps.map((step) => (
          <StepRow key={step.title} step={step} isHighlighted={isProminent && step === nextStep} />
        ))}
      </Card>
    </View>
  );
}

function StepRow({ step, isHighlighted }: { step: GettingStartedStep; isHighlighted: boolean }): ReactElement {
  const styles = useStyles();
  const { isDone, title, subtitle, doneTitle, icon, tone, onPress } = step;
  if (!isDone) {
    const arrow = (
      <View style={styles.arrow}>
        <Icon glyph={ArrowRight} color="onAccent" size={18} />
      </View>
    );
    return (
      <Row
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={subtitle}
        trailing={isHighlighted ? arrow : undefined}
        lineCount={0}
        onPress={onPress}
      />
    );
  }
  const checkMark = (
    <View style={styles.checkMark}>
      <Icon glyph={Check} color="onPrimary" size={16} />
    </View>
  );
  return <Row leading={checkMark} title={doneTitle} titleColor="textSecondary" lineCount={0} />;
}

/** The setting is on the business, so the card is hidden on each of the owner's phones. */
function useHideCard(): () => void {
  const { mutate } = useAccount();
  const offerUndo = useOfferUndo();
  const setHidden = (isGettingStartedHidden: boolean): Promise<void> =>
    mutate('updateBusiness', { changes: { isGettingStartedHidden } });
  return useAction(async () => {
    await setHidden(true);
    offerUndo({ message: 'Getting started is hidden', undo: () => setHidden(false) });
  }).run;
}

const CHECK_MARK_SIZE = 26;

const useStyles = createStyles((colors) => ({
  card: { borderRadius: radii.card, backgroundColor: colors.surface, overflow: 'hidden' },
  header: { gap: spacing.md, padding: spacing.lg },
  prominentHeader: { backgroundColor: colors.brandSurface },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radii.round, backgroundColor: colors.surfaceMuted },
  doneSegment: { backgroundColor: colors.primary },
  prominentSegment: { backgroundColor: colors.brandSurfaceRaised },
  prominentDoneSegment: { backgroundColor: colors.accent },
  arrow: { padding: spacing.sm, borderRadius: radii.round, backgroundColor: colors.accent },
  checkMark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CHECK_MARK_SIZE,
    height: CHECK_MARK_SIZE,
    marginHorizontal: (sizes.tile - CHECK_MARK_SIZE) / 2,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
}));
