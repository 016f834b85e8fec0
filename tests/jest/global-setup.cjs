module.exports = async function setUpTestRun() {
  const { COMPILE_CACHE_DIRECTORY } = await import('@rental/server/testing/production-process');
  // Jest's workers and their media threads inherit it, and load the server faster.
  process.env.NODE_COMPILE_CACHE = COMPILE_CACHE_DIRECTORY;

  const { createTemplateDatabase } = await import('@rental/server/testing/template-database');
  globalThis.dropTestDatabases = await createTemplateDatabase();
};
