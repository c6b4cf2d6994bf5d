/**
 * @jest-environment ./test/support/time_zone_environment.js
 * @jest-environment-options {"timeZone": "Europe/Berlin"}
 */
import { openTestNotebook } from '../support/test_notebook';

/** Runs the daily backup at each time, with a retention of 7 days. Resolves with the day keys. */
async function runDailyBackups(isoTimes) {
    const { device, notebook } = await openTestNotebook({
        pads: [{ lines: ['Milk'] }],
        settings: { retentionDays: 7 },
    });
    for (const isoTime of isoTimes) {
        device.time = Date.parse(isoTime);
        await notebook.backups.runDailyBackup();
    }
    return notebook.backups.getState().backups.map((backup) => backup.dayKey);
}

test('a run at 00:30 belongs to the new local day, although the UTC day is the same', async () => {
    const dayKeys = await runDailyBackups(['2027-01-09T23:30+01:00', '2027-01-10T00:30+01:00']);

    expect(dayKeys).toEqual(['2027-01-10', '2027-01-09']);
});

test('a new UTC day within one local day makes no second backup', async () => {
    const dayKeys = await runDailyBackups(['2027-01-10T00:30+01:00', '2027-01-10T09:00+01:00']);

    expect(dayKeys).toEqual(['2027-01-10']);
});

test('the day on which daylight saving starts ends after 23 hours', async () => {
    const dayKeys = await runDailyBackups(['2027-03-28T00:10+01:00', '2027-03-29T00:10+02:00']);

    expect(dayKeys).toEqual(['2027-03-29', '2027-03-28']);
});

test('the 25-hour day on which daylight saving ends has one backup', async () => {
    const dayKeys = await runDailyBackups(['2027-10-31T00:10+02:00', '2027-10-31T23:50+01:00']);

    expect(dayKeys).toEqual(['2027-10-31']);
});

test('retention counts calendar days across the end of daylight saving', async () => {
    const dayKeys = await runDailyBackups([
        '2027-10-24T23:50+02:00',
        '2027-10-25T00:10+02:00',
        '2027-11-01T23:50+01:00',
    ]);

    expect(dayKeys).toEqual(['2027-11-01', '2027-10-25']);
});

test('a clock that is set back keeps the later backups and continues to make new ones', async () => {
    const dayKeys = await runDailyBackups(['2027-02-20T09:00+01:00', '2027-01-09T09:00+01:00']);

    expect(dayKeys).toEqual(['2027-02-20', '2027-01-09']);
});

test('a clock that is set back to a day with a backup makes no second one', async () => {
    const firstTime = '2027-01-09T09:00+01:00';

    const dayKeys = await runDailyBackups([firstTime, '2027-01-10T09:00+01:00', firstTime]);

    expect(dayKeys).toEqual(['2027-01-10', '2027-01-09']);
});
