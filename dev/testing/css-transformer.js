/** Only Metro compiles stylesheets, so Jest loads each one as an empty module. */
module.exports = { process: () => ({ code: '' }) };
