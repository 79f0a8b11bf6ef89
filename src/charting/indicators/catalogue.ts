import { BANDS } from './categories/bands';
import { LEVELS } from './categories/levels';
import { MOMENTUM } from './categories/momentum';
import { MOVING_AVERAGES } from './categories/movingAverages';
import { OSCILLATORS } from './categories/oscillators';
import { TREND } from './categories/trend';
import { TREND_STRENGTH } from './categories/trendStrength';
import { VOLATILITY } from './categories/volatility';
import { VOLUME } from './categories/volume';
import type { IndicatorDefinition } from './definition';

export const INDICATOR_CATEGORIES = [
  { name: 'Averages', indicators: MOVING_AVERAGES },
  { name: 'Oscillators', indicators: OSCILLATORS },
  { name: 'Momentum', indicators: MOMENTUM },
  { name: 'Trend', indicators: [...TREND, ...TREND_STRENGTH] },
  { name: 'Bands and levels', indicators: [...BANDS, ...LEVELS] },
  { name: 'Volatility', indicators: VOLATILITY },
  { name: 'Volume and OI', indicators: VOLUME },
];

export const INDICATORS = INDICATOR_CATEGORIES.flatMap((category) => category.indicators);

export function findIndicator(id: string): IndicatorDefinition | undefined {
  return INDICATORS.find((indicator) => indicator.id === id);
}

/** Returns the indicators whose names hold every word of `query`, exact abbreviations first. */
export function searchIndicators(query: string): IndicatorDefinition[] {
  const phrase = query.trim().toLowerCase();
  const words = phrase.split(/\s+/);
  const getRank = ({ shortName }: IndicatorDefinition) =>
    shortName.toLowerCase() === phrase ? 0 : shortName.toLowerCase().includes(phrase) ? 1 : 2;
  return INDICATORS.filter(({ name, shortName }) =>
    words.every((word) => `${name} ${shortName}`.toLowerCase().includes(word)),
  ).sort((first, second) => getRank(first) - getRank(second));
}
