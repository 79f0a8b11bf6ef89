import { useEffect } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';

import { RiskStatements } from '@/components/auth/RiskStatements';
import { Button } from '@/components/common/Button';
import { IconBadge } from '@/components/common/Icon';
import { QueryState } from '@/components/common/QueryState';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { NoticeScreen } from '@/components/layout/NoticeScreen';
import { useBroker, useClient } from '@/hooks/queries/client';
import { acceptRisk, signOut } from '@/stores/signIn';

/** SEBI requires a client with F&O to acknowledge this at every sign-in. Others pass through. */
export function RiskDisclosureScreen() {
  const { colors } = useTheme();
  const clientQuery = useClient();
  const brokerQuery = useBroker();
  const tradesDerivatives = clientQuery.data?.segmentsEnabled.includes('FO');

  useEffect(() => {
    if (tradesDerivatives === false) void acceptRisk();
  }, [tradesDerivatives]);

  const spinner = <ActivityIndicator aria-label="Loading" size="large" color={colors.brand} />;
  const isDisclosureShown = tradesDerivatives && brokerQuery.data;

  return (
    <NoticeScreen
      actions={
        <>
          {isDisclosureShown && <Button label="I understand" onPress={acceptRisk} />}
          <Button variant="text" size="small" label="Sign out" onPress={signOut} />
        </>
      }
    >
      <QueryState query={clientQuery} skeleton={spinner}>
        {() =>
          tradesDerivatives && (
            <QueryState query={brokerQuery} skeleton={spinner}>
              {(broker) => (
                <>
                  <Column align="center" gap="sm">
                    <IconBadge name="warning-amber" color="warning" size={84} />
                    <Text role="heading" variant="title" align="center">
                      Risk disclosure on derivatives
                    </Text>
                    <Text color="foregroundMuted" align="center">
                      SEBI asks us to show you this each time you sign in.
                    </Text>
                  </Column>
                  <RiskStatements text={broker.riskDisclosure} />
                </>
              )}
            </QueryState>
          )
        }
      </QueryState>
    </NoticeScreen>
  );
}
