import type { TimeRange } from '@trade-service/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/buttons/button.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Sheet, useCloseSheet, type SheetProps } from '../../ui/overlays/sheet.tsx';
import { FinishTimeRow, StartTimeRow, VisitDateRow } from './time-rows.tsx';

interface VisitTimeFormProps {
  submitLabel: string;
  initialTimes: TimeRange;
  onSubmit: (times: TimeRange) => void;
}

/** Picks the date, start and finish of one visit. */
export function VisitTimeSheet({
  title,
  subtitle,
  onClose,
  ...formProps
}: VisitTimeFormProps & Omit<SheetProps, 'children'>): ReactElement {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <VisitTimeForm {...formProps} />
    </Sheet>
  );
}

function VisitTimeForm({ submitLabel, initialTimes: { startAt, endAt }, onSubmit }: VisitTimeFormProps): ReactElement {
  const closeSheet = useCloseSheet();
  const [times, setTimes] = useState({ startAt, endAt });

  return (
    <>
      <Card>
        <VisitDateRow label="Date" times={times} onChange={setTimes} />
        <StartTimeRow times={times} onChange={setTimes} />
        <FinishTimeRow times={times} onChange={setTimes} />
      </Card>
      <Button label={submitLabel} onPress={() => closeSheet(() => onSubmit(times))} />
    </>
  );
}
