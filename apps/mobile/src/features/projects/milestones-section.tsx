import {
  formatDate,
  isMilestoneOverdue,
  MAX_MILESTONE_COUNT,
  sortMilestones,
  type Milestone,
  type Project,
} from '@trade-service/domain';
import { radii, sizes, spacing } from '@trade-service/theme';
import Check from 'lucide-react-native/icons/check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../services/services-context.ts';
import { useAccount, useToday } from '../../sync/account-context.ts';
import { Badge } from '../../ui/badge.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { LinkRow } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useAction } from '../../ui/use-action.ts';
import { MilestoneModal } from './milestone-modal.tsx';

export function MilestonesSection({ project }: { project: Project }): ReactElement {
  const [editing, setEditing] = useState<{ milestone: Milestone | null } | null>(null);
  return (
    <Section title="Milestones">
      <Card>
        {sortMilestones(project.milestones).map((milestone) => (
          <MilestoneRow
            key={milestone.id}
            projectId={project.id}
            milestone={milestone}
            onEdit={() => setEditing({ milestone })}
          />
        ))}
        {project.milestones.length < MAX_MILESTONE_COUNT && (
          <LinkRow label="Add milestone" icon={CirclePlus} onPress={() => setEditing({ milestone: null })} />
        )}
      </Card>
      {editing && <MilestoneModal project={project} milestone={editing.milestone} onClose={() => setEditing(null)} />}
    </Section>
  );
}

interface MilestoneRowProps {
  projectId: string;
  milestone: Milestone;
  onEdit: () => void;
}

function MilestoneRow({ projectId, milestone, onEdit }: MilestoneRowProps): ReactElement {
  const { id: milestoneId, title, dueOn, isDone } = milestone;
  const styles = useStyles();
  const today = useToday();
  const { mutate } = useAccount();
  const { feedback } = useServices();
  const toggleDone = useAction(async () => {
    await mutate('updateMilestone', { projectId, milestoneId, changes: { isDone: !isDone } });
    if (!isDone) feedback.playSuccessHaptic();
  });

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={title}
        aria-checked={isDone}
        onPress={toggleDone.run}
        style={styles.checkbox}
      >
        <View style={[styles.circle, isDone && styles.checkedCircle]}>
          {isDone && <Icon glyph={Check} color="onPrimary" size={16} />}
        </View>
      </Touchable>
      <Touchable accessibilityHint="Edits the milestone" onPress={onEdit} style={styles.content}>
        <View style={styles.texts}>
          <Text variant="bodyStrong" color={isDone ? 'textSecondary' : 'text'} numberOfLines={3}>
            {title}
          </Text>
          {dueOn !== null && (
            <Text variant="secondary" color="textSecondary">
              {isDone ? 'Was due' : 'Due'} {formatDate(dueOn, 'day')}
            </Text>
          )}
        </View>
        {isMilestoneOverdue(milestone, today) && <Badge label="Overdue" tone="danger" />}
        {!isDone && dueOn === today && <Badge label="Today" tone="warning" />}
      </Touchable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', minHeight: sizes.button },
  checkbox: { alignItems: 'center', justifyContent: 'center', width: sizes.touchTarget, paddingLeft: spacing.xs },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  checkedCircle: { borderColor: colors.primary, backgroundColor: colors.primary },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingRight: spacing.lg,
  },
  texts: { flex: 1 },
}));
