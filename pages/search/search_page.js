import { useDeferredValue, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import Caption from '../../components/caption';
import ChipButton from '../../components/chip_button';
import EmptyState from '../../components/empty_state';
import { useAnnouncement } from '../../components/hooks/use_announcement';
import { waitForPaint } from '../../components/wait_for_paint';
import Screen from '../../components/screen';
import { formatCount } from '../../model/display_text';
import { useNotebook } from '../../state/notebook_context';
import { prepareSearch } from '../../state/search_pads';
import { GUTTER } from '../../theme/metrics';
import SearchField from './search_field';
import SearchResults from './search_results';
import { useSearchGroups } from './use_search_groups';

const EMPTY_CRITERIA = { query: '', isFlaggedOnly: false, isUncheckedOnly: false };
const FILTERS = [
    { name: 'isFlaggedOnly', label: 'Flagged', icon: 'flag-variant-outline' },
    { name: 'isUncheckedOnly', label: 'To do', icon: 'checkbox-blank-outline' },
];

export default function SearchPage() {
    const notebook = useNotebook();
    const isFullyLoaded = useStore(notebook, (state) => state.isFullyLoaded);
    const [typedCriteria, setTypedCriteria] = useState(EMPTY_CRITERIA);
    const criteria = useDeferredValue(typedCriteria);
    const hasFilter = criteria.isFlaggedOnly || criteria.isUncheckedOnly;
    const isSearching = isFullyLoaded && (hasFilter || criteria.query.trim() !== '');

    const groups = useSearchGroups(isSearching ? criteria : null);
    const matchCount = groups.reduce((sum, group) => sum + group.lines.length, 0);
    const countText = matchCount === 0 ? 'No matches' : formatCount(matchCount, 'match', 'matches');
    useAnnouncement(isSearching ? countText : null);

    useEffect(() => {
        waitForPaint().then(() => prepareSearch(notebook));
    }, [notebook]);

    const updateCriteria = (fields) => setTypedCriteria((previous) => ({ ...previous, ...fields }));

    function renderFilter({ name, label, icon }) {
        const isOn = typedCriteria[name];
        function toggleFilter() {
            updateCriteria({ [name]: !isOn });
            notebook.haptics.playLight();
        }
        return (
            <ChipButton
                key={name}
                role="checkbox"
                aria-checked={isOn}
                label={label}
                icon={isOn ? 'check' : icon}
                variant={isOn ? 'filled' : 'outlined'}
                onPress={toggleFilter}
            />
        );
    }

    return (
        <Screen
            headerContent={
                <SearchField
                    value={typedCriteria.query}
                    onChange={(query) => updateCriteria({ query })}
                />
            }
        >
            <View style={styles.filters}>
                {FILTERS.map(renderFilter)}
                {matchCount > 0 && <Caption style={styles.count}>{countText}</Caption>}
            </View>
            {matchCount > 0 ? (
                <SearchResults groups={groups} query={criteria.query} />
            ) : (
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.placeholder}
                >
                    {isSearching ? (
                        <EmptyState
                            icon="text-search"
                            title="No matches"
                            message={
                                hasFilter
                                    ? 'Try turning a filter off.'
                                    : 'Try fewer letters or another word.'
                            }
                        />
                    ) : (
                        <EmptyState
                            icon="magnify"
                            title="Find any line"
                            message="Type a word to look in all three pads, folded subnotes too."
                        />
                    )}
                </ScrollView>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    filters: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: 8,
        marginTop: -4,
        paddingBottom: 6,
        paddingHorizontal: GUTTER,
    },
    count: { marginLeft: 'auto' },
    placeholder: { flexGrow: 1 },
});
