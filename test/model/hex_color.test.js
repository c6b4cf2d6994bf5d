import { parseHexColor } from '../../model/hex_color';

test.each(['#abc', 'abc', 'AABBCC', '#AaBbCc', '  #aabbcc ', '# aa bb cc'])(
    'parseHexColor reads %j',
    (text) => {
        expect(parseHexColor(text)).toBe('#AABBCC');
    },
);

test.each(['', '#', '#ab', '#abcd', '#aabbccdd', '#ggg', 'red'])(
    'parseHexColor rejects %j',
    (text) => {
        expect(parseHexColor(text)).toBeNull();
    },
);
