import { fireEventAsync, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { renderScreen } from '@/testing/render';
import { Sheet } from './sheet';

test('a question over a sheet can be answered, and on iOS is no second modal', async () => {
  const onClose = jest.fn();
  await renderScreen(<Sheet open dirty title="Note" onClose={onClose} />);
  await fireEventAsync.press(screen.getByLabelText('Close'));
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  await fireEventAsync.press(screen.getByText('Discard'));
  expect(onClose).toHaveBeenCalledTimes(1);
});
