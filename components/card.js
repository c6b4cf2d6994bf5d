import { StyleSheet, View } from 'react-native';

import { GUTTER, RADIUS } from '../theme/metrics';
import { useStyles } from '../theme/use_theme';
import AppText from './app_text';
import Caption from './caption';

export default function Card({ title, description, style, children }) {
    const styles = useStyles(createStyles);
    return (
        <View style={[styles.card, style]}>
            {title && (
                <View style={styles.heading}>
                    <AppText role="heading" variant="label">
                        {title}
                    </AppText>
                    {description && <Caption>{description}</Caption>}
                </View>
            )}
            {children}
        </View>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        card: {
            gap: 12,
            padding: GUTTER,
            borderRadius: RADIUS.card,
            backgroundColor: colors.background,
        },
        heading: { gap: 2 },
    });
