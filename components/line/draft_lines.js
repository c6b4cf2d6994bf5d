import { StyleSheet } from 'react-native';

import { EMPTY_DRAFT } from '../../model/lines';
import { RADIUS } from '../../theme/metrics';
import { useStyles } from '../../theme/use_theme';
import LineView from './line_view';
import Sheet from './sheet';

/** Shows `drafts` as they would look in a pad. A draft can omit the fields of `EMPTY_DRAFT`. */
export default function DraftLines({ drafts }) {
    const styles = useStyles(createStyles);
    return (
        <Sheet style={styles.sheet}>
            {drafts.map((draft, index) => (
                <LineView
                    key={index}
                    line={{ ...EMPTY_DRAFT, ...draft, parentId: draft.isSubnote ? 'draft' : null }}
                />
            ))}
        </Sheet>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        sheet: { borderRadius: RADIUS.field, borderWidth: 1, borderColor: colors.divider },
    });
