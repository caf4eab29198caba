import { render, screen } from '@testing-library/react-native';
import { useFontsReady } from '../theme/fonts';
import Icon from './Icon';

const LeafOnceReady = () => (useFontsReady() ? <Icon name="leaf-outline" size={20} color="green" /> : null);

test('an icon is drawn once the fonts are ready, and screen readers skip it', async () => {
  render(<LeafOnceReady />);

  const glyph = await screen.findByText(/\p{Private_Use}/u, { includeHiddenElements: true });

  expect(glyph).toHaveStyle({ fontFamily: 'ionicons', fontSize: 20, color: 'green' });
  expect(screen.queryByText(/\p{Private_Use}/u)).toBeNull();
});
