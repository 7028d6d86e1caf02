import { formatDate, getBasDueDate } from '@trade-service/domain';
import { radii } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBusiness } from '../../sync/account-context.ts';
import { Card } from '../../ui/lists/card.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { FigureRow } from './figure-row.tsx';
import { openFigure } from './report-links.ts';
import type { Report } from './report-queries.ts';
import { Footnote } from './report-text.tsx';
import { basisLabels, basLabels, figureLabels } from './report-wording.ts';

const BAS_FIGURES = ['sales', 'gstOnSales', 'gstOnPurchases'] as const;

export function BasSection({ report }: { report: Report }): ReactElement | null {
  const styles = useStyles();
  const { gstRegistered } = useBusiness();
  const { figures, period, basis } = report;

  // A business that has since deregistered still reports the GST that it charged and paid.
  if (!gstRegistered && figures.gstOnSales === 0 && figures.gstOnPurchases === 0) return null;

  const dueDateText = period.unit === 'quarter' && <Footnote>Due {formatDate(getBasDueDate(period), 'full')}</Footnote>;
  return (
    <Section title="BAS" trailing={dueDateText}>
      <Card>
        {BAS_FIGURES.map((figure) => (
          <FigureRow
            key={figure}
            leading={
              <View style={styles.code}>
                <Text variant="captionStrong">{basLabels[figure]}</Text>
              </View>
            }
            label={figureLabels[figure]}
            accessibleName={`${basLabels[figure]} ${figureLabels[figure]}`}
            amountCents={figures[figure]}
            onPress={() => openFigure({ ...report, figure })}
          />
        ))}
        <FigureRow
          label={figures.netGst < 0 ? 'GST refund' : 'GST to pay'}
          amountCents={Math.abs(figures.netGst)}
          isTotal
          onPress={() => openFigure({ ...report, figure: 'netGst' })}
        />
      </Card>
      <Footnote>
        {basisLabels[basis]}. Covers this app's records only: add any other sales and purchases before you lodge.
      </Footnote>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  code: {
    alignItems: 'center',
    minWidth: 30,
    padding: 4,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceMuted,
  },
}));
