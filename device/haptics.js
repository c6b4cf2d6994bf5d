import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

const STYLE_BY_STRENGTH = { light: ImpactFeedbackStyle.Light, medium: ImpactFeedbackStyle.Medium };

export const haptics = {
    playImpact: (strength) => impactAsync(STYLE_BY_STRENGTH[strength]),
};
