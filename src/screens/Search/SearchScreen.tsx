import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Stack';
import { Screen } from '@/components/layout/Screen';
import { InstrumentRow } from '@/components/market/InstrumentRow';
import { InstrumentSearch } from '@/components/market/InstrumentSearch';
import { getInstrumentSubtitle, getInstrumentTitle } from '@/domain/instrument';
import { getInstrumentDescription, type InstrumentSummary } from '@/domain/instrumentSummary';
import { MAX_INSTRUMENT_COUNT } from '@/domain/watchlists';
import { recordRecentInstrument } from '@/stores/recentInstruments';
import { addToWatchlist, removeFromWatchlist, useActiveWatchlist } from '@/stores/watchlists';
import { spacing } from '@/theme/themes';

export function SearchScreen() {
  const { name, tokens } = useActiveWatchlist();
  return (
    <Screen
      title="Search"
      subtitle={`Adding to ${name} · ${tokens.length} / ${MAX_INSTRUMENT_COUNT}`}
      scroll={false}
    >
      <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
        <InstrumentSearch renderRow={(instrument) => <ResultRow instrument={instrument} />} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

function ResultRow({ instrument }: { instrument: InstrumentSummary }) {
  const navigation = useNavigation();
  const watchlist = useActiveWatchlist();
  const isListed = watchlist.tokens.includes(instrument.token);
  const fullTitle = `${getInstrumentTitle(instrument)}, ${getInstrumentSubtitle(instrument)}`;

  function openQuote() {
    Keyboard.dismiss();
    void recordRecentInstrument(instrument);
    navigation.navigate('Quote', { token: instrument.token, instrument });
  }

  function toggleListing() {
    if (isListed) return void removeFromWatchlist(watchlist.id, instrument.token);
    void recordRecentInstrument(instrument, { keepIndex: true });
    void addToWatchlist(watchlist.id, instrument);
  }

  return (
    <Row style={{ paddingRight: spacing.sm }}>
      <InstrumentRow
        instrument={instrument}
        detail={getInstrumentDescription(instrument)}
        trailing={null}
        onPress={openQuote}
        style={{ flex: 1, paddingRight: 0 }}
      />
      <IconButton
        icon={isListed ? 'check-circle' : 'add-circle-outline'}
        color={isListed ? 'gain' : 'brand'}
        label={`${isListed ? 'Remove' : 'Add'} ${fullTitle}`}
        onPress={toggleListing}
      />
    </Row>
  );
}
