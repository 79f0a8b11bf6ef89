module.exports = require('../createAppConfig')(['web']);
