import fc from 'fast-check';

/**
 * One action of the user. Each `type` reads only the fields that it needs.
 *
 * @typedef {object} Command
 * @property {string} type
 * @property {number} padId
 * @property {number} index Selects a visible row or a backup, modulo their count.
 * @property {number} offset Selects a cursor position, modulo their count.
 * @property {boolean} isEnabled
 * @property {string[]} words
 * @property {number} pauseMs The time between two typed words.
 * @property {LineDraft[]} drafts
 */

const PAD_COMMAND_WEIGHTS = {
    addLine: 6,
    addSubnote: 5,
    appendLines: 3,
    typeWords: 14,
    pressEnter: 7,
    pressBackspace: 8,
    pasteLines: 3,
    toggleCheckbox: 5,
    toggleChecked: 7,
    toggleFlag: 3,
    toggleIndent: 6,
    moveLine: 6,
    moveLineToPad: 3,
    deleteLine: 6,
    uncheckAll: 1,
    deleteCheckedLines: 2,
    undoEdit: 16,
    redoEdit: 14,
    toggleCollapsed: 5,
    setAllCollapsed: 4,
    enableReadOnly: 1,
    disableReadOnly: 8,
};

const wordArbitrary = fc.constantFrom('a', 'aa', 'milk', 'Café', '買う', 'it"s', 'x y');
const draftArbitrary = fc
    .tuple(wordArbitrary, fc.nat(2), fc.boolean(), fc.boolean())
    .map(([text, checkboxState, flagged, isSubnote]) => ({
        text,
        hasCheckbox: checkboxState > 0,
        checked: checkboxState > 1,
        flagged,
        isSubnote,
    }));

/**
 * @param {Object<string, number>} extraWeights The frequencies of types besides the pad commands.
 * @returns {Command[]}
 */
export function generateCommands({ seed, commandCount, extraWeights }) {
    const types = Object.entries({ ...PAD_COMMAND_WEIGHTS, ...extraWeights }).flatMap(
        ([type, weight]) => Array(weight).fill(type),
    );
    const commandArbitrary = fc.record({
        type: fc.constantFrom(...types),
        // Most commands go to one pad, so that its history reaches the limit.
        padId: fc.constantFrom(1, 1, 1, 1, 1, 1, 2, 3),
        index: fc.nat(999),
        offset: fc.nat(999),
        isEnabled: fc.boolean(),
        words: fc.array(wordArbitrary, { minLength: 2, maxLength: 4 }),
        pauseMs: fc.constantFrom(0, 799, 800, 5000),
        drafts: fc
            .array(draftArbitrary, { minLength: 1, maxLength: 4 })
            .map(([first, ...others]) => [{ ...first, isSubnote: false }, ...others]),
    });
    return fc.sample(commandArbitrary, { seed, numRuns: commandCount, unbiased: true });
}
