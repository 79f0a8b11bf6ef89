import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ListRow, SwitchRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { SectionLabel } from '@/components/common/SectionLabel';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Column } from '@/components/common/Stack';
import { Screen } from '@/components/layout/Screen';
import { useClient } from '@/hooks/queries/client';
import { changeSettings, useSettings } from '@/stores/settings';
import { signOut } from '@/stores/signIn';
import { spacing } from '@/theme/themes';

import { DataUsedRow } from './DataUsedRow';

const THEME_OPTIONS = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
] as const;

export function SettingsScreen() {
  const navigation = useNavigation();
  const settings = useSettings();
  const client = useClient().data;
  const [isAskingToSignOut, setIsAskingToSignOut] = useState(false);

  return (
    <Screen title="Settings">
      <SectionLabel>Display</SectionLabel>
      <RowGroup>
        <>
          <ListRow icon="palette" title="Theme" subtitle="System follows your phone" />
          <Column style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.md }}>
            <SegmentedControl
              label="Theme"
              layout="equal"
              options={THEME_OPTIONS}
              value={settings.theme}
              onChange={(theme) => changeSettings({ theme })}
            />
          </Column>
        </>
        <SwitchRow
          icon="lightbulb"
          title="Helper hints"
          subtitle="Explain products and order types"
          value={settings.hintsOn}
          onChange={(hintsOn) => changeSettings({ hintsOn })}
        />
      </RowGroup>

      <SectionLabel>Data</SectionLabel>
      <RowGroup>
        <SwitchRow
          icon="data-saver-on"
          title="Data saver"
          subtitle="Prices once a second, lighter charts"
          value={settings.dataSaver}
          onChange={(dataSaver) => changeSettings({ dataSaver })}
        />
        <DataUsedRow />
      </RowGroup>

      <SectionLabel>Security</SectionLabel>
      <RowGroup>
        <ListRow icon="lock" title="Change PIN" onPress={() => navigation.navigate('ChangePin')} />
        <ListRow
          icon="devices"
          title="Signed-in devices"
          onPress={() => navigation.navigate('Devices')}
        />
      </RowGroup>

      <SectionLabel>Account</SectionLabel>
      <RowGroup>
        <ListRow
          icon="percent"
          title="Plan and fees"
          subtitle={client?.plan.name}
          onPress={() => navigation.navigate('Plan')}
        />
        <ListRow
          icon="support-agent"
          title="Help and about"
          onPress={() => navigation.navigate('Support')}
        />
        <ListRow
          icon="logout"
          color="loss"
          title="Sign out"
          trailing={null}
          onPress={() => setIsAskingToSignOut(true)}
        />
      </RowGroup>

      <ConfirmDialog
        visible={isAskingToSignOut}
        title="Sign out of Sauda?"
        message="Your open orders and positions stay as they are. Your watchlists stay on this phone."
        confirmLabel="Sign out"
        destructive
        onConfirm={signOut}
        onCancel={() => setIsAskingToSignOut(false)}
      />
    </Screen>
  );
}
