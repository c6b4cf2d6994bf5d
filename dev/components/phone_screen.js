import { useStore } from 'zustand';

import { previewStore } from '../preview_store';
import UnlockPrompt from './unlock_prompt';

/** Shows the running app, with the simulated system dialogs above it. */
export default function PhoneScreen({ App }) {
    const launch = useStore(previewStore, (state) => state.launch);
    const startupFailure = useStore(previewStore, (state) => state.startupFailure);
    const unlockRequest = useStore(previewStore, (state) => state.unlockRequest);

    return (
        <>
            {launch && <App key={launch.id} services={launch.services} />}
            {unlockRequest && (
                <UnlockPrompt prompt={unlockRequest.prompt} onResult={unlockRequest.resolve} />
            )}
            {startupFailure && (
                <div className="system-overlay">
                    <div className="system-dialog" role="alert">
                        <h2>{startupFailure.title}</h2>
                        <p>{startupFailure.message}</p>
                    </div>
                </div>
            )}
        </>
    );
}
