import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../theme/use_theme';

export default function DividedList({ children, ...viewProps }) {
    const styles = useStyles(createStyles);
    return (
        <View {...viewProps}>
            {Children.toArray(children).map((child, index) => (
                <View key={child.key} style={index > 0 && styles.divided}>
                    {child}
                </View>
            ))}
        </View>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        divided: { borderTopWidth: 1, borderTopColor: colors.divider },
    });
