import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Button } from '@/components/common/Button';
import { GroupedList } from '@/components/common/GroupedList';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Note } from '@/components/common/Note';
import { QueryState } from '@/components/common/QueryState';
import { SectionLabel } from '@/components/common/SectionLabel';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Column, Row } from '@/components/common/Stack';
import { StateMessage } from '@/components/common/StateMessage';
import { TextField } from '@/components/common/TextField';
import { type Segment, SEGMENT_LABELS } from '@/domain/instrument';
import { MAX_QUERY_LENGTH } from '@/domain/instrumentSearch';
import { type InstrumentSummary, isExpired } from '@/domain/instrumentSummary';
import { SEGMENTS } from '@/domain/quote';
import { useInstrumentSearch } from '@/hooks/useInstrumentSearch';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { getServerTime } from '@/services/realtime/serverTime';
import { clearRecentInstrumentsWithUndo, useRecentInstruments } from '@/stores/recentInstruments';
import { spacing } from '@/theme/themes';

const SEGMENT_OPTIONS = [
  { value: 'all' as const, label: 'All' },
  ...SEGMENTS.map((segment) => ({ value: segment, label: SEGMENT_LABELS[segment] })),
];

type RenderRow = (instrument: InstrumentSummary) => ReactElement;

/** The search field, its segment chips, and the results or recent instruments. */
export function InstrumentSearch({ renderRow }: { renderRow: RenderRow }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const [text, setText] = useState('');
  const [segment, setSegment] = useState<Segment>();
  const { isActive, results, serverQuery } = useInstrumentSearch(text, segment);

  function renderContent() {
    if (!isActive) return <RecentInstruments segment={segment} renderRow={renderRow} />;
    if (results.length === 0) {
      return (
        <QueryState query={serverQuery}>
          {() => <NoMatch segment={segment} onWiden={() => setSegment(undefined)} />}
        </QueryState>
      );
    }
    return (
      <>
        {serverQuery.error && !serverQuery.data && (
          <Note icon="cloud-off" color="warning">
            Showing matches saved on this phone. F&O contracts need a connection.
          </Note>
        )}
        {/* The key returns the list to its top for a new search. */}
        <ResultList key={`${segment}:${text}`} instruments={results} renderRow={renderRow} />
      </>
    );
  }

  return (
    <Column grow gap="md">
      <TextField
        autoFocus
        hideLabel
        label="Search instruments"
        placeholder={isLargeText ? 'Symbol' : 'Symbol, company or contract'}
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
        leading={
          serverQuery.isFetching ? (
            <ActivityIndicator aria-label="Searching" color={colors.brand} style={{ width: 24 }} />
          ) : (
            <Icon name="search" color="foregroundMuted" />
          )
        }
        trailing={
          text !== '' && (
            <IconButton
              icon="close"
              label="Clear search"
              color="foregroundMuted"
              size={20}
              onPress={() => setText('')}
              style={{ marginRight: -spacing.sm }}
            />
          )
        }
      />
      <SegmentedControl
        label="Segment"
        layout="scroll"
        options={SEGMENT_OPTIONS}
        value={segment ?? 'all'}
        onChange={(value) => setSegment(value === 'all' ? undefined : value)}
      />
      {renderContent()}
    </Column>
  );
}

function ResultList(props: { instruments: InstrumentSummary[]; renderRow: RenderRow }) {
  return (
    <GroupedList
      data={props.instruments.filter((instrument) => !isExpired(instrument, getServerTime()))}
      keyExtractor={(instrument) => instrument.token}
      renderRow={props.renderRow}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

function RecentInstruments({ segment, renderRow }: { segment?: Segment; renderRow: RenderRow }) {
  const recents = useRecentInstruments().filter(
    (instrument) =>
      (!segment || instrument.segment === segment) && !isExpired(instrument, getServerTime()),
  );
  if (recents.length === 0) {
    return (
      <StateMessage
        icon="search"
        title="Type at least 2 characters"
        message="Try “reliance”, “nifty 25000 ce”, “banknifty fut” or “gold dec”."
      />
    );
  }
  return (
    <>
      <Row justify="space-between" style={{ marginVertical: -spacing.sm }}>
        <SectionLabel>Recent</SectionLabel>
        <Button
          label="Clear"
          aria-label="Clear recent searches"
          variant="text"
          size="small"
          onPress={() => void clearRecentInstrumentsWithUndo()}
        />
      </Row>
      <ResultList instruments={recents} renderRow={renderRow} />
    </>
  );
}

function NoMatch({ segment, onWiden }: { segment?: Segment; onWiden: () => void }) {
  return (
    <StateMessage
      icon="search-off"
      title={segment ? `No match in ${SEGMENT_LABELS[segment]}` : 'No match'}
      message="Check the spelling, or try the company’s name."
      action={segment && { label: 'Search all segments', onPress: onWiden }}
    />
  );
}
