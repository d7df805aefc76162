// In a wide window index.html narrows the body to a phone-width column. react-native-web takes
// the window dimensions from the visual viewport, so that has to report the column's width.
Object.defineProperty(window.visualViewport, 'width', { get: () => document.body.clientWidth });
