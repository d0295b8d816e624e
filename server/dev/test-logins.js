export const TEST_LOGINS = [
  { phone: '+8613800000001', role: 'distributor', name: 'Chen Fresh Produce' },
  { phone: '+8613800000002', role: 'supplier', name: 'Hillside Farm' },
  { phone: '+8613800000003', role: 'buyer', name: 'Golden Wok' },
];
