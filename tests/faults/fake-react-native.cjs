// The phone's data layer needs only this part of React Native.
exports.AppState = { currentState: 'active', addEventListener: () => ({ remove() {} }) };
