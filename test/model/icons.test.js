import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

import { ICONS, isKnownIcon } from '../../model/icons';
import { DEFAULT_PADS } from '../../model/pads';

const names = ICONS.map((icon) => icon.name);
const labels = ICONS.map((icon) => icon.label);

test('there are 60 icons', () => {
    expect(ICONS).toHaveLength(60);
});

test('names are unique', () => {
    expect(new Set(names).size).toBe(ICONS.length);
});

test('labels are unique', () => {
    expect(new Set(labels).size).toBe(ICONS.length);
});

test('the set starts with the five most common icons', () => {
    expect(names.slice(0, 5)).toEqual(['star', 'heart', 'lightbulb', 'briefcase', 'home']);
});

test('each icon has a filled and an outline glyph', () => {
    const glyphNames = names.flatMap((name) => [name, `${name}-outline`]);

    expect(glyphNames.filter((glyphName) => !(glyphName in glyphMap))).toEqual([]);
});

test.each(['Notes', 'Reminder', 'Flag', 'Search', 'Menu', 'Save'])(
    'no label collides with the accessible name %s',
    (accessibleName) => {
        expect(labels).not.toContain(accessibleName);
    },
);

test.each([
    ...DEFAULT_PADS.map((pad) => pad.icon),
    'book-open-page-variant',
    'bed',
    'archive',
    'content-save',
])('isKnownIcon accepts %s', (name) => {
    expect(isKnownIcon(name)).toBe(true);
});

test.each(['unicorn', 'star-outline', 'constructor', ''])('isKnownIcon rejects "%s"', (name) => {
    expect(isKnownIcon(name)).toBe(false);
});
