const { name, slug, scheme, userInterfaceStyle } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  platforms: ['web'],
  web: { favicon: require.resolve('../assets/favicon.png') },
  extra: { router: { sitemap: false } },
};
