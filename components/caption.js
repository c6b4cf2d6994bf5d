import AppText from './app_text';

export default function Caption(textProps) {
    return <AppText variant="caption" color="mutedText" {...textProps} />;
}
