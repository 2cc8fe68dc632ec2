import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AnalysisRequest } from '../lib/api.gen';
import type { RiderListKind } from '../lib/riders';
import type { ImportCandidate } from '../utils/importCandidate';

/** What the rider was trying to use when Paywall opened. */
export type PremiumFeature = 'analyses' | 'alternatives' | 'weather' | 'export' | 'layers' | 'pace';

export type SignedOutParamList = {
  Welcome: undefined;
  EmailEntry: undefined;
  CodeEntry: { email: string };
};

export type TabParamList = {
  Library: undefined;
  Discover: undefined;
  Profile: undefined;
};

export type SignedInParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  History: { routeId?: string } | undefined;
  Import: { candidate?: ImportCandidate; listId?: string } | undefined;
  StravaImport: { callbackUrl?: string } | undefined;
  WikilocImport: { sharedText?: string; openedTrailId?: string } | undefined;
  /** `request` is what Retry sends after a failure. */
  AnalysisProgress: { routeId: string; request?: AnalysisRequest };
  RouteDetail: { routeId: string; analysisId?: string };
  Weather: { routeId: string; startAt?: string };
  RideThrough: { routeId: string; analysisId?: string };
  Alternatives: { routeId: string; hazardId?: string };
  Publish: { routeId: string };
  PublicRoute: { routeId: string };
  PublicRouteMap: { routeId: string; hazardId?: string };
  Rider: { riderId: string };
  RiderList: { riderId: string; kind: RiderListKind };
  Reports: undefined;
  Paywall: { feature?: PremiumFeature } | undefined;
  About: undefined;
};

type StackParamList = SignedOutParamList & SignedInParamList;

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
