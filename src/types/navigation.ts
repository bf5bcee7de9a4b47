import type { Appliance } from './content';
import type { LineFilter } from './supplies';

export type InfoTab = 'contacts' | 'medicalCards' | 'routes';

export type RouteParamList = {
  Dashboard: undefined;
  Supplies: { filter: LineFilter } | undefined;
  GoBags: undefined;
  Power: undefined;
  InfoHub: { tab: InfoTab } | undefined;

  Readiness: undefined;
  QuickAdd: undefined;
  ShoppingList: undefined;
  Spreadsheet: undefined;
  BagDetail: { bagId: number };
  MedicalCard: { cardId: number };
  HouseholdPlan: undefined;
  PaperCopy: undefined;
  Vault: undefined;

  OutageMode: undefined;
  FoodTimer: { appliance: Appliance };
  ScreenLight: { mode: 'flashlight' | 'nightLight' };

  Settings: undefined;
  HouseholdSettings: undefined;
  RegionSettings: undefined;
  ReminderSettings: undefined;
  DigestSettings: undefined;
  Backup: undefined;
  YourData: undefined;
};

export type RouteName = keyof RouteParamList;

/** A route name with its params, accepted by `CommonActions.navigate`. */
export type Destination = {
  [Name in RouteName]: undefined extends RouteParamList[Name]
    ? { name: Name; params?: RouteParamList[Name] }
    : { name: Name; params: RouteParamList[Name] };
}[RouteName];

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParamList {}
  }
}
