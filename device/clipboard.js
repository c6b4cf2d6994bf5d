import { setStringAsync } from 'expo-clipboard';

export const clipboard = {
    async writeText(text) {
        await setStringAsync(text);
    },
};
