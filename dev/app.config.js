const { version } = require('../package.json');

module.exports = {
  name: 'Tidemark',
  slug: 'tidemark-dev',
  version,
  platforms: ['web'],
};
