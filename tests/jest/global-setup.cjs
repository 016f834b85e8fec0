module.exports = async function setUpDatabases() {
  const { createTemplateDatabase } = await import('@rental/server/testing/template-database');
  globalThis.dropTestDatabases = await createTemplateDatabase();
};
