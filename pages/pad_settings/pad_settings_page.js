import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import Button from '../../components/button';
import Card from '../../components/card';
import CardColumn from '../../components/card_column';
import ConfirmDialog from '../../components/confirm_dialog';
import IconPicker from '../../components/icon_picker';
import NameField from '../../components/name_field';
import Screen from '../../components/screen';
import { MAX_PAD_NAME_LENGTH } from '../../model/limits';
import { useActivePad, usePadProperties } from '../../state/notebook_context';
import { CARD_GAP, MIN_TOUCH_TARGET } from '../../theme/metrics';
import { ACCENT_SWATCHES, BACKGROUND_SWATCHES } from '../../theme/themes';
import ColorPicker from './color_picker';
import PadPreview from './pad_preview';
import ThemePicker from './theme_picker';
import { usePadForm } from './use_pad_form';

const COLOR_FIELDS = [
    { fieldName: 'accentColor', label: 'Accent colour', swatches: ACCENT_SWATCHES },
    { fieldName: 'bgColor', label: 'Background colour', swatches: BACKGROUND_SWATCHES },
];

export default function PadSettingsPage() {
    const navigation = useNavigation();
    const pad = useActivePad();
    const properties = usePadProperties(pad);
    const isDisabled = properties.readOnly;
    const form = usePadForm(properties);
    const [isSaved, setIsSaved] = useState(false);
    const [blockedAction, setBlockedAction] = useState(null);

    usePreventRemove(form.hasChanges && !isSaved, ({ data }) => {
        Keyboard.dismiss();
        setBlockedAction(data.action);
    });
    useEffect(() => {
        if (isSaved) navigation.goBack();
    }, [navigation, isSaved]);

    const saveButton = (
        <Button
            label="Save"
            isDisabled={isDisabled || !form.isValid}
            onPress={() => setIsSaved(pad.actions.updateAppearance(form.appearance))}
            style={styles.saveButton}
        />
    );
    return (
        <Screen title="Pad settings" headerContent={saveButton}>
            <CardColumn>
                {isDisabled && (
                    <Card
                        title="This pad is read-only"
                        description="Its name, icon and colours cannot change until you turn that off."
                    >
                        <Button
                            label="Turn off read-only"
                            icon="lock-open-variant-outline"
                            variant="tonal"
                            onPress={() => pad.actions.setReadOnly(false)}
                        />
                    </Card>
                )}
                <PadPreview appearance={form.appearance} />
                <View
                    aria-disabled={isDisabled}
                    style={[styles.form, isDisabled && styles.disabled]}
                >
                    <Card title="Name and icon">
                        <NameField
                            label="Pad name"
                            isLabelVisible={false}
                            value={form.values.name}
                            maxLength={MAX_PAD_NAME_LENGTH}
                            editable={!isDisabled}
                            onChangeText={(name) => form.typeValues({ name })}
                        />
                        <IconPicker
                            value={form.values.icon}
                            isDisabled={isDisabled}
                            onChange={(icon) => form.selectValues({ icon })}
                        />
                    </Card>
                    <Card title="Theme">
                        <ThemePicker
                            value={form.values.theme}
                            isDisabled={isDisabled}
                            onChange={form.selectTheme}
                        />
                    </Card>
                    <Card>
                        {COLOR_FIELDS.map(({ fieldName, label, swatches }) => (
                            <ColorPicker
                                key={fieldName}
                                label={label}
                                swatches={swatches}
                                text={form.values[fieldName]}
                                isDisabled={isDisabled}
                                onChangeText={(text) => form.typeValues({ [fieldName]: text })}
                                onSelect={(color) => form.selectValues({ [fieldName]: color })}
                            />
                        ))}
                    </Card>
                </View>
            </CardColumn>
            {blockedAction && (
                <ConfirmDialog
                    title="Discard changes?"
                    message="Your changes to this pad’s settings are not saved yet."
                    cancelLabel="Keep editing"
                    confirmLabel="Discard"
                    isDestructive
                    onCancel={() => setBlockedAction(null)}
                    onConfirm={() => {
                        setBlockedAction(null);
                        navigation.dispatch(blockedAction);
                    }}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    saveButton: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: 6 },
    form: { gap: CARD_GAP },
    disabled: { opacity: 0.55 },
});
