import { websiteLimits, type Faq } from '@trade-service/domain';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useState, type ReactElement } from 'react';
import { Card } from '../../ui/lists/card.tsx';
import { LinkRow, Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { FaqModal } from './faq-modal.tsx';

export function FaqSection({ faqs }: { faqs: Faq[] }): ReactElement {
  const [editing, setEditing] = useState<{ faq: Faq | null } | null>(null);
  const isFull = faqs.length >= websiteLimits.faqCount;

  return (
    <Section title={isFull ? `Questions (${faqs.length} of ${websiteLimits.faqCount})` : 'Questions'}>
      <Card>
        {faqs.map((faq, index) => (
          <Row
            key={index}
            title={faq.question}
            subtitle={faq.answer}
            lineCount={2}
            onPress={() => setEditing({ faq })}
          />
        ))}
        {!isFull && <LinkRow label="Add question" icon={CirclePlus} onPress={() => setEditing({ faq: null })} />}
      </Card>
      {editing && <FaqModal faq={editing.faq} onClose={() => setEditing(null)} />}
    </Section>
  );
}
