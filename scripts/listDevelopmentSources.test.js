const { listDevelopmentSources } = require('./listDevelopmentSources');

test('finds a module from dev/ among the sources of a bundle', () => {
  const sources = ['/app/src/api/baseApi.js', '/app/dev/standIns/index.js'];

  expect(listDevelopmentSources(sources, '/app')).toEqual(['dev/standIns/index.js']);
});

test('ignores directories named dev above the project and inside a package', () => {
  const sources = ['/home/dev/app/App.js', '/home/dev/app/node_modules/library/dev/index.js'];

  expect(listDevelopmentSources(sources, '/home/dev/app')).toEqual([]);
});
