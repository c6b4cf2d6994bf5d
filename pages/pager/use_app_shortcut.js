import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { selectIsContentHidden } from '../../state/app_lock_store';
import { useNotebook } from '../../state/notebook_context';

/** Opens the pad of an app shortcut with a new line, once the pads are loaded and unlocked. */
export function useAppShortcut(pagerStore) {
    const navigation = useNavigation();
    const notebook = useNotebook();
    const padId = useStore(notebook, (state) => (state.isFullyLoaded ? state.shortcutPadId : null));
    const isContentHidden = useStore(notebook.appLock, selectIsContentHidden);
    const isDue = padId !== null && !isContentHidden;
    const isFocused = useIsFocused();

    useEffect(() => {
        if (isDue) navigation.popTo('Pager');
    }, [navigation, isDue]);

    // A screen with unsaved changes can delay the return to the pager.
    useEffect(() => {
        if (!isDue || !isFocused) return;
        notebook.setState({ shortcutPadId: null });
        pagerStore.setState(pagerStore.getInitialState());
        notebook.activatePad(padId);
        notebook.getPad(padId).actions.addLine();
    }, [notebook, pagerStore, padId, isDue, isFocused]);
}
