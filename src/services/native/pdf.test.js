import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { pdf } from './pdf';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

test.each(['printDocument', 'shareDocument'])(
  '%s passes the PDF to the share sheet',
  async methodName => {
    generatePDF.mockImplementation(async ({ fileName }) => ({
      filePath: `/cache/${fileName}.pdf`,
    }));

    await pdf[methodName]({ html: '<p>', fileName: methodName });

    expect(Share.open).toHaveBeenLastCalledWith(
      expect.objectContaining({
        url: `file:///cache/${methodName}.pdf`,
        type: 'application/pdf',
        failOnCancel: false,
      }),
    );
  },
);
