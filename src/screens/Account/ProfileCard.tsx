import styled from 'styled-components/native';

import { HeroCard } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { SEGMENT_LABELS } from '@/domain/instrument';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Schema } from '@/services/api/types';
import { spacing } from '@/theme/themes';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([firstLetter]) => firstLetter?.toUpperCase()).join('');
}

export function ProfileCard({ client }: { client: Schema<'Client'> }) {
  const isLargeText = useIsLargeText();
  return (
    <HeroCard style={{ gap: spacing.lg }}>
      <Row gap="md">
        {!isLargeText && (
          <Avatar aria-hidden>
            <Text variant="heading" color="brandContrast">
              {getInitials(client.name)}
            </Text>
          </Avatar>
        )}
        <Column grow>
          <Text variant="heading">{client.name}</Text>
          <Text color="foregroundMuted" selectable>
            {client.id} · {client.plan.name} plan
          </Text>
        </Column>
      </Row>
      <Row gap="sm" wrap>
        {client.segmentsEnabled.map((segment) => (
          <Pill key={segment} label={SEGMENT_LABELS[segment].toUpperCase()} color="highlight" />
        ))}
      </Row>
    </HeroCard>
  );
}

const Avatar = styled.View(({ theme }) => ({
  width: 56,
  height: 56,
  borderRadius: 28,
  alignItems: 'center',
  justifyContent: 'center',
  backgroundColor: theme.colors.brand,
}));
