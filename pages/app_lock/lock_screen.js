import { useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import Button from '../../components/button';
import { useBackButton } from '../../components/hooks/use_back_button';
import MessageScreen from '../../components/message_screen';
import { useNotebook } from '../../state/notebook_context';

export default function LockScreen() {
    const { appLock } = useNotebook();
    // Back must not reach the screens and dialogs behind the lock.
    useBackButton(true, BackHandler.exitApp);

    useEffect(() => {
        Keyboard.dismiss();
        appLock.unlockApp();
    }, [appLock]);

    return (
        <View style={StyleSheet.absoluteFill}>
            <MessageScreen
                icon="lock-outline"
                title="Tercet is locked"
                message="Use your phone’s own unlock to go back to where you were."
            >
                <Button
                    label="Unlock"
                    icon="lock-open-variant-outline"
                    onPress={appLock.unlockApp}
                />
            </MessageScreen>
        </View>
    );
}
