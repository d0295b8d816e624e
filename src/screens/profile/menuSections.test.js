import { listMenuSections } from './menuSections';

function listRouteNames(role) {
  return listMenuSections({ role, permission: 'owner' }).flatMap(({ items }) =>
    items.map(item => item.routeName),
  );
}

test.each(['supplier', 'buyer'])(
  'gives a %s every screen that a distributor has',
  role => {
    expect(listRouteNames(role).sort()).toEqual(
      listRouteNames('distributor').sort(),
    );
  },
);

test("starts a buyer's menu with its own work", () => {
  expect(listRouteNames('buyer').slice(0, 3)).toEqual([
    'Counterparties',
    'Reports',
    'Crates',
  ]);
});
