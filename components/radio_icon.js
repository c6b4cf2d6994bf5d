import Icon from './icon';

export default function RadioIcon({ isSelected }) {
    return isSelected ? (
        <Icon name="radiobox-marked" color="accent" />
    ) : (
        <Icon name="radiobox-blank" color="border" />
    );
}
