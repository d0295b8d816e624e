// Invented numbers with valid check digits.
export const SAMPLE_ANSWERS = {
  license: {
    name: 'Chen Fresh Produce',
    creditCode: '92370783MA0000A11W',
    address: 'Stall B12, East Market, Shouguang',
  },
  representative: {
    name: 'Chen Wei',
    residentId: '370783198001010016',
    phone: '+8613800000001',
  },
  settlement: {
    accountType: 'personal',
    accountNumber: '6228480000000001230',
    bankName: 'Agricultural Bank of China',
    branchName: 'Shouguang East Branch',
  },
};

export const SAMPLE_REVIEWS = {
  under_review: { status: 'under_review' },
  approved: { status: 'approved', merchantNo: '898370754990126' },
  rejected: {
    status: 'rejected',
    rejectReason:
      'Glare hides the ID number. Retake the photo side of the card.',
    rejectedSteps: ['representative'],
  },
};
