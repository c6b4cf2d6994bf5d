import { createLineTree } from '../../model/line_tree';
import { allocateSortKeys, renumberSortKeys, SORT_KEY_STEP } from '../../model/sort_keys';

const createLines = (sortKeys) =>
    sortKeys.map((sortKey, index) => ({ id: `line-${index}`, padId: 1, parentId: null, sortKey }));

test('a key in a free gap renumbers no sibling', () => {
    const tree = createLineTree(createLines([10, 20]));

    const allocation = allocateSortKeys(tree, { parentId: null, index: 1 }, 1);

    expect(allocation).toEqual({ sortKeys: [15], patches: [] });
});

test('an exhausted gap renumbers only the nearest siblings', () => {
    const tree = createLineTree(
        createLines([0, SORT_KEY_STEP, SORT_KEY_STEP + 1, 2 * SORT_KEY_STEP]),
    );

    const { patches } = allocateSortKeys(tree, { parentId: null, index: 2 }, 1);

    expect(patches.map((patch) => patch.id)).toEqual(['line-1', 'line-2']);
});

test('renumberSortKeys spaces fractional and equal keys evenly, in their order', () => {
    const lines = renumberSortKeys(createLines([0.5, -1e300, 0.5]));

    expect(lines.map(({ id, sortKey }) => [id, sortKey / SORT_KEY_STEP])).toEqual([
        ['line-1', 1],
        ['line-0', 2],
        ['line-2', 3],
    ]);
});
