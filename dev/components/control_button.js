import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export default function ControlButton({ icon, label, detail, ...buttonProps }) {
    return (
        <button aria-label={label} {...buttonProps}>
            <span className="control-icon" aria-hidden>
                <MaterialCommunityIcons name={icon} size={20} color="#A63C27" />
            </span>
            <span className="control-label">{label}</span>
            {detail && <small>{detail}</small>}
        </button>
    );
}
