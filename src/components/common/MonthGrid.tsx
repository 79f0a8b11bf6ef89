import { View } from 'react-native';
import styled from 'styled-components/native';

import { type DateSelection, listMonthWeeks } from '@/domain/dateRange';
import { formatDate, getIstParts, type IsoDate } from '@/domain/time';
import { sizes, tintColor } from '@/theme/themes';

import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const WEEKDAY_LABELS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const MARKER_SIZE = 38;

interface MonthGridProps {
  monthStart: IsoDate;
  selection: DateSelection;
  /** Later dates are disabled. */
  today: IsoDate;
  onSelect: (date: IsoDate) => void;
}

export function MonthGrid({ monthStart, ...dayProps }: MonthGridProps) {
  return (
    <View>
      <Row aria-hidden>
        {WEEKDAY_LABELS.map((label) => (
          <Column key={label} grow>
            <Text variant="caption" color="foregroundMuted" align="center">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
      {listMonthWeeks(monthStart).map((week, weekIndex) => (
        <Row key={weekIndex} style={{ height: sizes.touchTarget }}>
          {week.map((date, index) =>
            date ? <Day key={date} date={date} {...dayProps} /> : <Column key={index} grow />,
          )}
        </Row>
      ))}
    </View>
  );
}

type DayProps = Omit<MonthGridProps, 'monthStart'> & { date: IsoDate };

function Day({ date, selection, today, onSelect }: DayProps) {
  const { from } = selection;
  const to = selection.to ?? from;
  const isEndpoint = date === from || date === to;
  const isInRange = date >= from && date <= to;
  return (
    <Cell
      role="checkbox"
      aria-label={formatDate(date)}
      aria-checked={isInRange}
      disabled={date > today}
      onPress={() => onSelect(date)}
    >
      {isInRange && (
        <RangeBand style={{ left: date === from ? '50%' : 0, right: date === to ? '50%' : 0 }} />
      )}
      <Marker $isFilled={isEndpoint} $isToday={date === today}>
        <Text
          numeric
          maxFontSizeMultiplier={1.4}
          weight={isEndpoint ? 'semibold' : 'regular'}
          color={isEndpoint ? 'brandContrast' : 'foreground'}
        >
          {getIstParts(date).day}
        </Text>
      </Marker>
    </Cell>
  );
}

const Cell = styled(Touchable)({
  flex: 1,
  alignSelf: 'stretch',
  alignItems: 'center',
  justifyContent: 'center',
});

const RangeBand = styled.View(({ theme }) => ({
  position: 'absolute',
  height: MARKER_SIZE,
  backgroundColor: tintColor(theme.colors.brand),
}));

const Marker = styled.View<{ $isFilled: boolean; $isToday: boolean }>(
  ({ theme, $isFilled, $isToday }) => ({
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: $isToday ? 1 : 0,
    borderColor: theme.colors.brand,
    backgroundColor: $isFilled ? theme.colors.brand : undefined,
  }),
);
