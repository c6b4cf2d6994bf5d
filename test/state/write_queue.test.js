import { createContent } from '../../dev/create_content';
import { AppError, ErrorCode } from '../../model/errors';
import { createWriteQueue } from '../../state/write_queue';
import { createDeletion, createUpsert } from '../../storage/records';
import { createFakeNoteStore } from '../support/fake_note_store';

const [MILK, BINS] = createContent([{ lines: ['Milk', 'Bins'] }]).lines;
const STORAGE_FULL_ERROR = new AppError(ErrorCode.STORAGE_FULL, 'Injected failure');

const createLineWrite = (line, text = line.text) => createUpsert('lines', { ...line, text });

let noteStore;
let commitWrites;
let queue;

beforeEach(() => {
    jest.useFakeTimers();
    noteStore = createFakeNoteStore();
    commitWrites = jest.spyOn(noteStore, 'commitWrites');
    queue = createWriteQueue(noteStore);
});

async function enqueueFailingWrite(write) {
    commitWrites.mockRejectedValueOnce(STORAGE_FULL_ERROR);
    queue.enqueue(write);
    await queue.flush();
}

test('a write is committed without a flush or a delay', async () => {
    queue.enqueue(createLineWrite(MILK));
    await jest.advanceTimersByTimeAsync(0);

    expect(await noteStore.readLines(1)).toEqual([MILK]);
});

test('synchronous writes share one commit, with the newest state of each record', async () => {
    queue.enqueue(createLineWrite(MILK));
    queue.enqueue(createLineWrite(BINS));
    queue.enqueue(createDeletion('lines', MILK));
    await queue.flush();

    expect(commitWrites.mock.calls).toEqual([
        [[createDeletion('lines', MILK), createLineWrite(BINS)]],
    ]);
});

test('writes that arrive during a commit share the next one', async () => {
    commitWrites.mockImplementationOnce(async () => {
        ['Mi', 'Mil', 'Milk'].forEach((text) => queue.enqueue(createLineWrite(MILK, text)));
    });

    queue.enqueue(createLineWrite(MILK, 'M'));
    await jest.advanceTimersByTimeAsync(0);

    expect(commitWrites).toHaveBeenCalledTimes(2);
    expect(await noteStore.readLines(1)).toEqual([MILK]);
});

test('a failed commit sets the error', async () => {
    await enqueueFailingWrite(createLineWrite(MILK));

    expect(queue.getState().error).toBe(STORAGE_FULL_ERROR);
});

test('the next write retries a failed one and clears the error', async () => {
    await enqueueFailingWrite(createLineWrite(MILK));

    queue.enqueue(createLineWrite(BINS));
    await queue.flush();

    expect(await noteStore.readLines(1)).toEqual([MILK, BINS]);
    expect(queue.getState().error).toBeNull();
});

test('a failed write does not replace a newer write of the same record', async () => {
    commitWrites.mockImplementationOnce(async () => {
        queue.enqueue(createLineWrite(MILK, 'Newer'));
        throw STORAGE_FULL_ERROR;
    });

    queue.enqueue(createLineWrite(MILK, 'Older'));
    await jest.advanceTimersByTimeAsync(0);

    expect(await noteStore.readLines(1)).toMatchObject([{ text: 'Newer' }]);
});

test('flushOrThrow rejects while a write cannot be committed', async () => {
    commitWrites.mockRejectedValue(STORAGE_FULL_ERROR);

    queue.enqueue(createLineWrite(MILK));

    await expect(queue.flushOrThrow()).rejects.toBe(STORAGE_FULL_ERROR);
});

test('deferred writes in quick succession make one commit', async () => {
    queue.enqueueDeferred(createLineWrite(MILK, 'M'));
    await jest.advanceTimersByTimeAsync(100);
    queue.enqueueDeferred(createLineWrite(MILK));
    await jest.runAllTimersAsync();

    expect(commitWrites.mock.calls).toEqual([[[createLineWrite(MILK)]]]);
});

test('a deferred write joins the commit of the next write', async () => {
    queue.enqueueDeferred(createLineWrite(MILK));

    queue.enqueue(createLineWrite(BINS));
    await jest.runAllTimersAsync();

    expect(commitWrites.mock.calls).toEqual([[[createLineWrite(MILK), createLineWrite(BINS)]]]);
});

test('replaceContent drops a failed write of the old content, and its error', async () => {
    await enqueueFailingWrite(createLineWrite(MILK));

    await queue.replaceContent(createContent([]), () => {});
    await jest.runAllTimersAsync();

    expect(queue.getState().error).toBeNull();
    expect(await noteStore.readLines(1)).toEqual([]);
});
