/** Keyed by `Pad.theme`. The default colours of each are `THEME_COLORS` in the model. */
export const THEMES = {
    paper: { label: 'Paper', pattern: 'hairline', font: 'sans' },
    graph: { label: 'Graph', pattern: 'grid', font: 'sans' },
    legal: { label: 'Legal Pad', pattern: 'legal', font: 'sans' },
    sepia: { label: 'Sepia', pattern: 'none', font: 'serif' },
    night: { label: 'Nightmode', pattern: 'hairline', font: 'sans' },
};

export const ACCENT_SWATCHES = [
    { color: '#A63C27', label: 'Brick red' },
    { color: '#1C5F88', label: 'Blue' },
    { color: '#2F6B4F', label: 'Green' },
    { color: '#6A4C9C', label: 'Purple' },
    { color: '#6B5200', label: 'Olive' },
];

export const BACKGROUND_SWATCHES = [
    { color: '#FFFDF9', label: 'Warm white' },
    { color: '#EEF6EE', label: 'Pale green' },
    { color: '#ECF3FB', label: 'Pale blue' },
    { color: '#F6EEFA', label: 'Pale purple' },
    { color: '#1E1E1E', label: 'Charcoal' },
];
