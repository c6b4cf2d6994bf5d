import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function useSafeAreaPadding() {
    const { top, right, bottom, left } = useSafeAreaInsets();
    return { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
}
