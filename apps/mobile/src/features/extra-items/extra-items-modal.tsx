import {
  calculateTotals,
  formatDate,
  getExtraLine,
  getLocalDate,
  getVisitPricing,
  isExtraItemWaived,
  isVisitMovable,
  joinDetails,
  type ExtraItem,
} from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBusiness, useToday } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { ButtonRow } from '../../ui/buttons/button-row.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import { EditorHeader } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { PageModal } from '../../ui/overlays/page-modal.tsx';
import { useModalDismissal } from '../../ui/overlays/use-modal-dismissal.ts';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { QueryView } from '../../ui/states/query-view.tsx';
import { Text } from '../../ui/text.tsx';
import { BodyTotals, FooterTotals } from '../documents/totals-placement.tsx';
import { AmountLines } from '../documents/totals.tsx';
import { isVisitDue } from '../jobs/select-visits.ts';
import { useVisitActions } from '../jobs/visit-actions-context.ts';
import type { VisitSummary } from '../jobs/visit-queries.ts';
import { ExtraItemList } from './extra-item-list.tsx';
import { getVisitExtras, type VisitExtras } from './extra-item-queries.ts';
import { describeExtraBilling } from './extra-item-wording.ts';

interface ExtraItemsModalProps {
  summary: VisitSummary;
  onClose: () => void;
}

export function ExtraItemsModal({ summary, onClose }: ExtraItemsModalProps): ReactElement {
  const query = useLiveQuery(getVisitExtras, { visitId: summary.visit.id });
  // Closing can open the billing sheet.
  const { closeModal, modalProps } = useModalDismissal(onClose);
  const header = <EditorHeader title="Extras" closeLabel="Close" onClose={() => closeModal()} />;
  return (
    <PageModal {...modalProps}>
      {query.status === 'success' && query.data.visit ? (
        <ExtraItemsPage
          header={header}
          summary={{ ...summary, visit: query.data.visit }}
          extras={query.data}
          closeModal={closeModal}
        />
      ) : (
        <Screen header={header}>
          <ScrollBody>
            <QueryView query={query}>
              {() => (
                <EmptyState
                  icon={CalendarClock}
                  title="The schedule has changed"
                  message="This visit was moved or removed on another device. Find the new one, with any extras, on the job."
                />
              )}
            </QueryView>
          </ScrollBody>
        </Screen>
      )}
    </PageModal>
  );
}

interface ExtraItemsPageProps {
  header: ReactElement;
  summary: VisitSummary;
  extras: VisitExtras;
  closeModal: (afterClose?: () => void) => void;
}

function ExtraItemsPage({ header, summary, extras, closeModal }: ExtraItemsPageProps): ReactElement {
  const { job, client, visit } = summary;
  const { extraItems, invoices } = extras;
  const { timezone, gstRegistered } = useBusiness();
  const { completeVisit } = useVisitActions();
  const canComplete = isVisitDue(visit, { today: useToday(), timezone }) && isVisitMovable(visit);

  const { items, taxMode } = getVisitPricing({ job, visit });
  const usualPricing = { items, taxMode, gstRegistered };
  const extraLines = listChargedItems(extras).map((item) => getExtraLine(item, usualPricing));
  const pricing = { ...usualPricing, items: [...items, ...extraLines] };
  const usualCents = calculateTotals(usualPricing).totalCents;
  const { totalCents } = calculateTotals(pricing);
  const visitInvoice = invoices.find(({ id }) => id === visit.invoiceId);

  const closeAndComplete = (): void => closeModal(() => completeVisit(summary));

  const totals = (
    <AmountLines
      rows={[
        { label: 'Usual price', amountCents: usualCents },
        { label: 'Extras', amountCents: totalCents - usualCents },
      ]}
      total={{ label: gstRegistered ? 'This visit, inc GST' : 'This visit', amountCents: totalCents }}
    />
  );
  const footer = (
    <>
      <FooterTotals>{totals}</FooterTotals>
      <ButtonRow>
        <Button
          label={canComplete ? 'Save' : 'Done'}
          variant={canComplete ? 'secondary' : 'primary'}
          shouldGrow={!canComplete}
          onPress={() => closeModal()}
        />
        {canComplete && <Button label="Complete visit" icon={Check} shouldGrow onPress={closeAndComplete} />}
      </ButtonRow>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollBody>
        <View style={styles.heading}>
          <Text variant="heading" role="heading" numberOfLines={2}>
            {joinDetails(client.name, formatDate(getLocalDate(visit.startAt, timezone), 'day'))}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {describeExtraBilling(job, visitInvoice)}
          </Text>
        </View>
        <ExtraItemList visit={visit} extraItems={extraItems} invoices={invoices} pricing={pricing} />
        <BodyTotals>{totals}</BodyTotals>
      </ScrollBody>
    </Screen>
  );
}

function listChargedItems({ extraItems, invoices }: VisitExtras): ExtraItem[] {
  return extraItems.filter((extraItem) => {
    const invoice = invoices.find(({ id }) => id === extraItem.invoiceId);
    return !invoice || !isExtraItemWaived(extraItem, invoice);
  });
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs, paddingHorizontal: spacing.xs } });
