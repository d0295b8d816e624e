export function createFakePdf() {
  return {
    printDocument: jest.fn(async () => {}),
    shareDocument: jest.fn(async () => {}),
  };
}
