// The `paths` of tsconfig.json, in the form that dependency-cruiser reads.
module.exports = { resolve: { alias: { '@': `${__dirname}/src`, '@app': `${__dirname}/app` } } };
