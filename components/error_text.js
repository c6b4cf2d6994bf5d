import { StyleSheet, View } from 'react-native';

import AppText from './app_text';
import { useAnnouncement } from './hooks/use_announcement';
import Icon from './icon';

export default function ErrorText({ message }) {
    useAnnouncement(message);
    if (!message) return null;
    return (
        <View style={styles.row}>
            <Icon name="alert-circle-outline" color="error" size={20} />
            <AppText role="alert" variant="caption" color="error" style={styles.message}>
                {message}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 6 },
    message: { flexShrink: 1 },
});
