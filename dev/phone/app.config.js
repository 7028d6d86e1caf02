// The same scheme and identifiers as production, so that a development build of apps/mobile can load this bundle.
const { name, slug, scheme, platforms, userInterfaceStyle, ios, android } =
  require('@trade-service/mobile/app.json').expo;

module.exports = { name, slug, scheme, platforms, userInterfaceStyle, ios, android: { package: android.package } };
