import dayjs from 'dayjs';

const NUMBER_FORMAT = new Intl.NumberFormat('en-GB');

/** For example "1 line" and "1,200 lines". */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
    return `${formatNumber(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}

export function formatNumber(count) {
    return NUMBER_FORMAT.format(count);
}

/** For example "Important, Notes and Reminder". */
export function formatList(items) {
    return items.length === 1 ? items[0] : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function formatRetention(retentionDays) {
    return retentionDays === null ? 'Forever' : formatCount(retentionDays, 'day');
}

/** "today", "yesterday", or the date in `pattern`, with the year unless it is the current one. */
export function formatDay(time, currentTime, pattern = 'D MMMM') {
    const date = dayjs(time);
    const today = dayjs(currentTime);
    if (date.isSame(today, 'day')) return 'today';
    if (date.isSame(today.subtract(1, 'day'), 'day')) return 'yesterday';
    return date.format(date.isSame(today, 'year') ? pattern : `${pattern} YYYY`);
}

export function formatFullDate(time) {
    return dayjs(time).format('D MMMM YYYY');
}

export function formatTimeOfDay(time) {
    return dayjs(time).format('H:mm');
}

/** For example "Today, 8:12 · 48 lines". */
export function formatBackupDetails({ createdAt, lineCount }, currentTime) {
    const day = formatDay(createdAt, currentTime, 'D MMM');
    const capitalizedDay = day[0].toUpperCase() + day.slice(1);
    return `${capitalizedDay}, ${formatTimeOfDay(createdAt)} · ${formatCount(lineCount, 'line')}`;
}

export function getLineLabel(line) {
    return line.text.trim() === '' ? 'Empty line' : line.text;
}
