import type { ReactElement } from 'react';
import { Card, CardBody } from '../../ui/lists/card.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { Text } from '../../ui/text.tsx';

export function NotesSection({ title, notes }: { title: string; notes: string }): ReactElement | null {
  if (notes === '') return null;
  return (
    <Section title={title}>
      <Card>
        <CardBody>
          <Text selectable>{notes}</Text>
        </CardBody>
      </Card>
    </Section>
  );
}
