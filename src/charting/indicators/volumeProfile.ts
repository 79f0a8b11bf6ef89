import type { Candle } from '../candle';

export interface VolumeProfile {
  low: number;
  rowHeight: number;
  /** From the lowest price up. */
  rowVolumes: number[];
  /** Indices into `rowVolumes`. The value area includes both of its ends. */
  pointOfControlRow: number;
  valueAreaLowRow: number;
  valueAreaHighRow: number;
}

/** Spreads each candle's volume evenly over its range. Returns null if nothing traded. */
export function computeVolumeProfile(
  { rowCount, valueAreaPercent }: { rowCount: number; valueAreaPercent: number },
  candles: readonly Candle[],
): VolumeProfile | null {
  const low = Math.min(...candles.map((candle) => candle.low));
  const high = Math.max(...candles.map((candle) => candle.high));
  const totalVolume = candles.reduce((sum, candle) => sum + candle.volume, 0);
  if (totalVolume === 0 || high === low) return null;

  const rowHeight = (high - low) / rowCount;
  const getRow = (price: number) => Math.min(rowCount - 1, Math.floor((price - low) / rowHeight));
  const rowVolumes = new Array<number>(rowCount).fill(0);
  for (const candle of candles) {
    const range = candle.high - candle.low;
    for (let row = getRow(candle.low); row <= getRow(candle.high); row++) {
      const rowLow = low + row * rowHeight;
      const overlap = Math.min(candle.high, rowLow + rowHeight) - Math.max(candle.low, rowLow);
      rowVolumes[row]! += candle.volume * (range === 0 ? 1 : overlap / range);
    }
  }

  const pointOfControlRow = rowVolumes.indexOf(Math.max(...rowVolumes));
  let valueAreaLowRow = pointOfControlRow;
  let valueAreaHighRow = pointOfControlRow;
  let missingVolume = (totalVolume * valueAreaPercent) / 100 - rowVolumes[pointOfControlRow]!;
  while (missingVolume > 0 && valueAreaHighRow - valueAreaLowRow < rowCount - 1) {
    const volumeAbove = rowVolumes[valueAreaHighRow + 1] ?? -1;
    const volumeBelow = rowVolumes[valueAreaLowRow - 1] ?? -1;
    if (volumeAbove >= volumeBelow) valueAreaHighRow++;
    else valueAreaLowRow--;
    missingVolume -= Math.max(volumeAbove, volumeBelow);
  }
  return { low, rowHeight, rowVolumes, pointOfControlRow, valueAreaLowRow, valueAreaHighRow };
}
