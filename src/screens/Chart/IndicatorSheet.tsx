import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import {
  findIndicator,
  INDICATOR_CATEGORIES,
  INDICATORS,
  searchIndicators,
} from '@/charting/indicators/catalogue';
import { formatIndicatorTitle, type IndicatorDefinition } from '@/charting/indicators/definition';
import { resolveParameters } from '@/charting/indicators/parameters';
import { MAX_INDICATOR_COUNT, type IndicatorSetting } from '@/charting/layout';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { ListCell } from '@/components/common/ListCell';
import { Note } from '@/components/common/Note';
import { Pill } from '@/components/common/Pill';
import { SectionLabel } from '@/components/common/SectionLabel';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Sheet } from '@/components/common/Sheet';
import { Column, Row } from '@/components/common/Stack';
import { StateMessage } from '@/components/common/StateMessage';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { Touchable } from '@/components/common/Touchable';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { changeChartLayout } from '@/stores/chartLayouts';
import { spacing } from '@/theme/themes';

import { IndicatorEditor, removeIndicator } from './IndicatorEditor';

const POPULAR_IDS = ['ema', 'sma', 'rsi', 'macd', 'vwap', 'supertrend', 'bollinger-bands', 'cpr'];
const CATEGORIES = [
  { name: 'Popular', indicators: POPULAR_IDS.flatMap((id) => findIndicator(id) ?? []) },
  ...INDICATOR_CATEGORIES,
];
const CATEGORY_OPTIONS = CATEGORIES.map(({ name }, index) => ({ value: index, label: name }));

interface IndicatorSheetProps {
  token: string;
  indicators: IndicatorSetting[];
  onClose: () => void;
}

export function IndicatorSheet({ token, indicators, onClose }: IndicatorSheetProps) {
  const [searchText, setSearchText] = useState('');
  const [categoryIndex, setCategoryIndex] = useState(0);
  const [editedIndex, setEditedIndex] = useState<number>();
  const isLargeText = useIsLargeText();
  const isSearching = searchText.trim() !== '';
  const isFull = indicators.length >= MAX_INDICATOR_COUNT;

  function addIndicator({ id, parameters }: IndicatorDefinition) {
    changeChartLayout(token, {
      indicators: [...indicators, { id, params: resolveParameters(parameters) }],
    });
    onClose();
  }

  if (editedIndex !== undefined) {
    return (
      <IndicatorEditor
        token={token}
        indicators={indicators}
        settingIndex={editedIndex}
        onClose={() => setEditedIndex(undefined)}
      />
    );
  }

  const activeRows = !isSearching && indicators.length > 0 && (
    <Column gap="xs" style={{ paddingTop: spacing.xs }}>
      <SectionLabel>On this chart</SectionLabel>
      {indicators.map((setting, index) => (
        <ActiveRow
          key={index}
          setting={setting}
          onEdit={() => setEditedIndex(index)}
          onRemove={() => removeIndicator(token, indicators, index)}
        />
      ))}
      <SectionLabel>{CATEGORIES[categoryIndex]!.name}</SectionLabel>
    </Column>
  );

  return (
    <Sheet
      visible
      scroll={false}
      title="Indicators"
      subtitle={`${indicators.length} of ${MAX_INDICATOR_COUNT} on this chart`}
      onClose={onClose}
    >
      <TextField
        label="Search indicators"
        hideLabel
        placeholder={isLargeText ? 'Search' : `Search ${INDICATORS.length} indicators`}
        leading={<Icon name="search" color="foregroundMuted" />}
        autoCapitalize="none"
        value={searchText}
        onChangeText={setSearchText}
      />
      {!isSearching && (
        <SegmentedControl
          label="Category"
          layout="scroll"
          options={CATEGORY_OPTIONS}
          value={categoryIndex}
          onChange={setCategoryIndex}
        />
      )}
      {isFull && (
        <Note icon="info-outline" color="warning">
          {`A chart holds ${MAX_INDICATOR_COUNT} indicators. Remove one to add another.`}
        </Note>
      )}
      <FlashList
        CellRendererComponent={ListCell}
        // A new list starts at its top.
        key={isSearching ? 'search' : categoryIndex}
        data={isSearching ? searchIndicators(searchText) : CATEGORIES[categoryIndex]!.indicators}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <CatalogueRow definition={item} disabled={isFull} onPress={() => addIndicator(item)} />
        )}
        ListHeaderComponent={activeRows && categoryIndex === 0 ? activeRows : null}
        ListEmptyComponent={
          <StateMessage
            icon="search-off"
            title="No such indicator"
            message="Try its short name, such as RSI, or clear the search to browse."
          />
        }
      />
    </Sheet>
  );
}

interface ActiveRowProps {
  setting: IndicatorSetting;
  onEdit: () => void;
  onRemove: () => void;
}

function ActiveRow({ setting, onEdit, onRemove }: ActiveRowProps) {
  const definition = findIndicator(setting.id);
  const title = definition
    ? formatIndicatorTitle(definition, resolveParameters(definition.parameters, setting.params))
    : 'No longer available';
  return (
    <Row style={{ marginRight: -spacing.sm }}>
      <Text variant="body" weight="semibold" color="brand" style={{ flex: 1 }}>
        {title}
      </Text>
      {definition && <IconButton icon="tune" label={`Edit ${title}`} size={22} onPress={onEdit} />}
      <IconButton
        icon="delete-outline"
        label={`Remove ${title}`}
        color="foregroundMuted"
        size={22}
        onPress={onRemove}
      />
    </Row>
  );
}

interface CatalogueRowProps {
  definition: IndicatorDefinition;
  disabled: boolean;
  onPress: () => void;
}

function CatalogueRow({ definition, ...props }: CatalogueRowProps) {
  const { name, shortName, description } = definition;
  return (
    <Touchable aria-label={`Add ${name}`} accessibilityHint={description} {...props}>
      <Row gap="md" style={{ paddingVertical: 10 }}>
        <Column grow style={{ gap: 2 }}>
          <Row wrap style={{ columnGap: spacing.sm }}>
            <Text weight="semibold">{name}</Text>
            {!name.includes(shortName) && <Pill label={shortName} color="foregroundMuted" />}
          </Row>
          <Text variant="caption" color="foregroundMuted">
            {description}
          </Text>
        </Column>
        <Icon name="add-circle-outline" size={22} color="brand" />
      </Row>
    </Touchable>
  );
}
