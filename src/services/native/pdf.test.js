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

test('rejects when the conversion fails', async () => {
  generatePDF.mockRejectedValue(new Error('PDF conversion timed out'));

  await expect(
    pdf.shareDocument({ html: '<p>', fileName: 'S-001' }),
  ).rejects.toThrow('timed out');
});

test('rejects when the share sheet cannot open', async () => {
  generatePDF.mockResolvedValue({ filePath: '/cache/S-001.pdf' });
  Share.open.mockRejectedValueOnce(new Error('not_available'));

  await expect(
    pdf.shareDocument({ html: '<p>', fileName: 'S-001' }),
  ).rejects.toThrow('not_available');
});
