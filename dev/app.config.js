module.exports = {
  name: 'Arzi',
  slug: 'arzi-preview',
  version: require('../package.json').version,
  platforms: ['web'],
  web: { favicon: require.resolve('../assets/icon.png') },
};
