import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SheetHost } from '../components/common';
import { useReceiptDelivery } from '../hooks/useBilling';
import { useIncomingItems } from '../hooks/useIncomingItems';
import { useSessionSync } from '../hooks/useSessionSync';
import { useCacheSync } from '../offline/useCacheSync';
import { usePendingImportUpload } from '../offline/usePendingImportUpload';
import { AboutScreen } from '../screens/AboutScreen';
import { AlternativesScreen } from '../screens/AlternativesScreen';
import { AnalysisProgressScreen } from '../screens/AnalysisProgressScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PublicRouteMapScreen } from '../screens/PublicRouteMapScreen';
import { PublicRouteScreen } from '../screens/PublicRouteScreen';
import { PublishScreen } from '../screens/PublishScreen';
import { ReportsScreen } from '../screens/ReportsScreen';
import { RideThroughScreen } from '../screens/RideThroughScreen';
import { RiderScreen } from '../screens/RiderScreen';
import { RiderListScreen } from '../screens/RiderListScreen';
import { RouteDetailScreen } from '../screens/RouteDetailScreen';
import { StravaImportScreen } from '../screens/StravaImportScreen';
import { WeatherScreen } from '../screens/WeatherScreen';
import { WikilocImportScreen } from '../screens/WikilocImportScreen';
import { TabNavigator } from './TabNavigator';
import type { SignedInParamList } from './types';

const Stack = createNativeStackNavigator<SignedInParamList>();

/** Not `presentation: 'modal'`: on iOS a native modal would cover sheets and toasts. */
const MODAL_OPTIONS = { animation: 'slide_from_bottom' } as const;
/** Since iOS 26 a swipe anywhere goes back, which competes with drags on a map or a profile. */
const MAP_OPTIONS = { fullScreenGestureEnabled: false } as const;

export function SignedInNavigator() {
  useSessionSync();
  useReceiptDelivery();
  useCacheSync();
  usePendingImportUpload();
  useIncomingItems();
  return (
    <SheetHost>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="StravaImport" component={StravaImportScreen} />
        <Stack.Screen name="WikilocImport" component={WikilocImportScreen} />
        <Stack.Screen name="AnalysisProgress" component={AnalysisProgressScreen} />
        <Stack.Screen name="RouteDetail" component={RouteDetailScreen} options={MAP_OPTIONS} />
        <Stack.Screen name="Weather" component={WeatherScreen} options={MAP_OPTIONS} />
        <Stack.Screen
          name="RideThrough"
          component={RideThroughScreen}
          options={{ ...MODAL_OPTIONS, ...MAP_OPTIONS }}
        />
        <Stack.Screen name="Alternatives" component={AlternativesScreen} options={MAP_OPTIONS} />
        <Stack.Screen name="Publish" component={PublishScreen} />
        <Stack.Screen name="PublicRoute" component={PublicRouteScreen} />
        <Stack.Screen
          name="PublicRouteMap"
          component={PublicRouteMapScreen}
          options={MAP_OPTIONS}
        />
        <Stack.Screen name="Rider" component={RiderScreen} />
        <Stack.Screen name="RiderList" component={RiderListScreen} />
        <Stack.Screen name="Reports" component={ReportsScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} options={MODAL_OPTIONS} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </SheetHost>
  );
}
