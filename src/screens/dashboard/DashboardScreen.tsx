import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MilestoneNotice } from '@/components/dashboard/MilestoneNotice';
import { TabScreen } from '@/components/layout/TabScreen';
import { OutageButton } from '@/components/outage/OutageButton';
import { IconButton } from '@/components/ui/IconButton';

export function DashboardScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <TabScreen
      title="Your household could last"
      actions={
        <IconButton
          icon="settings"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <OutageButton />
      <MilestoneNotice />
    </TabScreen>
  );
}
