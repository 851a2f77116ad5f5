const { createAppConfig } = require('@fsf/mobile/config/app');

module.exports = createAppConfig({
  projectRoot: __dirname,
  name: 'Feng Shui Fortune Dev',
  scheme: 'fengshuifortune-dev',
  applicationId: 'app.fengshuifortune.dev',
});
