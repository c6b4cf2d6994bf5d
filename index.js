import { registerRootComponent } from 'expo';

import App from './App';
import { createDeviceServices } from './device/create_device_services';

const services = createDeviceServices();

function PhoneApp() {
    return <App services={services} />;
}

registerRootComponent(PhoneApp);
