import {
  formatMoney,
  isVisitUse,
  joinDetails,
  listLinkableExpenses,
  type Expense,
  type JobMargin,
  type LineReference,
  type Margin,
  type MaterialCost,
} from '@trade-service/domain';
import { groupBy } from 'es-toolkit/array';
import { round, sumBy } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';
import { useState, type ReactElement } from 'react';
import { Sheet } from '../../ui/overlays/sheet.tsx';
import { AmountRow, AmountSection } from './amount-section.tsx';
import { ReceiptChoices } from './receipt-choices.tsx';
import { useLinkMaterial } from './use-link-material.ts';

interface MaterialCostSectionProps {
  margin: Margin;
  /** The margins of the jobs that `margin` covers. */
  jobMargins: JobMargin[];
}

export function MaterialCostSection({ margin, jobMargins }: MaterialCostSectionProps): ReactElement {
  function listReceipts({ references: [reference] }: MergedMaterialCost): Expense[] {
    const jobMargin = jobMargins.find(({ materials }) => materials.some((use) => isEqual(use.reference, reference)));
    return jobMargin ? listLinkableExpenses(jobMargin, margin.expenses) : [];
  }
  return (
    <AmountSection title="Materials" totalCents={margin.materialCents} emptyText="No materials with a cost yet.">
      {mergeVisitUses(margin.materials).map((material, index) => (
        <MaterialCostRow key={index} material={material} linkableExpenses={listReceipts(material)} />
      ))}
    </AmountSection>
  );
}

interface MergedMaterialCost extends MaterialCost {
  /** The lines that choosing a receipt links. */
  references: LineReference[];
}

interface MaterialCostRowProps {
  material: MergedMaterialCost;
  linkableExpenses: Expense[];
}

function MaterialCostRow({ material, linkableExpenses }: MaterialCostRowProps): ReactElement {
  const { item, reference, references, expense, costCents } = material;
  const linkMaterial = useLinkMaterial();
  const [isChoosing, setIsChoosing] = useState(false);
  const canLink = references.length > 0 && linkableExpenses.length > 0;
  const subtitle = expense
    ? `Counted in the ${expense.supplier} receipt`
    : joinDetails(
        `${item.qty} × ${formatMoney(item.unitCostCents ?? 0)}`,
        reference?.table === 'invoices' && 'Added on the invoice',
        canLink && 'Tap to link a receipt',
      );

  return (
    <>
      <AmountRow
        title={item.description}
        subtitle={subtitle}
        amountCents={costCents}
        isExcluded={expense !== null}
        onPress={canLink ? () => setIsChoosing(true) : undefined}
      />
      {isChoosing && (
        <Sheet title="Which receipt paid for it?" subtitle={item.description} onClose={() => setIsChoosing(false)}>
          <ReceiptChoices
            expenses={linkableExpenses}
            linkedId={expense?.id}
            onChoose={(expenseId) => linkMaterial(references, expenseId)}
          />
        </Sheet>
      )}
    </>
  );
}

/** Merges the uses of one material on a series' visits into one row. */
function mergeVisitUses(materials: MaterialCost[]): MergedMaterialCost[] {
  const groups = groupBy(materials, (use) =>
    JSON.stringify(isVisitUse(use) ? [use.item.description, use.item.unitCostCents, use.expense?.id] : use.reference),
  );
  return Object.values(groups).flatMap((uses) =>
    uses.slice(0, 1).map((first) => ({
      ...first,
      item: {
        ...first.item,
        qty: round(
          sumBy(uses, ({ item }) => item.qty),
          3,
        ),
      },
      costCents: sumBy(uses, ({ costCents }) => costCents),
      references: uses.flatMap(({ reference }) => reference ?? []),
    })),
  );
}
