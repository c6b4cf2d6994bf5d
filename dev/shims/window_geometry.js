// Makes the phone frame the app's window: its size is the window size, and its top left corner is
// the origin of page coordinates. Client coordinates stay intact for browser automation.
import { UIManager } from 'react-native';

const frame = document.getElementById('root');

function defineGetter(target, propertyName, get) {
    Object.defineProperty(target, propertyName, { get, configurable: true });
}

function convertToFrameX(clientX) {
    return clientX - frame.offsetLeft;
}

function convertToFrameY(clientY) {
    return clientY - frame.offsetTop;
}

// Read by Dimensions.
defineGetter(window.visualViewport, 'width', () => frame.clientWidth / window.visualViewport.scale);
defineGetter(
    window.visualViewport,
    'height',
    () => frame.clientHeight / window.visualViewport.scale,
);

// Read by react-native-safe-area-context.
defineGetter(document.documentElement, 'offsetWidth', () => frame.clientWidth);
defineGetter(document.documentElement, 'offsetHeight', () => frame.clientHeight);

// Read by press events. Some desktop browsers do not define Touch.
for (const { prototype } of [window.MouseEvent, window.Touch].filter(Boolean)) {
    defineGetter(prototype, 'pageX', function getPageX() {
        return convertToFrameX(this.clientX);
    });
    defineGetter(prototype, 'pageY', function getPageY() {
        return convertToFrameY(this.clientY);
    });
}

const { measure, measureInWindow } = UIManager;

UIManager.measure = (node, callback) =>
    measure(node, (x, y, width, height, pageX, pageY) =>
        callback(x, y, width, height, convertToFrameX(pageX), convertToFrameY(pageY)),
    );

UIManager.measureInWindow = (node, callback) =>
    measureInWindow(node, (x, y, width, height) =>
        callback(convertToFrameX(x), convertToFrameY(y), width, height),
    );
