import { analyseOption } from '@/domain/options/analysis';
import type { ExpiryChain } from '@/hooks/queries/optionChain';
import { getServerTime } from '@/services/realtime/serverTime';
import { useQuoteStore } from '@/stores/quotes';

/** Returns the option's IV and Greeks at the live spot price. */
export function useOptionAnalysis(chain: ExpiryChain, option: Parameters<typeof analyseOption>[1]) {
  const spotPrice = useQuoteStore(({ quotes }) => quotes[chain.underlying.token]?.ltp);
  return analyseOption(chain, option, getServerTime(), spotPrice);
}
