const { name, slug, scheme, version, platforms, orientation, userInterfaceStyle, web } =
  require('../app.json').expo;

// Config plugins and icons apply only to native builds, which use the production project.
module.exports = {
  name,
  slug,
  scheme,
  version,
  platforms,
  orientation,
  userInterfaceStyle,
  web: { ...web, favicon: '../assets/favicon.png' },
};
