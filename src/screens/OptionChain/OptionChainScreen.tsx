import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { QueryState } from '@/components/common/QueryState';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SkeletonRows } from '@/components/common/Skeleton';
import { StateMessage } from '@/components/common/StateMessage';
import { Screen } from '@/components/layout/Screen';
import { MarketStatusPill } from '@/components/market/MarketStatusPill';
import { QuoteLine } from '@/components/market/QuoteLine';
import { formatShortDate } from '@/domain/time';
import { useOptionChain } from '@/hooks/queries/optionChain';
import { sizes } from '@/theme/themes';

import { ChainSummary } from './ChainSummary';
import { OptionSheet, type OptionSelection } from './OptionSheet';
import { StrikeList } from './StrikeList';

export function OptionChainScreen({ route }: StaticScreenProps<{ token: string }>) {
  const { token } = route.params;
  const navigation = useNavigation();
  const [expiry, setExpiry] = useState<string>();
  const [showsGreeks, setShowsGreeks] = useState(false);
  const [selection, setSelection] = useState<OptionSelection>();
  // The first reply keeps the header and the expiries in place while another expiry loads.
  const [firstReply, setFirstReply] = useState<ReturnType<typeof useOptionChain>['data']>();
  const query = useOptionChain(token, expiry);
  if (query.data && !firstReply) setFirstReply(query.data);

  const chain = query.data?.chain;
  const { expiries = [], chain: knownChain } = query.data ?? firstReply ?? {};

  return (
    <Screen
      title={knownChain ? `${knownChain.sampleOption.symbol} options` : 'Option chain'}
      titleAccessory={knownChain && <MarketStatusPill segment={knownChain.sampleOption.segment} />}
      subtitle={knownChain && <QuoteLine instrument={knownChain.underlying} />}
      actions={
        knownChain && (
          <Button
            label={showsGreeks ? 'OI' : 'Greeks'}
            aria-label={showsGreeks ? 'Show open interest' : 'Show Greeks'}
            variant="text"
            size="small"
            style={{ minWidth: sizes.touchTarget, paddingLeft: 0 }}
            onPress={() => setShowsGreeks(!showsGreeks)}
          />
        )
      }
      scroll={false}
      footer={chain && <ChainSummary chain={chain} />}
    >
      {expiries.length > 0 && (
        <SegmentedControl
          label="Expiry"
          layout="scroll"
          options={expiries.map((value) => ({ value, label: formatShortDate(value) }))}
          value={chain?.expiry ?? expiry}
          onChange={setExpiry}
        />
      )}
      <QueryState query={query} skeleton={<SkeletonRows rowCount={8} />}>
        {() =>
          chain ? (
            <StrikeList
              key={chain.expiry}
              chain={chain}
              showsGreeks={showsGreeks}
              onSelect={setSelection}
              onRefresh={query.refetch}
            />
          ) : (
            <StateMessage
              icon="table-rows"
              title="No options listed"
              message="Options trade on indices such as NIFTY, and on the larger shares."
              action={{ label: 'Search for another', onPress: () => navigation.navigate('Search') }}
            />
          )
        }
      </QueryState>
      {chain && selection && (
        <OptionSheet chain={chain} selection={selection} onClose={() => setSelection(undefined)} />
      )}
    </Screen>
  );
}
