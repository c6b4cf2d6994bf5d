import { StyleSheet, View } from 'react-native';

import AppText from './app_text';
import IconTile from './icon_tile';

export default function EmptyState({ icon, title, titleVariant = 'heading', message, children }) {
    return (
        <View style={styles.container}>
            <IconTile icon={icon} size={88} />
            <AppText role="heading" variant={titleVariant} style={[styles.text, styles.title]}>
                {title}
            </AppText>
            <AppText color="mutedText" style={styles.text}>
                {message}
            </AppText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 12,
        padding: 24,
    },
    text: { maxWidth: 420, textAlign: 'center' },
    title: { marginTop: 8 },
});
