import type { Candle, CandleInterval } from '../candle';
import { getOutputs, type Calculator, type IndicatorDefinition } from './definition';
import type { ParameterValues } from './parameters';

/** The outputs of one indicator, one value a candle, with NaN where there is nothing to draw. */
export class IndicatorSeries {
  readonly columns: Record<string, number[]>;
  private readonly outputKeys: string[];
  private calculator: Calculator | undefined;

  constructor(
    readonly definition: IndicatorDefinition,
    readonly values: ParameterValues,
    private readonly interval: CandleInterval,
  ) {
    this.outputKeys = Object.keys(getOutputs(definition, values));
    this.columns = Object.fromEntries(this.outputKeys.map((key) => [key, []]));
  }

  /**
   * Computes `candles` from `startIndex` on. That is 0, the index of the last candle computed (a
   * live tick) or the index after it (new candles).
   */
  update(candles: readonly Candle[], startIndex = 0): void {
    const { createCalculator, computeSeries } = this.definition;
    if (computeSeries) this.columns.value = computeSeries(this.values, candles);
    if (!createCalculator) return;

    // Some library indicators cannot replace their first input, so index 0 always starts afresh.
    if (startIndex === 0 || !this.calculator) {
      this.calculator = createCalculator(this.values, this.interval);
      for (const key of this.outputKeys) this.columns[key] = [];
    }
    const computedCount = this.columns[this.outputKeys[0]!]!.length;
    for (let index = startIndex; index < candles.length; index++) {
      const result = this.calculator(candles[index]!, index < computedCount);
      for (const key of this.outputKeys) {
        const value = (typeof result === 'number' ? result : result?.[key]) ?? NaN;
        this.columns[key]![index] = Number.isFinite(value) ? value : NaN;
      }
    }
  }
}
