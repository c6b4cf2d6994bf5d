// The shims come first: some libraries read the window size when they are imported.
import './preview.css';
import './shims/pointer_input';
import './shims/text_input';
import './shims/window_geometry';

import { registerRootComponent } from 'expo';

import App from '../App';
import { createAppLauncher } from './app_launcher';
import PhoneScreen from './components/phone_screen';
import { createControls } from './controls';
import { mountControlPanel } from './mount_control_panel';
import { createBrowserServices } from './services/create_browser_services';

const launcher = createAppLauncher(createBrowserServices);
const controls = createControls(launcher);
window.tercetDev = controls;

registerRootComponent(() => <PhoneScreen App={App} />);
mountControlPanel(controls);
launcher.launchApp();
