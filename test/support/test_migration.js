import { MIGRATIONS } from '../../storage/migrations';

export const CURRENT_SCHEMA_VERSION = MIGRATIONS.length;

afterEach(() => {
    MIGRATIONS.splice(CURRENT_SCHEMA_VERSION);
});

/** Simulates an app update until the end of the test. */
export function appendMigration(sql) {
    MIGRATIONS.push(sql);
}
