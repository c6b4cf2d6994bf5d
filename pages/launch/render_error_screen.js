import Button from '../../components/button';
import MessageScreen from '../../components/message_screen';

/** The fallback of an `ErrorBoundary`. The stores live outside React, so saving has continued. */
export default function RenderErrorScreen({ resetErrorBoundary }) {
    return (
        <MessageScreen
            icon="refresh"
            title="This screen did not open"
            message="Your notes are safe, including what you just typed."
        >
            <Button label="Try again" onPress={resetErrorBoundary} />
        </MessageScreen>
    );
}
