import Share from 'react-native-share';

export const sharing = {
  /** Opens the system share sheet. Cancelling it is not an error. */
  async shareText({ title, message }) {
    await Share.open({ title, message, failOnCancel: false });
  },
};
