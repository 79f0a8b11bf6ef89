import { useState } from 'react';

import { type DateSelection, listDateRangePresets, selectDate } from '@/domain/dateRange';
import {
  countDaysBetween,
  type DateRange,
  formatDateRange,
  formatMonth,
  getIstDate,
  getIstParts,
  getMonthStart,
} from '@/domain/time';
import { getServerTime } from '@/services/realtime/serverTime';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { MonthGrid } from './MonthGrid';
import { SegmentedControl } from './SegmentedControl';
import { Sheet } from './Sheet';
import { Row } from './Stack';
import { Text } from './Text';
import { FieldError } from './TextField';

interface DateRangeSheetProps {
  /** The range that is selected at first; today by default. */
  value?: DateRange;
  /** The longest range that can be applied. */
  maxDayCount?: number;
  /** The sheet closes itself after this call. */
  onApply: (range: DateRange) => void;
  onClose: () => void;
}

/** Picks a range of IST dates up to today. Mount it to show it. */
export function DateRangeSheet({
  value,
  maxDayCount = Infinity,
  onApply,
  onClose,
}: DateRangeSheetProps) {
  const [today] = useState(() => getIstDate(getServerTime()));
  const [selection, setSelection] = useState<DateSelection>(value ?? { from: today, to: today });
  const [monthStart, setMonthStart] = useState(getMonthStart(value?.to ?? today));
  const presets = listDateRangePresets(today);
  const range = { from: selection.from, to: selection.to ?? selection.from };
  const isTooLong = countDaysBetween(range.from, range.to) >= maxDayCount;

  function selectPreset(label: string) {
    const preset = presets.find((candidate) => candidate.label === label);
    if (!preset) return;
    setSelection(preset.range);
    setMonthStart(getMonthStart(preset.range.to));
  }

  function applyRange() {
    onApply(range);
    onClose();
  }

  return (
    <Sheet
      visible
      title="Choose dates"
      subtitle={selection.to ? 'Tap the first day, then the last' : 'Now tap the last day'}
      onClose={onClose}
      footer={
        <>
          {isTooLong && <FieldError message={`Choose ${maxDayCount} days or fewer`} />}
          <Button
            label={`Show ${formatDateRange(range)}`}
            disabled={isTooLong}
            onPress={applyRange}
          />
        </>
      }
    >
      <SegmentedControl
        label="Period"
        layout="scroll"
        options={presets.map(({ label }) => ({ value: label, label }))}
        value={
          presets.find(({ range: { from, to } }) => from === selection.from && to === selection.to)
            ?.label
        }
        onChange={selectPreset}
      />
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <Text variant="body" weight="semibold" aria-live="polite">
          {`${formatMonth(monthStart)} ${getIstParts(monthStart).year}`}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          disabled={monthStart >= getMonthStart(today)}
          onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
        />
      </Row>
      <MonthGrid
        monthStart={monthStart}
        selection={selection}
        today={today}
        onSelect={(date) => setSelection(selectDate(selection, date))}
      />
    </Sheet>
  );
}
