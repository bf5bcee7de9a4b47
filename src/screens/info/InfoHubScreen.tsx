import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ContactsTab } from '@/components/info/ContactsTab';
import { InfoShortcuts } from '@/components/info/InfoShortcuts';
import { MedicalCardsTab } from '@/components/info/MedicalCardsTab';
import { RoutesTab } from '@/components/info/RoutesTab';
import { TabScreen } from '@/components/layout/TabScreen';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDesignTokens } from '@/hooks/useDesignTokens';
import type { InfoTab, RouteParamList } from '@/types/navigation';

const TABS: { value: InfoTab; label: string }[] = [
  { value: 'contacts', label: 'Contacts' },
  { value: 'medicalCards', label: 'Medical cards' },
  { value: 'routes', label: 'Routes' },
];

export function InfoHubScreen(): ReactElement {
  const navigation = useNavigation<BottomTabNavigationProp<RouteParamList, 'InfoHub'>>();
  const selectedTab = useRoute<RouteProp<RouteParamList, 'InfoHub'>>().params?.tab ?? 'contacts';
  const { colors } = useDesignTokens();

  return (
    <TabScreen
      title="Info"
      actions={
        <IconButton
          icon="print"
          label="Paper copy"
          backgroundColor={colors.panel}
          onPress={() => navigation.navigate('PaperCopy')}
        />
      }
    >
      <InfoShortcuts />
      <SegmentedControl
        segments={TABS}
        value={selectedTab}
        onChange={(tab) => navigation.setParams({ tab })}
      />
      {selectedTab === 'contacts' && <ContactsTab />}
      {selectedTab === 'medicalCards' && <MedicalCardsTab />}
      {selectedTab === 'routes' && <RoutesTab />}
    </TabScreen>
  );
}
