import { screen } from '@testing-library/react-native';

export function findHeading(name) {
  return screen.findByRole('heading', { name });
}

export function getFieldValue(label) {
  return screen.getByLabelText(label).props.value;
}

export function expectTexts(...texts) {
  for (const text of texts) expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}
