import { findTapOffset } from '../../model/tap_offset';

const CHARACTER_WIDTH = 10;
const LINE_HEIGHT = 24;

function markTapOffset(wrappedTexts, point) {
    const wrappedLines = wrappedTexts.map((text, index) => ({
        text,
        x: 0,
        y: index * LINE_HEIGHT,
        width: text.trimEnd().length * CHARACTER_WIDTH,
    }));
    const offset = findTapOffset(wrappedLines, point);
    const text = wrappedTexts.join('');
    return `${text.slice(0, offset)}|${text.slice(offset)}`;
}

test.each([
    ['on a word', { x: 55, y: 10 }, 'Call the| landlord today'],
    ['on the first letter', { x: 3, y: 10 }, '|Call the landlord today'],
    ['above the text', { x: 15, y: -8 }, 'Call| the landlord today'],
    ['right of a wrapped line', { x: 300, y: 10 }, 'Call the| landlord today'],
    ['on the second wrapped line', { x: 25, y: 30 }, 'Call the landlord| today'],
    ['right of the last line', { x: 300, y: 55 }, 'Call the landlord today|'],
])('a tap %s', (_, point, expectedText) => {
    expect(markTapOffset(['Call the ', 'landlord today'], point)).toBe(expectedText);
});

test('a tap in text without spaces never lands inside an emoji', () => {
    expect(markTapOffset(['😀'.repeat(12)], { x: 35, y: 10 })).toBe(`😀|${'😀'.repeat(11)}`);
});

test('a tap on right-to-left text lands at the end of the wrapped line', () => {
    expect(markTapOffset(['לקנות חלב'], { x: 15, y: 10 })).toBe('לקנות חלב|');
});
