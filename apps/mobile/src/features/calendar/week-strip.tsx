import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DayButton } from './day-button.tsx';
import { filterByDate, type VisitSegment } from './visit-segments.ts';

interface WeekStripProps {
  dates: string[];
  segments: VisitSegment[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function WeekStrip({ dates, segments, selectedDate, onSelect }: WeekStripProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Day" style={styles.row}>
      {dates.map((date) => (
        <DayButton
          key={date}
          date={date}
          visitCount={filterByDate(segments, date).length}
          isSelected={date === selectedDate}
          hasWeekday
          onPress={() => onSelect(date)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
