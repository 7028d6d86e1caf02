// An editor's totals are in its footer. With large text that would cover half of the screen, so they scroll with the body.
import type { PropsWithChildren, ReactNode } from 'react';
import { Card, CardBody } from '../../ui/lists/card.tsx';
import { useIsLargeText } from '../../ui/use-is-large-text.ts';

export function FooterTotals({ children }: PropsWithChildren): ReactNode {
  return useIsLargeText() ? null : children;
}

export function BodyTotals({ children }: PropsWithChildren): ReactNode {
  if (!useIsLargeText()) return null;
  return (
    <Card>
      <CardBody>{children}</CardBody>
    </Card>
  );
}
