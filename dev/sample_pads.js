const IMPORTANT_LINES = [
    { text: 'Pick up prescription before 6', checked: false, flagged: true },
    {
        text: 'Call the landlord',
        checked: false,
        subnotes: [
            'Boiler clicks, then cuts out',
            'Say: "It started on Monday"',
            { text: 'Find the tenancy number', checked: true },
        ],
    },
    { text: 'Pay the water bill', checked: true },
    {
        text: 'Passport renewal',
        checked: false,
        collapsed: true,
        subnotes: [
            'The old one runs out in June',
            'Photo booth at the station',
            'The form saves as you go',
            'Allow three weeks',
        ],
    },
    { text: 'Spare key is in the blue coat, left inside pocket', flagged: true },
];

const NOTES_LINES = [
    {
        text: 'Things that helped this week',
        subnotes: ['Headphones on before the shop', 'One tab open at a time'],
    },
    'Shelf is 84 cm wide, 27 deep',
    {
        text: 'Idea: keep the charger by the kettle, so the phone is there when I make tea',
        flagged: true,
    },
    {
        text: 'Books to try',
        collapsed: true,
        subnotes: [
            'Piranesi',
            'The Summer Book',
            'Under Milk Wood',
            'Convenience Store Woman',
            'A Psalm for the Wild-Built',
            'The Living Mountain',
        ],
    },
    'Soup: red lentils, cumin, one lemon',
];

const REMINDER_LINES = [
    { text: 'Bins go out tonight', checked: false, flagged: true },
    {
        text: 'Shopping',
        subnotes: [
            { text: 'Oat milk', checked: false },
            { text: 'Rice', checked: true },
            { text: 'Batteries, AA', checked: false },
        ],
    },
    { text: 'Move the washing to the dryer', checked: true },
    { text: 'Water the fern', checked: false },
];

/** @type {PadOutline[]} */
export const SAMPLE_PADS = [
    { lines: IMPORTANT_LINES },
    { lines: NOTES_LINES },
    { lines: REMINDER_LINES },
];
