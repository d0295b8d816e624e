/** `role` identifies the sample business. Its owner comes before its staff. */
export const TEST_LOGINS = [
  {
    phone: '+8613800000001',
    role: 'distributor',
    name: 'Chen Fresh Produce',
    permission: 'owner',
    memberName: 'Chen Wei',
  },
  {
    phone: '+8613800000002',
    role: 'supplier',
    name: 'Hillside Farm',
    permission: 'owner',
    memberName: 'Sun Jian',
  },
  {
    phone: '+8613800000003',
    role: 'buyer',
    name: 'Golden Wok',
    permission: 'owner',
    memberName: 'Huang Mei',
  },
  {
    phone: '+8613800000004',
    role: 'distributor',
    name: 'Manager at Chen Fresh Produce',
    permission: 'manager',
    memberName: 'Li Na',
  },
  {
    phone: '+8613800000005',
    role: 'distributor',
    name: 'Clerk at Chen Fresh Produce',
    permission: 'clerk',
    memberName: 'Xiao Zhou',
  },
];
