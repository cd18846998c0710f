import { linking } from './linking';

const opened = (path) => linking.getStateFromPath(path, linking.config).routes;

test.each([
  ['/horse/h1', 'Horse', { id: 'h1' }],
  ['/public/horses/fern-x1', 'SharedHorse', { slug: 'fern-x1' }],
  ['/compare?ids=a,b', 'Compare', { ids: 'a,b' }],
  ['/sell/h1', 'Sell', { id: 'h1' }],
  ['/account/password', 'ChangePassword', undefined],
  ['/no/such/page', 'NotFound', undefined],
])('%s opens %s with the tabs beneath it', (path, name, params) => {
  const routes = opened(path);
  expect(routes.map((route) => route.name)).toEqual(['Tabs', name]);
  expect(routes[1].params).toEqual(params);
});

test('Browse is given its whole query string', () => {
  expect(opened('/?q=cob&breeds=a,b')[0].state.routes).toMatchObject([
    { name: 'Browse', params: { q: 'cob', breeds: 'a,b' } },
  ]);
});

test('a comparison of no horses opens the Stable', () => {
  expect(opened('/compare')).toMatchObject([{ name: 'Tabs', state: { routes: [{ name: 'Stable' }] } }]);
});
