import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../../sync/account-context.ts';
import { discardSyncIssue, retrySyncIssue } from '../../sync/sync-issues.ts';
import { ButtonRow } from '../../ui/buttons/button-row.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Card, CardBody } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Text } from '../../ui/text.tsx';
import { useAction } from '../../ui/use-action.ts';
import type { SyncIssueDescription } from './describe-sync-issue.ts';

export function SyncIssueCard({ issue }: { issue: SyncIssueDescription }): ReactElement {
  const { feedback } = useServices();
  const account = useAccount();
  const retryEdit = useAction(async () => {
    await retrySyncIssue(account, issue.id);
    account.sync.requestSync();
  });
  const discardEdit = useAction(async () => {
    const isConfirmed = await feedback.confirm({
      title: 'Discard this change?',
      message: 'What you entered will be gone for good.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) await discardSyncIssue(account, issue.id);
  });

  return (
    <Card>
      <Row
        leading={<IconTile icon={TriangleAlert} tone="danger" />}
        title={issue.title}
        subtitle={issue.reason}
        lineCount={0}
      />
      {issue.entries.length > 0 && (
        <CardBody>
          {issue.entries.map(({ label, text }, index) => (
            <Text key={index} variant="secondary" selectable>
              <Text variant="secondary" color="textSecondary">{`${label}: `}</Text>
              {text}
            </Text>
          ))}
        </CardBody>
      )}
      <CardBody>
        <ButtonRow>
          <Button label="Discard" variant="secondary" onPress={discardEdit.run} />
          <Button label={issue.retryLabel} shouldGrow isBusy={retryEdit.isRunning} onPress={retryEdit.run} />
        </ButtonRow>
      </CardBody>
    </Card>
  );
}
