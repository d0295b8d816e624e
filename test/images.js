import { screen } from '@testing-library/react-native';
import { pressButton } from './renderApp';

/** Adds one photo from the library to the form in front. */
export async function addPhoto() {
  await screen.findAllByRole('button', { name: 'Add photo' });
  const photoCount = screen.queryAllByLabelText(/^Remove photo/).length;
  await pressButton('Add photo');
  await pressButton('Choose from library');
  await screen.findByLabelText(`Remove photo ${photoCount + 1}`);
}
