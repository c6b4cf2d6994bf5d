import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

export const NotebookContext = createContext(null);

export function useNotebook() {
    return useContext(NotebookContext);
}

export function useSetting(name) {
    return useStore(useNotebook().settings, (settings) => settings[name]);
}

export function useActivePad() {
    const notebook = useNotebook();
    return notebook.getPad(useStore(notebook, (state) => state.activePadId));
}

function selectProperties({ record }) {
    const { id, name, icon, theme, accentColor, bgColor, readOnly } = record;
    return { id, name, icon, theme, accentColor, bgColor, readOnly };
}

/** A pad's record without the view state, which changes with each keystroke and scroll. */
export function usePadProperties(pad) {
    return useStore(pad, useShallow(selectProperties));
}

export function useAllPadProperties() {
    const { pads } = useNotebook();
    const first = usePadProperties(pads[0]);
    const second = usePadProperties(pads[1]);
    const third = usePadProperties(pads[2]);
    return useMemo(() => [first, second, third], [first, second, third]);
}

/** The sum of `selectNumber(padState)` over the three pads. */
export function usePadSum(selectNumber) {
    const { pads } = useNotebook();
    return (
        useStore(pads[0], selectNumber) +
        useStore(pads[1], selectNumber) +
        useStore(pads[2], selectNumber)
    );
}

/** Like `useState`, for a control that changes one setting. */
export function useSettingState(name) {
    const { settings, haptics } = useNotebook();
    function setValue(value) {
        settings.updateSettings({ [name]: value });
        haptics.playLight();
    }
    return [useSetting(name), setValue];
}

/** The settings that `useDerivedTheme` takes. */
export function useReadingSettings() {
    return { font: useSetting('font'), textScale: useSetting('textScale') };
}
