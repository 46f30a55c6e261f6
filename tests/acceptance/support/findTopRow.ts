import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { TestInstance } from 'test-renderer';

function getTopOffset(element: TestInstance | null): number {
  if (element === null) return 0;
  return (StyleSheet.flatten(element.props.style)?.top ?? 0) + getTopOffset(element.parent);
}

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
export async function findTopRow(name: RegExp) {
  const rows = await screen.findAllByRole('button', { name });
  return rows.sort((left, right) => getTopOffset(left) - getTopOffset(right))[0];
}
