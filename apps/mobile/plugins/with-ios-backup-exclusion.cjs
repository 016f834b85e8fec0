const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = '    return super.application(application, didFinishLaunchingWithOptions';
const EXCLUSION = `    var documentsDirectory = URL.documentsDirectory
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsDirectory.setResourceValues(resourceValues)

`;

/** iOS backs up the Documents directory, which holds the local database, unless the app opts out at run time. */
module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    const appDelegate = modConfig.modResults;
    appDelegate.contents = appDelegate.contents.replace(EXCLUSION, '').replace(ANCHOR, EXCLUSION + ANCHOR);
    return modConfig;
  });
};
