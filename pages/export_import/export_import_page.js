import CardColumn from '../../components/card_column';
import Screen from '../../components/screen';
import ExportCard from './export_card';
import ImportCard from './import_card';
import TextCard from './text_card';

export default function ExportImportPage() {
    return (
        <Screen title="Export/Import">
            <CardColumn>
                <ExportCard />
                <ImportCard />
                <TextCard />
            </CardColumn>
        </Screen>
    );
}
