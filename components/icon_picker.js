import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ICONS } from '../model/icons';
import { TOUCH_TARGET } from '../theme/metrics';
import IconButton from './icon_button';

const DEFAULT_COLUMN_COUNT = 6;
const MIN_COLUMN_WIDTH = TOUCH_TARGET + 4;

/** The first `count` icons, with the selected one in the last position if it is not among them. */
function listCollapsedIcons(count, selectedName) {
    const selectedIndex = ICONS.findIndex((icon) => icon.name === selectedName);
    return [...ICONS.slice(0, count - 1), ICONS[Math.max(selectedIndex, count - 1)]];
}

export default function IconPicker({ value, isDisabled, onChange }) {
    const [isExpanded, setIsExpanded] = useState(false);
    const [columnCount, setColumnCount] = useState(DEFAULT_COLUMN_COUNT);
    const icons = isExpanded ? ICONS : listCollapsedIcons(columnCount - 1, value);
    const cellStyle = [styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }];

    function updateColumnCount({ nativeEvent }) {
        setColumnCount(Math.max(Math.floor(nativeEvent.layout.width / MIN_COLUMN_WIDTH), 2));
    }

    return (
        <View onLayout={updateColumnCount} style={styles.grid}>
            {icons.map(({ name, label }) => (
                <View key={name} style={cellStyle}>
                    <IconButton
                        role="radio"
                        aria-checked={name === value}
                        icon={name === value ? name : `${name}-outline`}
                        label={label}
                        variant={name === value ? 'filled' : 'muted'}
                        isDisabled={isDisabled}
                        onPress={() => onChange(name)}
                    />
                </View>
            ))}
            <View style={cellStyle}>
                <IconButton
                    aria-expanded={isExpanded}
                    icon={isExpanded ? 'chevron-up' : 'chevron-down'}
                    label={isExpanded ? 'Fewer icons' : 'More icons'}
                    variant="tonal"
                    isDisabled={isDisabled}
                    onPress={() => setIsExpanded(!isExpanded)}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4, marginHorizontal: -3 },
    cell: { alignItems: 'center' },
});
