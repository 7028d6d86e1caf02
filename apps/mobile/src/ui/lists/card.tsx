import { radii, spacing } from '@trade-service/theme';
import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme.ts';

/** A rounded surface with a divider between its rows. */
export function Card({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** Pads content that is not a row. */
export function CardBody({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().body}>{children}</View>;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles((colors) => ({
  card: { borderRadius: radii.card, backgroundColor: colors.surface, overflow: 'hidden' },
  body: { gap: spacing.xs, padding: spacing.lg },
  divider: { height: 1, marginLeft: spacing.lg, backgroundColor: colors.border },
}));
