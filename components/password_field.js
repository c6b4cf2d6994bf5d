import { useState } from 'react';

import IconButton from './icon_button';
import TextField from './text_field';

export default function PasswordField({ revealTarget = 'password', ...fieldProps }) {
    const [isRevealed, setIsRevealed] = useState(false);
    const revealButton = (
        <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={`${isRevealed ? 'Hide' : 'Show'} ${revealTarget}`}
            variant="muted"
            onPress={() => setIsRevealed(!isRevealed)}
        />
    );
    return (
        <TextField
            secureTextEntry={!isRevealed}
            autoCapitalize="none"
            autoCorrect={false}
            spellCheck={false}
            accessory={revealButton}
            {...fieldProps}
        />
    );
}
