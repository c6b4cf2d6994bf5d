import { listControls, listControlViolations } from '../support/control_audit';
import { setWindowMetrics } from '../support/device_actions';
import { launchApp } from '../support/launch_app';
import { DIALOG_STATES, SCREEN_STATES, showLineMenu } from '../support/screen_states';

beforeEach(() => setWindowMetrics({ fontScale: 1 }));

test.each([...SCREEN_STATES, ...DIALOG_STATES, ['the line menu', showLineMenu]])(
    'each control of %s has a name, a role, its state and a target of 44',
    async (name, showState) => {
        await showState();

        expect(listControls().length).toBeGreaterThan(0);
        expect(listControlViolations()).toEqual([]);
    },
);

test('the controls of a line keep a target of 44 at the smallest text size', async () => {
    const lines = [{ text: 'Pack', checked: false, subnotes: ['Charger'] }];

    await launchApp({ pads: [{ lines }], settings: { textScale: 0.9 } });

    expect(listControlViolations()).toEqual([]);
});
