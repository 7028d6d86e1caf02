import {
  formatAnswer,
  formatDayAndTime,
  getPhotoIds,
  getSignature,
  type FormAnswer,
  type FormField,
} from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Share from 'lucide-react-native/icons/share';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBusiness } from '../../sync/account-context.ts';
import { ButtonRow } from '../../ui/buttons/button-row.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { RecordHeader } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { Card, CardBody } from '../../ui/lists/card.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { FailedDeliveryNotice } from '../documents/delivery-status.tsx';
import { PhotoGrid } from '../photos/photo-grid.tsx';
import { SheetGate } from '../subscription/subscription-gates.tsx';
import { EmailReportModal } from './email-report-modal.tsx';
import { EntryHeading } from './entry-heading.tsx';
import { EntryMenu } from './entry-menu.tsx';
import type { EntryDetail } from './entry-queries.ts';
import { SignatureView } from './signature-answer.tsx';
import { useReportActions } from './use-report-actions.ts';

export function CompletedEntryView(detail: EntryDetail): ReactElement {
  const { entry, client, deliveries } = detail;
  const { timezone } = useBusiness();
  const { previewReport, shareReport, emailReport } = useReportActions(entry);
  const [isEmailing, setIsEmailing] = useState(false);
  const [latestDelivery] = deliveries;

  const headerActions = (
    <>
      <TextButton label={previewReport.isRunning ? 'Opening…' : 'View PDF'} onPress={previewReport.run} />
      <EntryMenu {...detail} editor={null} />
    </>
  );
  const footer = (
    <ButtonRow>
      <Button label="Share" icon={Share} variant="secondary" isBusy={shareReport.isRunning} onPress={shareReport.run} />
      <Button label="Email report" icon={Mail} shouldGrow onPress={() => setIsEmailing(true)} />
    </ButtonRow>
  );

  return (
    <Screen header={<RecordHeader title={entry.name} trailing={headerActions} />} footer={footer}>
      <ScrollBody>
        <EntryHeading
          detail={detail}
          badge={{ label: 'Completed', tone: 'success' }}
          note={entry.completedAt === null ? '' : formatDayAndTime(entry.completedAt, timezone)}
        />
        <FailedDeliveryNotice deliveries={deliveries} />
        {latestDelivery?.status === 'sent' && (
          <Notice
            tone="success"
            icon={MailCheck}
            title={`Emailed to ${latestDelivery.recipient}`}
            detail={formatDayAndTime(latestDelivery.createdAt, timezone)}
          />
        )}
        <Card>
          {entry.fields.map((field) => (
            <CardBody key={field.id}>
              <Text variant="secondary" color="textSecondary">
                {field.label}
              </Text>
              <LockedAnswer field={field} answer={entry.answers[field.id]} />
            </CardBody>
          ))}
        </Card>
      </ScrollBody>
      {isEmailing && (
        <SheetGate onClose={() => setIsEmailing(false)}>
          <EmailReportModal
            formName={entry.name}
            client={client.name === entry.subject?.client.name ? client : null}
            onSend={emailReport}
            onClose={() => setIsEmailing(false)}
          />
        </SheetGate>
      )}
    </Screen>
  );
}

interface AnswerProps {
  field: FormField;
  answer: FormAnswer | undefined;
}

function LockedAnswer({ field, answer }: AnswerProps): ReactElement {
  const signature = getSignature(answer);
  if (signature) return <SignatureView label={field.label} signature={signature} />;
  const photoIds = getPhotoIds(answer);
  if (photoIds.length > 0) return <PhotoGrid fileIds={photoIds} />;
  if (field.type !== 'checkbox') return <AnswerText field={field} answer={answer} />;
  return (
    <View style={styles.checkbox}>
      <Icon glyph={answer ? SquareCheck : Square} color={answer ? 'success' : 'textSecondary'} />
      <AnswerText field={field} answer={answer} />
    </View>
  );
}

function AnswerText({ field, answer }: AnswerProps): ReactElement {
  if (answer === undefined) return <Text color="textSecondary">{formatAnswer(field, answer)}</Text>;
  return (
    <Text variant={field.type === 'text' ? 'body' : 'bodyStrong'} selectable>
      {formatAnswer(field, answer)}
    </Text>
  );
}

const styles = StyleSheet.create({ checkbox: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm } });
