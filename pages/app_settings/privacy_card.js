import { Platform } from 'react-native';

import RowCard from '../../components/row_card';
import SwitchRow from '../../components/switch_row';
import { useNotebook, useSetting, useSettingState } from '../../state/notebook_context';

export default function PrivacyCard() {
    const { appLock, toast } = useNotebook();
    const isAppLockEnabled = useSetting('isAppLockEnabled');
    const [isScreenPrivacyEnabled, setIsScreenPrivacyEnabled] =
        useSettingState('isScreenPrivacyEnabled');
    return (
        <RowCard title="Privacy">
            <SwitchRow
                label="App lock"
                description="Uses your phone’s own unlock"
                isOn={isAppLockEnabled}
                onChange={(isOn) => appLock.setAppLockEnabled(isOn).catch(toast.showError)}
            />
            <SwitchRow
                label="Hide in app switcher"
                description={Platform.select({ android: 'Also blocks screenshots' })}
                isOn={isScreenPrivacyEnabled}
                onChange={setIsScreenPrivacyEnabled}
            />
        </RowCard>
    );
}
