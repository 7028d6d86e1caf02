import { formatDate, getProjectProgress, type ProjectProgress } from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../sync/account-context.ts';
import { Badge } from '../../ui/badge.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { useIsLargeText } from '../../ui/use-is-large-text.ts';
import type { ProjectSummary } from './project-queries.ts';
import { describeProgress, projectBadges } from './project-wording.ts';

type ProjectRowProps = Omit<ProjectSummary, 'clientName'> & { clientName?: string };

export function ProjectRow({ project, clientName, jobStatuses }: ProjectRowProps): ReactElement {
  const progress = getProjectProgress(project.milestones, jobStatuses, useToday());
  const isLargeText = useIsLargeText();
  return (
    <Touchable onPress={() => router.push(`/projects/${project.id}`)} style={styles.row}>
      <View style={isLargeText ? styles.stack : styles.line}>
        <View style={!isLargeText && styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {project.name}
          </Text>
          {clientName !== undefined && (
            <Text variant="secondary" color="textSecondary" numberOfLines={1}>
              {clientName}
            </Text>
          )}
        </View>
        <Badge {...projectBadges[progress.status]} />
      </View>
      <ProgressBar label="Progress" {...progress} />
      <NextStep progress={progress} />
    </Touchable>
  );
}

function NextStep({ progress }: { progress: ProjectProgress }): ReactElement {
  const { nextMilestone, status } = progress;
  const lineCount = useIsLargeText() ? 4 : 2;
  return (
    <View style={styles.line}>
      <Text variant="secondary" color="textSecondary" numberOfLines={lineCount} style={styles.texts}>
        {nextMilestone ? `Next: ${nextMilestone.title}` : describeProgress(progress)}
      </Text>
      {nextMilestone?.dueOn ? (
        <Text variant="secondaryStrong" color={status === 'overdue' ? 'danger' : 'textSecondary'}>
          {formatDate(nextMilestone.dueOn, 'short')}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stack: { alignItems: 'flex-start', gap: spacing.xs },
  texts: { flex: 1 },
});
