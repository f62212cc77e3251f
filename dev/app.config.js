const { name, slug, scheme, userInterfaceStyle } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  platforms: ['web'],
  extra: { router: { sitemap: false } },
};
