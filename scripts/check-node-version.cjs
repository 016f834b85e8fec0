// Plain JavaScript, because an older Node cannot load the TypeScript entry points.
const minVersion = require('../package.json').engines.node.replace('>=', '');

if (process.versions.node.localeCompare(minVersion, 'en', { numeric: true }) < 0) {
  console.error(`Rental Companion needs Node ${minVersion} or later, but this is Node ${process.versions.node}.`);
  process.exit(1);
}
