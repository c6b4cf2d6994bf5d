import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../components/app_text';
import Caption from '../../components/caption';
import BlankPattern from '../../components/line/blank_pattern';
import RowPattern from '../../components/line/row_pattern';
import Sheet from '../../components/line/sheet';
import Touchable from '../../components/touchable';
import { THEME_COLORS } from '../../model/pads';
import { DEFAULT_SETTINGS } from '../../model/settings';
import { RADIUS } from '../../theme/metrics';
import { THEMES } from '../../theme/themes';
import { ThemeContext, useDerivedTheme, useStyles } from '../../theme/use_theme';

const THUMBNAIL_LINE_HEIGHT = 12;
// At a font scale of 1, a narrower window has no room for five labels side by side.
const MIN_SINGLE_ROW_WIDTH = 370;

export default function ThemeOption({ themeName, isSelected, isDisabled, onPress }) {
    const styles = useStyles(createStyles);
    const { width, fontScale } = useWindowDimensions();
    const theme = useDerivedTheme(
        { theme: themeName, ...THEME_COLORS[themeName] },
        DEFAULT_SETTINGS,
    );
    const { label } = THEMES[themeName];
    const cellWidth = width >= MIN_SINGLE_ROW_WIDTH * fontScale ? '20%' : '33.3%';
    return (
        <Touchable
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={onPress}
            style={[styles.option, { width: cellWidth }]}
        >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <ThemeContext value={{ ...theme, lineHeight: THUMBNAIL_LINE_HEIGHT }}>
                    <Sheet style={styles.thumbnail}>
                        {theme.pattern === 'grid' && <BlankPattern />}
                        <View style={styles.sampleRow}>
                            <RowPattern />
                            <AppText
                                color="accent"
                                allowFontScaling={false}
                                style={theme.padFont.bold}
                            >
                                Aa
                            </AppText>
                        </View>
                    </Sheet>
                </ThemeContext>
            </View>
            <Caption
                color={isSelected ? 'text' : 'mutedText'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                style={styles.label}
            >
                {label}
            </Caption>
        </Touchable>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        option: { gap: 2 },
        ring: {
            marginHorizontal: 1,
            padding: 2,
            borderWidth: 2,
            borderColor: 'transparent',
            borderRadius: RADIUS.card,
        },
        selectedRing: { borderColor: colors.accent },
        thumbnail: {
            height: 52,
            borderWidth: 1,
            borderColor: colors.disabled,
            borderRadius: RADIUS.field,
        },
        sampleRow: {
            height: 3 * THUMBNAIL_LINE_HEIGHT,
            alignItems: 'center',
            justifyContent: 'flex-end',
        },
        label: { fontSize: 12, textAlign: 'center' },
    });
