import type { Candle, CandleInterval } from '../candle';
import type { VolumeProfile } from './volumeProfile';
import type { Parameter, Parameters, ParameterValues } from './parameters';

/** A number stands for `{ value }`. Null, and any missing output, leave a gap in the plot. */
export type IndicatorResult = number | Record<string, number | null | undefined> | null;

/** Takes each candle in order. `isReplacement` marks a new version of the previous candle. */
export type Calculator = (candle: Candle, isReplacement: boolean) => IndicatorResult;

/**
 * `level` draws unconnected horizontal steps, `columns` takes each candle's colour, and `legend`
 * only shows its value.
 */
export type PlotStyle = 'line' | 'level' | 'dots' | 'histogram' | 'columns' | 'legend';

interface Output {
  /** Defaults to `line`. */
  style?: PlotStyle;
  /** A number is an offset from the indicator's own colour. Defaults to the output's index. */
  color?: 'gain' | 'loss' | 'foregroundMuted' | number;
  /** Draws the value this many candles later, or earlier if negative. */
  shift?: number;
  label?: string;
}

export type Outputs = Record<string, Output>;

export interface Fill {
  between: [string, string];
  /** Uses the gain colour where the first output is the higher one, and else the loss colour. */
  isDirectional?: boolean;
}

interface Declaration<Values> {
  /** Stored in layouts, so it must never change. */
  id: string;
  name: string;
  /** Shown in the legend, before the parameter values. */
  shortName: string;
  description: string;
  placement: 'overlay' | 'pane';
  /** Defaults to one line, named `value`. */
  outputs?: Outputs | ((values: Values) => Outputs);
  fill?: Fill;
  /** Dashed guides of a pane. The area between two of them is tinted. */
  levels?: number[];
  createCalculator?: (values: Values, interval: CandleInterval) => Calculator;
  /** Instead of a calculator, for a `value` line whose past changes with new candles. */
  computeSeries?: (values: Values, candles: readonly Candle[]) => number[];
  /** Instead of a calculator, for a histogram by price of the candles on screen. */
  computeProfile?: (values: Values, candles: readonly Candle[]) => VolumeProfile | null;
}

export interface IndicatorDefinition extends Declaration<ParameterValues> {
  parameters: Parameters;
}

/** Types the callbacks of `declaration` by the keys of its `parameters`. */
export function defineIndicator<Key extends string = never>(
  declaration: Declaration<Record<Key, number>> & { parameters?: Record<Key, Parameter> },
): IndicatorDefinition {
  return { parameters: {}, ...declaration } as IndicatorDefinition;
}

export function getOutputs(definition: IndicatorDefinition, values: ParameterValues): Outputs {
  const { outputs = { value: {} } } = definition;
  return typeof outputs === 'function' ? outputs(values) : outputs;
}

/** Returns the legend's title, such as "MACD 12 26 9". */
export function formatIndicatorTitle(definition: IndicatorDefinition, values: ParameterValues) {
  const shownValues = Object.values(values).slice(0, 3);
  return [definition.shortName, ...shownValues].join(' ');
}
