import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';

import { useNotebook } from '../state/notebook_context';
import { useTheme } from '../theme/use_theme';
import AppSettingsPage from './app_settings/app_settings_page';
import FontLicensesPage from './app_settings/font_licenses_page';
import BackupPreviewPage from './backups/backup_preview_page';
import BackupsPage from './backups/backups_page';
import ExportImportPage from './export_import/export_import_page';
import PadSettingsPage from './pad_settings/pad_settings_page';
import PagerPage from './pager/pager_page';
import SearchPage from './search/search_page';

const Stack = createStackNavigator();

export default function Navigator() {
    const { haptics } = useNotebook();
    const { colors, motionDurationMs } = useTheme();
    const navigationTheme = {
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: colors.header },
    };
    const transition = { animation: 'timing', config: { duration: motionDurationMs } };
    const screenOptions = {
        title: 'Tercet',
        headerShown: false,
        // The pager keeps its layout behind other screens, so that a search result can scroll it.
        detachPreviousScreen: false,
        // The editor manages its own focus, which the navigator would otherwise take after a pop.
        keyboardHandlingEnabled: false,
        transitionSpec: { open: transition, close: transition },
    };

    return (
        <NavigationContainer theme={navigationTheme} onStateChange={haptics.playLight}>
            <Stack.Navigator screenOptions={screenOptions}>
                <Stack.Screen name="Pager" component={PagerPage} />
                <Stack.Screen name="Search" component={SearchPage} />
                <Stack.Screen name="PadSettings" component={PadSettingsPage} />
                <Stack.Screen name="Backups" component={BackupsPage} />
                <Stack.Screen name="BackupPreview" component={BackupPreviewPage} />
                <Stack.Screen name="ExportImport" component={ExportImportPage} />
                <Stack.Screen name="AppSettings" component={AppSettingsPage} />
                <Stack.Screen name="FontLicenses" component={FontLicensesPage} />
            </Stack.Navigator>
        </NavigationContainer>
    );
}
