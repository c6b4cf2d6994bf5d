import { ErrorBoundary } from 'react-error-boundary';

import { PadThemesContext, useDerivedPadThemes } from '../../components/hooks/use_pad_themes';
import OverlayHost from '../../components/overlay_host';
import ThemedRoot from '../../components/themed_root';
import { useActivePad } from '../../state/notebook_context';
import { useNotebookLifecycle } from '../../state/use_notebook_lifecycle';
import AppLockGate from '../app_lock/app_lock_gate';
import RenderErrorScreen from './render_error_screen';

/** Surrounds the screens with the active pad's theme, the app lock and an error boundary. */
export default function NotebookRoot({ children }) {
    const themesByPadId = useDerivedPadThemes();
    const activePad = useActivePad();
    useNotebookLifecycle();
    return (
        <PadThemesContext value={themesByPadId}>
            <ThemedRoot theme={themesByPadId[activePad.id]}>
                <AppLockGate>
                    <ErrorBoundary FallbackComponent={RenderErrorScreen}>
                        <OverlayHost>{children}</OverlayHost>
                    </ErrorBoundary>
                </AppLockGate>
            </ThemedRoot>
        </PadThemesContext>
    );
}
