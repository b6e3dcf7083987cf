const { getConfig } = require('expo/config');
const path = require('node:path');

const { name, scheme, slug, userInterfaceStyle, version } = getConfig(path.dirname(__dirname), {
  skipPlugins: true,
}).exp;

module.exports = {
  name,
  scheme,
  slug,
  userInterfaceStyle,
  version,
  web: { favicon: path.join(__dirname, '../assets/identity/favicon.png') },
};
