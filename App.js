import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import LaunchGate from './pages/launch/launch_gate';
import Navigator from './pages/navigator';
import { ServicesContext } from './state/services_context';

/** @param {{services: Services}} props */
export default function App({ services }) {
    return (
        <ServicesContext value={services}>
            <GestureHandlerRootView>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                    {/* Preloading can flash the iOS keyboard over the splash screen. */}
                    <KeyboardProvider preload={false}>
                        <LaunchGate>
                            <Navigator />
                        </LaunchGate>
                    </KeyboardProvider>
                </SafeAreaProvider>
            </GestureHandlerRootView>
        </ServicesContext>
    );
}
