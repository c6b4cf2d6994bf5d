import { createRoot } from 'react-dom/client';

import ControlPanel from './components/control_panel';

// Equal to the media query of the phone frame in preview.css.
const FRAME_MEDIA_QUERY = '(min-width: 760px) and (not (pointer: coarse))';

/** Renders the panel only beside the phone frame, so its text never matches a test's locator. */
export function mountControlPanel(controls) {
    const root = createRoot(document.body.appendChild(document.createElement('div')));
    const mediaQuery = window.matchMedia(FRAME_MEDIA_QUERY);

    function renderPanel() {
        root.render(mediaQuery.matches ? <ControlPanel controls={controls} /> : null);
    }

    mediaQuery.addEventListener('change', renderPanel);
    renderPanel();
}
