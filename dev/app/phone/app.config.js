module.exports = require('../createAppConfig')(['android', 'ios']);
