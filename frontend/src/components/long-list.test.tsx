import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { LongList } from './long-list';

function listOf(names) {
  return <LongList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function findOnLayout(element) {
  return element.props.onLayout ?? findOnLayout(element.parent);
}

it('survives a row that reports its size after it has left the list', async () => {
  render(listOf(['Asha', 'Ravi']));
  const onLayout = findOnLayout(await screen.findByText('Ravi'));
  screen.rerender(listOf(['Asha']));

  const reportLate = () => onLayout({ nativeEvent: { layout: { width: 360, height: 60 } } });

  expect(reportLate).not.toThrow();
});
