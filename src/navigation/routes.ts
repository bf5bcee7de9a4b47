import type { ComponentType } from 'react';

import type { IconName } from '@/components/ui/iconSymbols';
import { BagDetailScreen } from '@/screens/bags/BagDetailScreen';
import { GoBagsScreen } from '@/screens/bags/GoBagsScreen';
import { DashboardScreen } from '@/screens/dashboard/DashboardScreen';
import { ReadinessScreen } from '@/screens/dashboard/ReadinessScreen';
import { HouseholdPlanScreen } from '@/screens/info/HouseholdPlanScreen';
import { InfoHubScreen } from '@/screens/info/InfoHubScreen';
import { MedicalCardScreen } from '@/screens/info/MedicalCardScreen';
import { PaperCopyScreen } from '@/screens/info/PaperCopyScreen';
import { FoodTimerScreen } from '@/screens/outage/FoodTimerScreen';
import { OutageModeScreen } from '@/screens/outage/OutageModeScreen';
import { ScreenLightScreen } from '@/screens/outage/ScreenLightScreen';
import { PowerScreen } from '@/screens/power/PowerScreen';
import { BackupScreen } from '@/screens/settings/BackupScreen';
import { DigestSettingsScreen } from '@/screens/settings/DigestSettingsScreen';
import { HouseholdSettingsScreen } from '@/screens/settings/HouseholdSettingsScreen';
import { RegionSettingsScreen } from '@/screens/settings/RegionSettingsScreen';
import { ReminderSettingsScreen } from '@/screens/settings/ReminderSettingsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { YourDataScreen } from '@/screens/settings/YourDataScreen';
import { QuickAddScreen } from '@/screens/supplies/QuickAddScreen';
import { ShoppingListScreen } from '@/screens/supplies/ShoppingListScreen';
import { SpreadsheetScreen } from '@/screens/supplies/SpreadsheetScreen';
import { SuppliesScreen } from '@/screens/supplies/SuppliesScreen';
import { VaultScreen } from '@/screens/vault/VaultScreen';
import type { RouteName } from '@/types/navigation';

interface Route {
  name: RouteName;
  component: ComponentType;
}

export const TAB_ROUTES: (Route & { label: string; icon: IconName })[] = [
  { name: 'Dashboard', component: DashboardScreen, label: 'Home', icon: 'home' },
  { name: 'Supplies', component: SuppliesScreen, label: 'Supplies', icon: 'supplies' },
  { name: 'GoBags', component: GoBagsScreen, label: 'Go-bags', icon: 'bag' },
  { name: 'Power', component: PowerScreen, label: 'Power', icon: 'power' },
  { name: 'InfoHub', component: InfoHubScreen, label: 'Info', icon: 'contactCard' },
];

/** Routes of the same navigator that have no tab and hide the tab bar. */
export const DETAIL_ROUTES: Route[] = [
  { name: 'Readiness', component: ReadinessScreen },
  { name: 'QuickAdd', component: QuickAddScreen },
  { name: 'ShoppingList', component: ShoppingListScreen },
  { name: 'Spreadsheet', component: SpreadsheetScreen },
  { name: 'BagDetail', component: BagDetailScreen },
  { name: 'MedicalCard', component: MedicalCardScreen },
  { name: 'HouseholdPlan', component: HouseholdPlanScreen },
  { name: 'PaperCopy', component: PaperCopyScreen },
  { name: 'Vault', component: VaultScreen },
  { name: 'OutageMode', component: OutageModeScreen },
  { name: 'FoodTimer', component: FoodTimerScreen },
  { name: 'ScreenLight', component: ScreenLightScreen },
  { name: 'Settings', component: SettingsScreen },
  { name: 'HouseholdSettings', component: HouseholdSettingsScreen },
  { name: 'RegionSettings', component: RegionSettingsScreen },
  { name: 'ReminderSettings', component: ReminderSettingsScreen },
  { name: 'DigestSettings', component: DigestSettingsScreen },
  { name: 'Backup', component: BackupScreen },
  { name: 'YourData', component: YourDataScreen },
];
