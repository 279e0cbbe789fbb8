// A report worker's entry when the server runs from source. The build puts a bundle of this name beside the command.
require('tsx/cjs');
module.exports = require('./contents.ts');
