import { RiskStatements } from '@/components/auth/RiskStatements';
import { SupportContacts } from '@/components/auth/SupportContacts';
import { Card } from '@/components/common/Card';
import { Stat } from '@/components/common/LabelledValue';
import { QueryState } from '@/components/common/QueryState';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Text } from '@/components/common/Text';
import { Screen } from '@/components/layout/Screen';
import { APP_VERSION } from '@/config/appVersion';
import { useBroker } from '@/hooks/queries/client';
import { spacing } from '@/theme/themes';

export function SupportScreen() {
  const brokerQuery = useBroker();
  return (
    <Screen title="Help and about" onRefresh={brokerQuery.refetch}>
      <QueryState query={brokerQuery}>
        {(broker) => (
          <>
            <SectionLabel>Support</SectionLabel>
            <SupportContacts broker={broker} />

            <SectionLabel>Registration</SectionLabel>
            <Card style={{ gap: spacing.md }}>
              <Stat label="Member" value={broker.registeredName} />
              <Stat label="SEBI registration" value={broker.sebiRegistrationNumber} />
              <Stat label="Exchange member IDs" value={broker.exchangeMemberIds} />
            </Card>

            <SectionLabel>Risk disclosure on derivatives</SectionLabel>
            <RiskStatements text={broker.riskDisclosure} />
          </>
        )}
      </QueryState>
      <Text variant="caption" color="foregroundMuted" align="center">
        Sauda {APP_VERSION}
      </Text>
    </Screen>
  );
}
