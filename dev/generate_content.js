import { PAD_IDS } from '../model/pads';
import { createContent } from './create_content';

const VERBS = ['Find', 'Check', 'Ask about', 'Pick up', 'Return', 'Sort out', 'Order', 'Bring'];
const OBJECTS = [
    'the prescription',
    'oat milk',
    'the library books',
    'train tickets',
    'the spare key',
    'a birthday card for Zoë',
    'the blue notebook',
    'bike lights',
    'the parcel at the café',
    'red lentils',
];
const DEADLINES = ['', '', ' today', ' before 6', ' on Thursday', ' after lunch', ' by the 14th'];
const SENTENCES = [
    'Mornings are easier with a list.',
    'The park is empty before eight, and the long way round takes only ten minutes more.',
    'Keep the charger by the kettle, so the phone is there when I make tea.',
    'Shelf is 84 cm wide, 27 deep.',
    'I need more notice when plans change.',
    'Today was loud, and I still went.',
    'Fry the onion slowly, add one tin of coconut milk, then simmer.',
    'The boiler clicks twice and cuts out, mostly in the evening.',
];
const NON_ASCII_TEXTS = [
    'Réserver une table à la crêperie',
    'Größe der Schuhe prüfen',
    'Llamar a mamá mañana',
    'Купить молоко и хлеб',
    'Ραντεβού την Τρίτη',
    '牛乳と卵を買う',
    '周五之前交房租',
    '약 먹는 시간 확인하기',
    'موعد الطبيب يوم الخميس',
    'לקנות חלב',
    'दवाई लेना याद रखें',
    'Water the fern 🌿',
    'Picnic on Sunday 👨‍👩‍👧 🧺',
];
const MAX_SUBNOTE_COUNT = 6;

/** A 32-bit linear congruential generator. */
function createRandom(seed) {
    let state = seed >>> 0;

    function getFraction() {
        state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
        return state / 2 ** 32;
    }

    function getInteger(min, max) {
        return min + Math.floor(getFraction() * (max - min + 1));
    }

    return {
        getInteger,
        getBoolean: (probability) => getFraction() < probability,
        pickItem: (items) => items[getInteger(0, items.length - 1)],
    };
}

function generateText(random) {
    if (random.getBoolean(0.1)) {
        return random.pickItem(NON_ASCII_TEXTS);
    }
    if (random.getBoolean(0.7)) {
        return `${random.pickItem(VERBS)} ${random.pickItem(OBJECTS)}${random.pickItem(DEADLINES)}`;
    }
    const sentenceCount = random.getBoolean(0.15) ? random.getInteger(3, 8) : 1;
    return Array.from({ length: sentenceCount }, () => random.pickItem(SENTENCES)).join(' ');
}

function generateLineOutline(random) {
    const hasCheckbox = random.getBoolean(0.45);
    return {
        text: generateText(random),
        hasCheckbox,
        checked: hasCheckbox && random.getBoolean(0.4),
        flagged: random.getBoolean(0.08),
    };
}

function generateLineOutlines(random, lineCount) {
    const outlines = [];
    let remainingCount = lineCount;
    while (remainingCount > 0) {
        const subnoteCount = random.getBoolean(0.15)
            ? Math.min(random.getInteger(1, MAX_SUBNOTE_COUNT), remainingCount - 1)
            : 0;
        outlines.push({
            ...generateLineOutline(random),
            collapsed: subnoteCount > 0 && random.getBoolean(0.3),
            subnotes: Array.from({ length: subnoteCount }, () => generateLineOutline(random)),
        });
        remainingCount -= 1 + subnoteCount;
    }
    return outlines;
}

/**
 * Returns the three default pads and exactly `lineCount` lines, subnotes included, divided evenly
 * between `padIds`. Equal options give equal content.
 * @returns {Content}
 */
export function generateContent({ lineCount, seed = 1, padIds = PAD_IDS }) {
    const random = createRandom(seed);
    const padOutlines = PAD_IDS.map((padId) => {
        const index = padIds.indexOf(padId);
        const padLineCount = index === -1 ? 0 : Math.ceil((lineCount - index) / padIds.length);
        return { lines: generateLineOutlines(random, padLineCount) };
    });
    return createContent(padOutlines);
}
