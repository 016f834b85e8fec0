module.exports = () => globalThis.dropTestDatabases();
