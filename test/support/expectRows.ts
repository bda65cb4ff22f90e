import { screen } from '@testing-library/react-native';

export async function expectRows(expectedTexts, testId = 'case-card') {
  const rows = await screen.findAllByTestId(testId);
  expect(rows).toHaveLength(expectedTexts.length);
  expectedTexts.forEach((text, index) => expect(rows[index]).toHaveTextContent(text));
}
