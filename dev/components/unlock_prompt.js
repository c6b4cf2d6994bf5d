/** Replaces the system's biometric or passcode prompt. */
export default function UnlockPrompt({ prompt, onResult }) {
    return (
        <div className="system-overlay">
            <div className="system-dialog" role="dialog" aria-modal aria-label="Screen lock">
                <h2>{prompt}</h2>
                <p>A phone asks for your face, fingerprint or passcode here.</p>
                <div className="system-dialog-buttons">
                    <button onClick={() => onResult('failed')}>Cancel</button>
                    <button className="primary" onClick={() => onResult('passed')}>
                        Unlock
                    </button>
                </div>
            </div>
        </div>
    );
}
