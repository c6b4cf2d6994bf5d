import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

// A system icon on iOS, and the resource name of the launcher icon on Android.
const ICON_NAME = Platform.select({ ios: 'compose', android: 'ic_launcher' });

export function createShortcuts() {
    let isLaunchActionPending = Boolean(QuickActions.initial);

    return {
        async setItems(items) {
            await QuickActions.setItems(
                items.map(({ padId, title }) => ({ id: String(padId), title, icon: ICON_NAME })),
            );
        },

        subscribe(listener) {
            const deliverAction = (action) => listener(Number(action.id));
            const subscription = QuickActions.addListener(deliverAction);
            if (isLaunchActionPending) {
                isLaunchActionPending = false;
                deliverAction(QuickActions.initial);
            }
            return () => subscription.remove();
        },
    };
}
