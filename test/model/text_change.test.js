import fc from 'fast-check';

import { createCursorSelection, findTextChange } from '../../model/text_change';

test('an ambiguous insertion is located at the cursor', () => {
    const change = findTextChange('aa', createCursorSelection(1), 'aaa');

    expect(change).toEqual({ prefix: 'a', insertedText: 'a', suffix: 'a', removedLength: 0 });
});

test('an ambiguous deletion is located before the cursor', () => {
    const change = findTextChange('aaa', createCursorSelection(2), 'aa');

    expect(change).toEqual({ prefix: 'a', insertedText: '', suffix: 'a', removedLength: 1 });
});

test('a replaced emoji is not split between its surrogates', () => {
    const change = findTextChange('a😀', createCursorSelection(3), 'a😁');

    expect(change).toMatchObject({ prefix: 'a', insertedText: '😁' });
});

test('the change reproduces the new text, whatever the selection', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom('a', 'b', '\n', '😀') });
    const property = fc.property(
        textArbitrary,
        textArbitrary,
        fc.nat(12),
        fc.nat(4),
        (oldText, newText, start, length) => {
            const { prefix, insertedText, suffix } = findTextChange(
                oldText,
                { start, end: start + length },
                newText,
            );

            expect(prefix + insertedText + suffix).toBe(newText);
        },
    );
    fc.assert(property, { seed: 5, numRuns: 2000 });
});
