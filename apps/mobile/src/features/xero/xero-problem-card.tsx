import type { XeroProblem, XeroResolveRequest } from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { ButtonRow } from '../../ui/buttons/button-row.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Text } from '../../ui/text.tsx';
import { useAction } from '../../ui/use-action.ts';
import { openRecord } from './open-record.ts';
import { resolveXeroProblem } from './xero-commands.ts';
import { listXeroProblems } from './xero-queries.ts';
import { describeProblem, describeRecord } from './xero-wording.ts';

interface Choice {
  label: string;
  action: XeroResolveRequest['action'];
}

const duplicateChoices: [Choice, Choice] = [
  { label: 'Two payments', action: 'separate_payments' },
  { label: 'Same one', action: 'same_payment' },
];
const retryChoices: [Choice, Choice] = [
  { label: 'Ignore', action: 'dismiss' },
  { label: 'Retry', action: 'retry' },
];

/** The Xero problems of one record, for that record's screen. An expense and its receipt can each have one. */
export function RecordXeroProblems({ recordId }: { recordId: string }): ReactElement[] | null {
  const query = useLiveQuery(listXeroProblems, { recordId, limit: 2 });
  if (query.status !== 'success') return null;
  return query.data.map((problem) => <XeroProblemCard key={problem.id} problem={problem} isOnRecordScreen />);
}

export function XeroProblemCard({
  problem,
  isOnRecordScreen = false,
}: {
  problem: XeroProblem;
  isOnRecordScreen?: boolean;
}): ReactElement {
  const { title, advice } = describeProblem(problem.cause);
  const isQuestion = problem.cause.code === 'possible_duplicate';
  const [secondaryChoice, primaryChoice] = isQuestion ? duplicateChoices : retryChoices;
  return (
    <Card>
      <Row
        leading={<IconTile icon={isQuestion ? CircleQuestionMark : TriangleAlert} tone="warning" />}
        title={title}
        subtitle={isOnRecordScreen ? 'Xero sync' : describeRecord(problem)}
        lineCount={3}
        onPress={isOnRecordScreen ? undefined : () => openRecord(problem)}
      />
      <View style={styles.body}>
        <Text variant="secondary">{advice}</Text>
        <ButtonRow>
          <ChoiceButton problem={problem} choice={secondaryChoice} variant="secondary" />
          <ChoiceButton problem={problem} choice={primaryChoice} variant="primary" />
        </ButtonRow>
      </View>
    </Card>
  );
}

function ChoiceButton({
  problem,
  choice: { label, action },
  variant,
}: {
  problem: XeroProblem;
  choice: Choice;
  variant: 'primary' | 'secondary';
}): ReactElement {
  const { feedback } = useServices();
  const account = useAccount();
  const resolveProblem = useAction(async () => {
    await resolveXeroProblem(account, { problemId: problem.id, action });
    if (action !== 'retry') return;
    const remainingProblems = await listXeroProblems(account.database.reader, { recordId: problem.recordId, limit: 2 });
    if (remainingProblems.some(({ id }) => id === problem.id)) feedback.showToast('Not fixed yet', 'error');
    else feedback.showToast('Synced with Xero', 'success');
  });
  return (
    <Button label={label} variant={variant} shouldGrow isBusy={resolveProblem.isRunning} onPress={resolveProblem.run} />
  );
}

const styles = StyleSheet.create({ body: { gap: spacing.md, padding: spacing.lg } });
