import Caption from '../../components/caption';
import Card from '../../components/card';
import CardColumn from '../../components/card_column';
import Screen from '../../components/screen';
import licenses from './font_licenses.json';

export default function FontLicensesPage() {
    return (
        <Screen title="Font licences">
            <CardColumn>
                {licenses.fonts.map(({ name, notice }) => (
                    <Card key={name} title={name} description={notice} />
                ))}
                <Card title="SIL Open Font License" description="Version 1.1, 26 February 2007">
                    {licenses.openFontLicense.map((paragraph) => (
                        <Caption key={paragraph} color="text">
                            {paragraph}
                        </Caption>
                    ))}
                </Card>
            </CardColumn>
        </Screen>
    );
}
