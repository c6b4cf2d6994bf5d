import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { CARD_GAP, GUTTER } from '../theme/metrics';

// Leaves room for a field's error text between the field and the keyboard.
const KEYBOARD_CLEARANCE = 56;

export default function CardColumn({ children }) {
    return (
        <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        >
            {children}
        </KeyboardAwareScrollView>
    );
}

const styles = StyleSheet.create({
    content: { gap: CARD_GAP, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
