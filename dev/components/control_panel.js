import dayjs from 'dayjs';
import { useState } from 'react';
import { useStore } from 'zustand';

import { previewStore } from '../preview_store';
import ControlButton from './control_button';
import './control_panel.css';

export default function ControlPanel({ controls }) {
    const isDiskFull = useStore(previewStore, (state) => state.isDiskFull);
    const isAppRunning = useStore(previewStore, (state) => state.launch !== null);
    const shortcutItems = useStore(previewStore, (state) => state.shortcutItems);
    const [time, setTime] = useState(controls.getTime);
    const [errorMessage, setErrorMessage] = useState(null);

    async function runControl(control) {
        setErrorMessage(null);
        try {
            await control();
        } catch (error) {
            setErrorMessage(error.message);
        }
        setTime(controls.getTime());
    }

    return (
        <aside className="control-panel" aria-label="Preview controls">
            <header>
                <h1>Tercet</h1>
                <p>Browser preview. These controls are not part of the app.</p>
            </header>
            <fieldset disabled={!isAppRunning}>
                <legend>Content</legend>
                <ControlButton
                    icon="text-box-outline"
                    label="Load sample pads"
                    onClick={() => runControl(controls.loadSamplePads)}
                />
                <ControlButton
                    icon="text-box-multiple-outline"
                    label="Load 10,000 lines"
                    onClick={() => runControl(controls.loadGeneratedLines)}
                />
                <ControlButton
                    icon="restore"
                    label="Reset"
                    onClick={() => runControl(controls.resetApp)}
                />
            </fieldset>
            <fieldset disabled={!isAppRunning}>
                <legend>Phone</legend>
                <ControlButton
                    icon="calendar-arrow-right"
                    label="Next day"
                    detail={dayjs(time).format('ddd D MMM')}
                    onClick={() => runControl(controls.advanceDays)}
                />
                <ControlButton
                    icon="harddisk"
                    label="Full disk"
                    role="switch"
                    aria-checked={isDiskFull}
                    onClick={() => controls.setDiskFull(!isDiskFull)}
                />
                <ControlButton
                    icon="key-remove"
                    label="Lose the key"
                    onClick={() => runControl(controls.deleteKey)}
                />
                <ControlButton
                    icon="database-alert-outline"
                    label="Corrupt the database"
                    onClick={() => runControl(controls.corruptDatabase)}
                />
            </fieldset>
            {shortcutItems.length > 0 && (
                <fieldset disabled={!isAppRunning}>
                    <legend>App shortcuts</legend>
                    {shortcutItems.map(({ padId, title }) => (
                        <ControlButton
                            key={padId}
                            icon="plus"
                            label={title}
                            onClick={() => controls.pressShortcut(padId)}
                        />
                    ))}
                </fieldset>
            )}
            {errorMessage && <p role="alert">{errorMessage}</p>}
        </aside>
    );
}
