import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { MapParams, PlaceFormParams } from './mapRoutes';

export type TabParamList = {
  Map: MapParams | undefined;
  Lists: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PlaceSheet: { placeId: string };
  PlaceChooser: { placeIds: string[] };
  PlaceForm: PlaceFormParams;
  /** Without `groupId`, the form creates a group. */
  GroupForm: { groupId?: string; returnTo?: 'PlaceForm' };
  History: { placeId: string };
  Groups: undefined;
  ImportExport: undefined;
  Privacy: undefined;
  Account: undefined;
  Plan: undefined;
  Terms: undefined;
  /** `groupId` selects the group that starts expanded. */
  Sharing: { groupId?: string } | undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation reads this interface to type useNavigation.
    interface RootParamList extends RootStackParamList {}
  }
}
