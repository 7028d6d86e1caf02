import type { ClientMatch } from '@trade-service/domain';
import { radii, spacing } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import { ClientMatchRow } from './client-match-row.tsx';
import type { ClientSummary } from './client-queries.ts';

const HEADING = 'Already a client?';

interface DuplicateCardProps {
  matches: ClientMatch<ClientSummary>[];
  onSelect: (summary: ClientSummary) => void;
}

/** Offers the clients who already have a detail that is being typed for a new one. */
export function DuplicateCard({ matches, onSelect }: DuplicateCardProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(HEADING);
  return (
    <View style={styles.frame}>
      <Text variant="secondaryStrong" color="warning" role="alert" aria-live="polite" style={styles.heading}>
        {HEADING}
      </Text>
      <Card>
        {matches.map((match) => {
          const { id, name } = match.client.client;
          return (
            <ClientMatchRow
              key={id}
              match={match}
              trailing={
                <TextButton label="Use" accessibleName={`Use ${name}`} onPress={() => onSelect(match.client)} />
              }
            />
          );
        })}
      </Card>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { padding: spacing.xs, borderRadius: radii.card + spacing.xs, backgroundColor: colors.warningSurface },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
}));
