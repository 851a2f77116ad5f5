const { createMetroConfig } = require('@fsf/mobile/config/metro');

module.exports = createMetroConfig(__dirname);
