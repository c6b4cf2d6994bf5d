import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { Keyboard } from 'react-native';

import CardSegment from '../../components/card_segment';
import { useNotebook } from '../../state/notebook_context';
import { showSearchResult } from '../../state/search_pads';
import ResultGroupHeader from './result_group_header';
import ResultRow from './result_row';

const isGroup = (item) => 'lines' in item;
const getItemType = (item) => (isGroup(item) ? 'group' : 'line');
const getItemKey = (item) => (isGroup(item) ? `pad-${item.pad.id}` : item.id);

export default function SearchResults({ groups, query }) {
    const navigation = useNavigation();
    const notebook = useNotebook();
    const listRef = useRef(null);
    // Each group is followed by its lines.
    const items = useMemo(
        () => groups.reduce((list, group) => list.concat([group], group.lines), []),
        [groups],
    );

    useEffect(() => {
        listRef.current.scrollToTop({ animated: false });
    }, [items]);

    function openResult(line) {
        Keyboard.dismiss();
        showSearchResult(notebook, line, query);
        navigation.popTo('Pager');
    }

    function renderItem({ item, index }) {
        return (
            <CardSegment
                isFirst={isGroup(item)}
                isLast={index === items.length - 1 || isGroup(items[index + 1])}
                hasDivider={!isGroup(item) && !isGroup(items[index - 1])}
            >
                {isGroup(item) ? (
                    <ResultGroupHeader pad={item.pad} matchCount={item.lines.length} />
                ) : (
                    <ResultRow
                        line={item}
                        parent={notebook.getPad(item.padId).getLine(item.parentId)}
                        query={query}
                        onPress={() => openResult(item)}
                    />
                )}
            </CardSegment>
        );
    }

    return (
        <FlashList
            ref={listRef}
            data={items}
            renderItem={renderItem}
            keyExtractor={getItemKey}
            getItemType={getItemType}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
        />
    );
}
