import styled from 'styled-components/native';

import { Card } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { STATUS_COLORS } from '@/components/orders/OrderPills';
import { STATUS_LABELS } from '@/domain/orders/status';
import { formatTimestamp } from '@/domain/time';
import type { Schema } from '@/services/api/types';
import { getServerTime } from '@/services/realtime/serverTime';
import { type ColorName, spacing } from '@/theme/themes';

export function StatusTimeline({ history }: Pick<Schema<'OrderDetail'>, 'history'>) {
  return (
    <Card style={{ gap: 0 }}>
      {history.map(({ status, note, ts }, index) => {
        const isLast = index === history.length - 1;
        return (
          <Row key={index} accessible gap="md" align="stretch">
            <Column align="center">
              <Marker $color={isLast ? STATUS_COLORS[status] : 'outline'} />
              {!isLast && <Connector />}
            </Column>
            <Column grow style={{ paddingBottom: isLast ? 0 : spacing.md }}>
              <Row gap="sm" justify="space-between">
                <Text weight="semibold">{STATUS_LABELS[status]}</Text>
                <Text numeric variant="caption" color="foregroundMuted">
                  {formatTimestamp(ts, getServerTime())}
                </Text>
              </Row>
              <Text variant="caption" color="foregroundMuted">
                {note}
              </Text>
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const Marker = styled.View<{ $color: ColorName }>(({ theme, $color }) => ({
  width: 10,
  height: 10,
  marginVertical: 5,
  borderRadius: 5,
  backgroundColor: theme.colors[$color],
}));

const Connector = styled.View(({ theme }) => ({
  flex: 1,
  width: 2,
  borderRadius: 1,
  backgroundColor: theme.colors.divider,
}));
