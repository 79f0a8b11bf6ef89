import type { ColorName } from '@/theme/themes';

import { isIntraday, type Candle } from './candle';
import type { ChartData, ChartTick, IndicatorPlots } from './chartData';
import { findIndicator } from './indicators/catalogue';
import { formatIndicatorTitle, getOutputs } from './indicators/definition';
import { IndicatorSeries } from './indicators/IndicatorSeries';
import { resolveParameters } from './indicators/parameters';
import type { VolumeProfile } from './indicators/volumeProfile';
import { CHART_TYPE_LABELS, getKagiReversalPercent, type ChartLayout } from './layout';
import { getTimeWeight } from './timeAxis';
import { convertToHeikinAshi, convertToKagi, type KagiLine } from './transforms';
import type { IndexRange } from './viewport';

const SERIES_COLORS: ColorName[] = ['highlight', 'brand', 'chartViolet', 'chartPink', 'chartBlue'];
const PANE_COLOR_INDEX = 1;

export type ChartUpdate = { data: ChartData } | { tick: ChartTick };

interface ActiveIndicator {
  settingIndex: number;
  colorIndex: number;
  series: IndicatorSeries;
}

function createIndicators({ indicators, interval }: ChartLayout): ActiveIndicator[] {
  let overlayCount = 0;
  return indicators.flatMap(({ id, params }, settingIndex) => {
    const definition = findIndicator(id);
    if (!definition) return [];
    const values = resolveParameters(definition.parameters, params);
    const colorIndex = definition.placement === 'overlay' ? overlayCount++ : PANE_COLOR_INDEX;
    return [
      { settingIndex, colorIndex, series: new IndicatorSeries(definition, values, interval) },
    ];
  });
}

function getSeriesColor(index: number): ColorName {
  return SERIES_COLORS[index % SERIES_COLORS.length]!;
}

function isSameCandle(first: Candle, second: Candle): boolean {
  const fields = ['time', 'open', 'high', 'low', 'close', 'volume', 'oi'] as const;
  return first === second || fields.every((field) => first[field] === second[field]);
}

/**
 * Turns candles into bars and indicator values for one layout, on the JavaScript thread.
 * Indicators always read the traded prices, whatever the chart type.
 */
export class ChartModel {
  private readonly indicators: ActiveIndicator[];
  private candles: readonly Candle[] = [];
  private bars: Candle[] = [];
  private kagiLines: KagiLine[] | undefined;

  constructor(private readonly layout: ChartLayout) {
    this.indicators = createIndicators(layout);
  }

  /** For a screen reader: "Heikin-Ashi chart, 5m, RSI 14". */
  get description(): string {
    const { chartType, interval } = this.layout;
    const titles = this.indicators.map(({ series }) =>
      formatIndicatorTitle(series.definition, series.values),
    );
    return [`${CHART_TYPE_LABELS[chartType]} chart`, interval, ...titles].join(', ');
  }

  /** Returns a tick if only the last bar has changed since the previous call, else all the data. */
  update(candles: readonly Candle[]): ChartUpdate {
    const startIndex = this.findStartIndex(candles);
    const isSameCount = candles.length === this.candles.length;
    this.candles = candles;
    this.updateBars(startIndex);
    for (const { series } of this.indicators) series.update(candles, startIndex);

    const canPastChange =
      this.kagiLines || this.indicators.some(({ series }) => series.definition.computeSeries);
    const isTick = startIndex > 0 && isSameCount && !canPastChange;
    return isTick ? { tick: this.createTick() } : { data: this.createData() };
  }

  /** Returns the volume profiles of the bars in `range`, for the indicators that draw one. */
  computeProfiles({ first, last }: IndexRange): VolumeProfile[] {
    const startIndex = this.kagiLines?.[first]?.sourceIndex ?? first;
    const endIndex = this.kagiLines?.[last]?.sourceIndex ?? last;
    return this.indicators.flatMap(
      ({ series: { definition, values } }) =>
        definition.computeProfile?.(values, this.candles.slice(startIndex, endIndex + 1)) ?? [],
    );
  }

  /** Returns the index of the previous last candle if all before it are unchanged, and else 0. */
  private findStartIndex(candles: readonly Candle[]): number {
    const lastIndex = this.candles.length - 1;
    if (lastIndex < 0 || candles[lastIndex]?.time !== this.candles[lastIndex]!.time) return 0;
    for (let index = lastIndex - 1; index >= 0; index--) {
      const candle = candles[index]!;
      // An update replaces a run of candles at the end, so an identical object means that all
      // earlier ones are unchanged.
      if (candle === this.candles[index]) break;
      if (!isSameCandle(candle, this.candles[index]!)) return 0;
    }
    return lastIndex;
  }

  private updateBars(startIndex: number): void {
    const { candles, layout } = this;
    if (layout.chartType === 'aagi') {
      this.bars = this.kagiLines = convertToKagi(candles, getKagiReversalPercent(layout));
      return;
    }
    this.bars.length = startIndex;
    for (let index = startIndex; index < candles.length; index++) {
      const candle = candles[index]!;
      const isHeikinAshi = layout.chartType === 'heikinAshi';
      this.bars.push(isHeikinAshi ? convertToHeikinAshi(candle, this.bars[index - 1]) : candle);
    }
  }

  private createTick(): ChartTick {
    const lastIndex = this.candles.length - 1;
    return {
      bar: { ...this.bars[lastIndex]! },
      lastPrice: this.candles[lastIndex]!.close,
      plotValues: this.indicators.map(({ series }) =>
        Object.values(series.columns).map((column) => column[lastIndex]!),
      ),
    };
  }

  private createData(): ChartData {
    const { bars, candles, layout } = this;
    const createColumn = (getValue: (bar: Candle, index: number) => number) =>
      new Float64Array(bars.map(getValue));
    return {
      chartType: layout.chartType,
      isIntraday: isIntraday(layout.interval),
      barCount: bars.length,
      time: createColumn((bar) => bar.time),
      timeWeight: createColumn((bar, index) => getTimeWeight(bars[index - 1]?.time, bar.time)),
      open: createColumn((bar) => bar.open),
      high: createColumn((bar) => bar.high),
      low: createColumn((bar) => bar.low),
      close: createColumn((bar) => bar.close),
      volume: createColumn((bar) => bar.volume),
      isYang: new Float64Array(this.kagiLines?.map((line) => Number(line.isYang)) ?? []),
      lastPrice: candles[candles.length - 1]?.close ?? NaN,
      indicators: this.indicators.map((indicator) => this.createPlots(indicator)),
    };
  }

  private createPlots({ series, settingIndex, colorIndex }: ActiveIndicator): IndicatorPlots {
    const { definition, values, columns } = series;
    const { fill } = definition;
    const outputs = Object.entries(getOutputs(definition, values));
    const findPlotIndex = (key: string) => outputs.findIndex(([outputKey]) => outputKey === key);
    return {
      settingIndex,
      title: formatIndicatorTitle(definition, values),
      color: getSeriesColor(colorIndex),
      isOverlay: definition.placement === 'overlay',
      levels: [...(definition.levels ?? [])],
      plots: outputs.map(([key, output], outputIndex) => {
        const { style = 'line', color = outputIndex, shift = 0, label = '' } = output;
        const column = columns[key]!;
        // Kagi has no time axis to shift along, so each line samples the shifted value instead.
        const sampledColumn = this.kagiLines?.map(
          (line) => column[line.sourceIndex - shift] ?? NaN,
        );
        return {
          values: new Float64Array(sampledColumn ?? column),
          style,
          color: typeof color === 'number' ? getSeriesColor(colorIndex + color) : color,
          shift: sampledColumn ? 0 : shift,
          label,
        };
      }),
      fill: fill
        ? {
            first: findPlotIndex(fill.between[0]),
            second: findPlotIndex(fill.between[1]),
            isDirectional: fill.isDirectional ?? false,
          }
        : null,
    };
  }
}
