import { formatShortAddress, formatTime, formatTimeRange } from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBusiness } from '../../sync/account-context.ts';
import { Badge } from '../../ui/badge.tsx';
import { ButtonRow } from '../../ui/buttons/button-row.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useContactActions } from '../clients/use-contact-actions.ts';
import { useVisitActions } from '../jobs/use-visit-actions.ts';
import type { VisitSummary } from '../jobs/visit-queries.ts';
import { visitBadges } from '../jobs/visit-row.tsx';

export function NextVisitCard({ visit, job, client, location }: VisitSummary): ReactElement {
  const styles = useStyles();
  const { timezone } = useBusiness();
  const { startVisit, completeVisit } = useVisitActions();
  const { call, directions } = useContactActions(client, location);
  const openJob = (): void => router.push(`/jobs/${job.id}`);

  return (
    <View style={styles.card}>
      <Touchable onPress={openJob} style={styles.heading}>
        <View style={styles.line}>
          <Text variant="secondaryStrong" color="accent" style={styles.growing}>
            {visit.startedAt
              ? `Now · started ${formatTime(visit.startedAt, timezone)}`
              : `Next · ${formatTimeRange(visit, timezone)}`}
          </Text>
          <Badge label={visitBadges[visit.state].label} tone="brand" />
        </View>
        <Text variant="title" color="onBrand" numberOfLines={2}>
          {job.title}
        </Text>
      </Touchable>
      <View style={styles.line}>
        <View style={styles.growing}>
          <Text variant="bodyStrong" color="onBrand" numberOfLines={1}>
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
      <View style={styles.buttons}>
        {visit.state === 'planned' ? (
          <ButtonRow>
            <Button label="Start" icon={Play} variant="accent" shouldGrow onPress={() => startVisit(visit.id)} />
            <Button label="Complete" icon={Check} variant="onBrand" onPress={() => completeVisit(visit.id)} />
          </ButtonRow>
        ) : (
          <ButtonRow>
            <Button label="Complete" icon={Check} variant="accent" shouldGrow onPress={() => completeVisit(visit.id)} />
            <Button label="Open job" variant="onBrand" onPress={openJob} />
          </ButtonRow>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: 20, backgroundColor: colors.brandSurface },
  heading: { gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  growing: { flex: 1 },
  buttons: { marginTop: spacing.sm },
}));
