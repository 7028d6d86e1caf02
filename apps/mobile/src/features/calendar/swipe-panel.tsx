import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollBody } from '../../ui/layout/screen.tsx';
import { QueryView, type QueryState } from '../../ui/states/query-view.tsx';
import { createStyles } from '../../ui/theme.ts';
import type { PeriodStep } from './calendar-period.ts';
import { SwipeArea } from './swipe-area.tsx';
import type { VisitSegment } from './visit-segments.ts';

interface SwipePanelProps {
  query: QueryState<VisitSegment[]>;
  onSwipe: (step: PeriodStep) => void;
  children: (segments: VisitSegment[]) => ReactElement;
}

/** The surface of the day and week views, with their loading and error states. A swipe changes the period. */
export function SwipePanel({ query, onSwipe, children }: SwipePanelProps): ReactElement {
  return (
    <View style={useStyles().panel}>
      <SwipeArea onSwipe={onSwipe} style={StyleSheet.absoluteFill}>
        {query.status === 'success' ? (
          children(query.data)
        ) : (
          <ScrollBody>
            <QueryView query={query}>{() => null}</QueryView>
          </ScrollBody>
        )}
      </SwipeArea>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
}));
