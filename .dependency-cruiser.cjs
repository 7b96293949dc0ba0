const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid('core-stands-alone', { path: '^core/' }, { path: '^(mobile|server)/' }),
    forbid('app-never-imports-server', { path: '^mobile/' }, { path: '^server/' }),
    forbid('server-never-imports-app', { path: '^server/' }, { path: '^mobile/' }),
    forbid('core-has-no-react', { path: '^core/' }, { path: 'node_modules/(react|expo)' }),
    forbid('no-node-on-phones', { path: '^(core/src|mobile/(app|src))/' }, { dependencyTypes: ['core'] }),
    forbid('imports-resolve', {}, { couldNotResolve: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    webpackConfig: { fileName: 'mobile/aliases.js' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
