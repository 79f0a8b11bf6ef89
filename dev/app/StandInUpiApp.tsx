import { Modal, ScrollView } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { create } from 'zustand';

import { Button } from '@/components/common/Button';
import { IconBadge } from '@/components/common/Icon';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { formatRupees } from '@/domain/numberFormat';
import { getDeviceServices, type UpiLauncher } from '@/services/device/deviceServices';
import { spacing, themes } from '@/theme/themes';

interface Payment {
  parameters: URLSearchParams;
  reply: (response: string | null) => void;
}

interface Scenario {
  label: string;
  appStatus: 'SUCCESS' | 'FAILURE' | null;
  bankStatus: 'success' | 'failed' | null;
}

const SCENARIOS: Scenario[] = [
  { label: 'Approve the payment', appStatus: 'SUCCESS', bankStatus: 'success' },
  { label: 'Decline the payment', appStatus: 'FAILURE', bankStatus: null },
  { label: 'Pay, and return no answer', appStatus: null, bankStatus: 'success' },
  { label: 'Report success, bank declines', appStatus: 'SUCCESS', bankStatus: 'failed' },
  { label: 'Report success, bank stays silent', appStatus: 'SUCCESS', bankStatus: null },
];

const usePayment = create<Payment | null>(() => null);

export const standInUpiLauncher: UpiLauncher = {
  launchPayment: (url) =>
    new Promise((reply) => {
      usePayment.setState({ parameters: new URLSearchParams(url.split('?')[1]), reply }, true);
    }),
};

async function playScenario({ parameters, reply }: Payment, { appStatus, bankStatus }: Scenario) {
  const ref = parameters.get('tr');
  usePayment.setState(null, true);
  reply(appStatus && `txnId=STANDIN&Status=${appStatus}&txnRef=${ref}`);
  if (bankStatus === null) return;

  const body = JSON.stringify({ ref, status: bankStatus, amount: parameters.get('am') });
  const response = await fetch(`${getDeviceServices().apiUrl}/dev/bank/confirmations`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body,
  });
  // The control routes answer only the machine that runs the dev server, so never a phone.
  if (!response.ok) console.warn(`POST this body to /dev/bank/confirmations: ${body}`);
}

/** Covers the app while a payment is open, as a real UPI app would. Render it beside `App`. */
export function StandInUpiApp() {
  const payment = usePayment();
  if (!payment) return null;
  const { parameters } = payment;
  const closeWithoutPaying = () =>
    playScenario(payment, { label: 'Back', appStatus: null, bankStatus: null });

  return (
    <ThemeProvider theme={themes.light}>
      <Modal aria-label="Stand-in UPI app" onRequestClose={closeWithoutPaying}>
        <ScrollView
          style={{ backgroundColor: themes.light.colors.cardBackground }}
          contentContainerStyle={{
            flexGrow: 1,
            justifyContent: 'center',
            gap: spacing.sm,
            padding: spacing.xl,
          }}
        >
          <Column align="center" gap="xs" style={{ marginBottom: spacing.xl }}>
            <IconBadge name="science" color="highlight" size={64} />
            <Text role="heading" variant="subheading">
              Stand-in UPI app
            </Text>
            <Text variant="title">{formatRupees(parameters.get('am') ?? '0')}</Text>
            <Text color="foregroundMuted" align="center">
              {`To ${parameters.get('pn')}\n${parameters.get('pa')}\nNo real money moves.`}
            </Text>
          </Column>
          {SCENARIOS.map((scenario, index) => (
            <Button
              key={scenario.label}
              label={scenario.label}
              size="small"
              variant={index === 0 ? 'primary' : 'secondary'}
              onPress={() => playScenario(payment, scenario)}
            />
          ))}
        </ScrollView>
      </Modal>
    </ThemeProvider>
  );
}
