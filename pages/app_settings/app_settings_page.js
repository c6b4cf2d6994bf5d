import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import appConfig from '../../app.json';
import Caption from '../../components/caption';
import CardColumn from '../../components/card_column';
import LinkRow from '../../components/link_row';
import OptionRow from '../../components/option_row';
import RetentionRow from '../../components/retention_row';
import RowCard from '../../components/row_card';
import Screen from '../../components/screen';
import SwitchRow from '../../components/switch_row';
import { useAllPadProperties, useSettingState } from '../../state/notebook_context';
import PrivacyCard from './privacy_card';
import TextSizeRow from './text_size_row';

const FONT_OPTIONS = [
    { value: 'theme', label: 'Match theme' },
    { value: 'system', label: 'System' },
    { value: 'serif', label: 'Serif' },
    { value: 'monospace', label: 'Monospace' },
];

export default function AppSettingsPage() {
    const navigation = useNavigation();
    const [startPadId, setStartPadId] = useSettingState('startPadId');
    const [hapticsOn, setHapticsOn] = useSettingState('hapticsOn');
    const [font, setFont] = useSettingState('font');
    const [shouldShowProgress, setShouldShowProgress] = useSettingState('shouldShowProgress');
    const startPadOptions = [
        ...useAllPadProperties().map(({ id, name }) => ({ value: id, label: name })),
        { value: null, label: 'Where I left off' },
    ];

    return (
        <Screen title="App settings">
            <CardColumn>
                <RowCard title="General">
                    <OptionRow
                        label="Starting pad"
                        options={startPadOptions}
                        value={startPadId}
                        onChange={setStartPadId}
                    />
                    <SwitchRow label="Haptics" isOn={hapticsOn} onChange={setHapticsOn} />
                    <RetentionRow />
                </RowCard>
                <RowCard title="Reading">
                    <TextSizeRow />
                    <OptionRow
                        label="Font"
                        options={FONT_OPTIONS}
                        value={font}
                        onChange={setFont}
                    />
                    <SwitchRow
                        label="Show progress"
                        isOn={shouldShowProgress}
                        onChange={setShouldShowProgress}
                    />
                </RowCard>
                <PrivacyCard />
                <RowCard>
                    <LinkRow
                        label="Font licences"
                        onPress={() => navigation.navigate('FontLicenses')}
                    />
                </RowCard>
                <View style={styles.about}>
                    <Caption style={styles.aboutText}>Tercet {appConfig.expo.version}</Caption>
                    <Caption style={styles.aboutText}>No account, no cloud, no tracking.</Caption>
                </View>
            </CardColumn>
        </Screen>
    );
}

const styles = StyleSheet.create({
    about: { paddingVertical: 8 },
    aboutText: { textAlign: 'center' },
});
