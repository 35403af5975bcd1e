import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DoubleTapGuard } from '@/components/app/DoubleTapGuard';
import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { FeedbackProvider } from '@/components/app/FeedbackProvider';
import { RuntimeGate } from '@/components/app/RuntimeGate';
import { SheetHost } from '@/components/app/SheetHost';
import type { MapViewComponent } from '@/components/map/mapViewContract';
import { CommandRunnerProvider } from '@/screens/contexts/CommandRunnerContext';
import { MapProviderContext } from '@/screens/contexts/MapProviderContext';
import { EditPointsScreen } from '@/screens/routes/edit-points';
import { EditToolsScreen } from '@/screens/routes/edit-tools';
import { GroupsScreen } from '@/screens/routes/groups';
import { MeasureScreen } from '@/screens/routes/measure';
import { MeasurementDetailScreen } from '@/screens/routes/measurement-detail';
import { PaywallScreen } from '@/screens/routes/paywall';
import { PhotoScreen } from '@/screens/routes/photo';
import { TabsScreen } from '@/screens/routes/tabs';
import type { Runtime } from '@/services/createRuntime';
import { WORLD_CAMERA } from '@/src/constants/map';
import { PAPER_THEME } from '@/src/styles/paperTheme';
import type { StackParameters } from '@/src/types/navigation';
import type { Camera } from '@/src/types/settings';

const Stack = createNativeStackNavigator<StackParameters>();

/** With inline requires, `getComponent` defers a screen's modules, such as Turf, until it opens. */
function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabsScreen} />
      <Stack.Screen name="Detail" getComponent={() => MeasurementDetailScreen} />
      <Stack.Screen name="Groups" getComponent={() => GroupsScreen} />
      <Stack.Screen name="Photo" getComponent={() => PhotoScreen} options={{ animation: 'fade' }} />
      <Stack.Screen
        name="Paywall"
        getComponent={() => PaywallScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      {/* A swipe on these screens pans the map or drags a point. */}
      <Stack.Group screenOptions={{ animation: 'fade', gestureEnabled: false }}>
        <Stack.Screen name="Measure" getComponent={() => MeasureScreen} />
        <Stack.Screen name="EditPoints" getComponent={() => EditPointsScreen} />
        <Stack.Screen name="EditTools" getComponent={() => EditToolsScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

type AppProps = { runtime: Runtime; MapView: MapViewComponent; defaultCamera?: Camera };

export function App({ runtime, MapView, defaultCamera = WORLD_CAMERA }: AppProps): ReactElement {
  const mapProvider = useMemo(() => ({ MapView, defaultCamera }), [MapView, defaultCamera]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PaperProvider theme={PAPER_THEME}>
          <StatusBar style="light" />
          <DoubleTapGuard>
            <ErrorBoundary>
              <RuntimeGate runtime={runtime}>
                <MapProviderContext value={mapProvider}>
                  <NavigationContainer documentTitle={{ enabled: false }}>
                    <FeedbackProvider>
                      <CommandRunnerProvider>
                        <SheetHost>
                          <RootNavigator />
                        </SheetHost>
                      </CommandRunnerProvider>
                    </FeedbackProvider>
                  </NavigationContainer>
                </MapProviderContext>
              </RuntimeGate>
            </ErrorBoundary>
          </DoubleTapGuard>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
