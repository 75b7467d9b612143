const { name, slug, scheme, extra } = require('../app.config');

module.exports = { name, slug, scheme, extra, web: { favicon: '../assets/icon.png' } };
