import { useState } from 'react';
import { Pressable, View } from 'react-native';

/** Has the props of the native `MenuView`. A press on its child lists the actions as menu items. */
export default function FakeMenuView({ actions, onPressAction, children }) {
    const [isOpen, setIsOpen] = useState(false);

    function renderAction({ id, title, attributes }) {
        function selectAction() {
            setIsOpen(false);
            onPressAction({ nativeEvent: { event: id } });
        }
        return (
            <Pressable
                key={id}
                role="menuitem"
                aria-label={title}
                disabled={attributes.disabled}
                onPress={selectAction}
            />
        );
    }

    return (
        <View>
            <Pressable accessible={false} onPress={() => setIsOpen(true)}>
                {children}
            </Pressable>
            {isOpen && actions.flatMap((action) => action.subactions ?? action).map(renderAction)}
        </View>
    );
}
