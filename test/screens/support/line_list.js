import { act, fireEvent, screen } from '@testing-library/react-native';

import { settleApp } from './launch_app';

// The sizes that FlashList's Jest setup reports.
const ROW_HEIGHT = 100;
const VIEWPORT = { width: 400, height: 900 };
const FRAME_MS = 16;

/** Scrolls a pad's list from its top, one row a frame, until `rowIndex` is the first visible row. */
export async function scrollList(padId, rowIndex) {
    const list = screen.getByTestId(`line-list-${padId}`);
    for (let index = 1; index <= rowIndex; index += 1) {
        const contentOffset = { x: 0, y: index * ROW_HEIGHT };
        fireEvent.scroll(list, { nativeEvent: { contentOffset, layoutMeasurement: VIEWPORT } });
        await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
    }
    await settleApp();
}
