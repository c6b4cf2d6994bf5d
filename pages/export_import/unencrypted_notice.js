import { StyleSheet, View } from 'react-native';

import Caption from '../../components/caption';
import Icon from '../../components/icon';
import { RADIUS } from '../../theme/metrics';
import { useStyles } from '../../theme/use_theme';

export default function UnencryptedNotice({ message }) {
    const styles = useStyles(createStyles);
    return (
        <View style={styles.notice}>
            <Icon name="lock-open-variant-outline" color="accent" size={20} />
            <Caption color="text" style={styles.message}>
                {message}
            </Caption>
        </View>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        notice: {
            flexDirection: 'row',
            gap: 10,
            padding: 12,
            borderWidth: 1,
            borderColor: colors.divider,
            borderRadius: RADIUS.field,
        },
        message: { flex: 1 },
    });
