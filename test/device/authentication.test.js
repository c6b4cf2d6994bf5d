import { authenticateAsync } from 'expo-local-authentication';
import { Platform } from 'react-native';

import { authentication } from '../../device/authentication';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));

test('authenticate shows the prompt and leaves the passcode fallback on', async () => {
    authenticateAsync.mockResolvedValue({ success: true });

    await authentication.authenticate('Unlock Tercet');

    expect(authenticateAsync).toHaveBeenLastCalledWith({
        promptMessage: 'Unlock Tercet',
        requireConfirmation: false,
    });
});

test('a successful authentication maps to passed', async () => {
    authenticateAsync.mockResolvedValue({ success: true });

    expect(await authentication.authenticate('Unlock Tercet')).toBe('passed');
});

test('a phone without a screen lock maps to not_enrolled', async () => {
    const error = Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled';
    authenticateAsync.mockResolvedValue({ success: false, error });

    expect(await authentication.authenticate('Unlock Tercet')).toBe('not_enrolled');
});

test.each(['user_cancel', 'system_cancel', 'lockout', 'not_available', 'authentication_failed'])(
    'the error %s maps to failed',
    async (error) => {
        authenticateAsync.mockResolvedValue({ success: false, error });

        expect(await authentication.authenticate('Unlock Tercet')).toBe('failed');
    },
);
