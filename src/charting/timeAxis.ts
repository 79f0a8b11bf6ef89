'worklet';

import { formatMonth, formatShortDate, formatShortTime, getIstParts } from '@/domain/time';

import type { IndexRange } from './viewport';

// A bar's weight is the rank of the largest boundary that lies between it and the bar before.
const MINUTE_BOUNDARIES = [5, 15, 30, 60, 120, 240];
const DAY_WEIGHT = MINUTE_BOUNDARIES.length + 1;
const DAY_BOUNDARIES = [1, 2, 4, 8, 16];
const MONTH_WEIGHT = DAY_WEIGHT + DAY_BOUNDARIES.length;
const MONTH_BOUNDARIES = [1, 3, 6];
const YEAR_WEIGHT = MONTH_WEIGHT + MONTH_BOUNDARIES.length;

/** Returns the index of the largest of `boundaries` with a multiple between the two, or -1. */
function findCrossedBoundary(boundaries: number[], earlier: number, later: number): number {
  return boundaries.reduce(
    (found, size, index) =>
      Math.floor(earlier / size) === Math.floor(later / size) ? found : index,
    -1,
  );
}

export function getTimeWeight(previousTime: number | undefined, time: number): number {
  if (previousTime === undefined) return DAY_WEIGHT;
  const earlier = getIstParts(previousTime);
  const later = getIstParts(time);
  if (earlier.year !== later.year) return YEAR_WEIGHT;
  if (earlier.month !== later.month) {
    return MONTH_WEIGHT + findCrossedBoundary(MONTH_BOUNDARIES, earlier.month - 1, later.month - 1);
  }
  if (earlier.day !== later.day) {
    return DAY_WEIGHT + findCrossedBoundary(DAY_BOUNDARIES, earlier.day, later.day);
  }
  const earlierMinute = earlier.hour * 60 + earlier.minute;
  return 1 + findCrossedBoundary(MINUTE_BOUNDARIES, earlierMinute, later.hour * 60 + later.minute);
}

/**
 * Returns the indices to label: the bars that outweigh all others within `minimumGap` bars.
 * That depends on a bar's neighbours alone, so labels never jump while the chart is panned.
 */
export function selectTimeMarks(weights: Float64Array, range: IndexRange, minimumGap: number) {
  const indices: number[] = [];
  for (let index = range.first; index <= range.last; index++) {
    const weight = weights[index]!;
    let isDominant = true;
    for (let distance = 1; isDominant && distance < minimumGap; distance++) {
      isDominant =
        weight > (weights[index - distance] ?? -1) && weight >= (weights[index + distance] ?? -1);
    }
    if (isDominant) indices.push(index);
  }
  return indices;
}

/** A major label names a longer unit than the chart's usual one, such as a day among hours. */
export function formatTimeMark(time: number, weight: number, isIntraday: boolean) {
  if (weight < DAY_WEIGHT) return { text: formatShortTime(time), isMajor: false };
  if (isIntraday || weight < MONTH_WEIGHT)
    return { text: formatShortDate(time), isMajor: isIntraday };
  const text = weight < YEAR_WEIGHT ? formatMonth(time) : String(getIstParts(time).year);
  return { text, isMajor: true };
}
