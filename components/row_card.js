import { StyleSheet } from 'react-native';

import Card from './card';
import DividedList from './divided_list';

/** A card of rows, which bring their own vertical padding. */
export default function RowCard({ title, children }) {
    return (
        <Card title={title} style={[styles.card, !title && styles.untitled]}>
            <DividedList>{children}</DividedList>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingBottom: 2 },
    untitled: { paddingTop: 2 },
});
