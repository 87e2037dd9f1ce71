require('tsx/cjs');
const rootConfig = require('../app.config.ts').default;

module.exports = {
  ...rootConfig,
  platforms: [...rootConfig.platforms, 'web'],
  web: { bundler: 'metro', output: 'single' },
};
