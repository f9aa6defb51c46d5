import { PortalProvider } from '@gorhom/portal';
import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform, Text } from 'react-native';
import AccessibilityLayer from '../../../components/ui/AccessibilityLayer';
import Overlay from '../../../components/ui/Overlay';
import StackNavigator from '../../../navigation/StackNavigator';

function Scene({ labels, onClose }) {
  return (
    <PortalProvider>
      <AccessibilityLayer>
        <Text>Screen</Text>
        {labels.map((label) => (
          <Overlay key={label} label={label} onClose={onClose}>
            <Text>{label}</Text>
          </Overlay>
        ))}
      </AccessibilityLayer>
    </PortalProvider>
  );
}

function getText(text) {
  return screen.getByText(text, { includeHiddenElements: true });
}

test('hides the screen from screen readers', () => {
  render(<Scene labels={['Sheet']} />);

  expect(getText('Screen')).not.toBeVisible();
  expect(getText('Sheet')).toBeVisible();
});

test('hides the overlay below it from screen readers', () => {
  render(<Scene labels={['Sheet', 'Dialog']} />);

  expect(getText('Sheet')).not.toBeVisible();
  expect(getText('Dialog')).toBeVisible();
});

test('returns the screen to screen readers when it closes', () => {
  render(<Scene labels={['Sheet']} />);

  screen.rerender(<Scene labels={[]} />);

  expect(getText('Screen')).toBeVisible();
});

test('closes on the back button, on Android only', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(<Scene labels={['Sheet']} onClose={onClose} />);

  addEventListener.mock.calls.forEach(([, handleBack]) => handleBack());

  expect(onClose).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});

test('closes when another screen opens above its own', async () => {
  const onClose = jest.fn();
  const navigationRef = createNavigationContainerRef();
  const FirstScreen = () => <Scene labels={['Sheet']} onClose={onClose} />;
  const SecondScreen = () => null;
  const routes = { First: { getComponent: () => FirstScreen }, Second: { getComponent: () => SecondScreen } };
  render(<StackNavigator ref={navigationRef} routes={routes} />);
  await screen.findByText('Sheet');

  await act(async () => navigationRef.navigate('Second'));

  expect(onClose).toHaveBeenCalledTimes(1);
});
