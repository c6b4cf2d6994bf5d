import { formatBackupDetails, formatList } from '../../model/display_text';

const CURRENT_TIME = new Date(2027, 0, 9, 0, 30).getTime();

test.each([
    ['Today, 0:05 · 1 line', new Date(2027, 0, 9, 0, 5), 1],
    ['Yesterday, 23:59 · 0 lines', new Date(2027, 0, 8, 23, 59), 0],
    ['6 Jan, 16:24 · 1,200 lines', new Date(2027, 0, 6, 16, 24), 1200],
    ['6 Jan 2026, 9:31 · 2 lines', new Date(2026, 0, 6, 9, 31), 2],
])('formatBackupDetails writes "%s"', (expectedText, date, lineCount) => {
    expect(formatBackupDetails({ createdAt: date.getTime(), lineCount }, CURRENT_TIME)).toBe(
        expectedText,
    );
});

test.each([
    [['A'], 'A'],
    [['A', 'B'], 'A and B'],
    [['A', 'B', 'C'], 'A, B and C'],
])('formatList writes %j as "%s"', (items, expectedText) => {
    expect(formatList(items)).toBe(expectedText);
});
