import { expenseCategoryLabels } from '@trade-service/domain';
import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { Card } from '../../ui/lists/card.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { FigureRow } from './figure-row.tsx';
import { openFigure } from './report-links.ts';
import type { Report } from './report-queries.ts';
import { MessageCard } from './report-text.tsx';
import { ShareBar } from './share-bar.tsx';

export function CategorySection({ report }: { report: Report }): ReactElement {
  const { categories } = report;
  const spentCents = sumBy(categories, ({ amountCents }) => Math.max(0, amountCents));
  return (
    <Section title="Expenses by category">
      {categories.length === 0 ? (
        <MessageCard>No expenses in this period. Scan your receipts under Expenses to see them here.</MessageCard>
      ) : (
        <Card>
          {categories.map(({ category, amountCents }) => (
            <FigureRow
              key={category}
              label={expenseCategoryLabels[category]}
              amountCents={amountCents}
              onPress={() => openFigure({ ...report, figure: 'expenses', category })}
            >
              <ShareBar fraction={amountCents / Math.max(1, spentCents)} />
            </FigureRow>
          ))}
        </Card>
      )}
    </Section>
  );
}
