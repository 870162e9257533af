import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { View } from 'react-native';
import { renderView } from '../../test/render-view';
import { ModalLayerHost } from './ModalLayerHost';
import { Overlay } from './Overlay';
import { TextInput } from './TextInput';

function CaptionInput() {
  const [caption, setCaption] = useState('');
  return <TextInput aria-label="Caption" value={caption} onChangeText={setCaption} />;
}

function Overlays({ hasMenu }) {
  return (
    <>
      {hasMenu && (
        <Overlay label="Menu" onClose={jest.fn()}>
          {null}
        </Overlay>
      )}
      <Overlay label="Review" onClose={jest.fn()}>
        <CaptionInput />
      </Overlay>
    </>
  );
}

it('keeps typed text when an earlier overlay closes', () => {
  renderView(<Overlays hasMenu />);
  fireEvent.changeText(screen.getByLabelText('Caption'), 'Cabin');

  screen.rerender(<Overlays hasMenu={false} />);

  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Cabin');
});

it.each([
  [true, 'no-hide-descendants'],
  [false, 'auto'],
])('with isOpen=%s, gives the screen importantForAccessibility=%s', (isOpen, expected) => {
  const overlays = <Overlays hasMenu={false} />;
  renderView(overlays);

  screen.rerender(isOpen ? overlays : <View />);

  const [content] = screen.UNSAFE_getAllByProps({ collapsable: false });
  expect(content.props.importantForAccessibility).toBe(expected);
});

it('exposes only the last of two overlays to a screen reader', () => {
  renderView(<Overlays hasMenu />);

  expect(screen.queryByLabelText('Menu')).toBeNull();
  expect(screen.getByLabelText('Review')).toBeOnTheScreen();
});

it('exposes an overlay that is hosted inside another one', () => {
  renderView(
    <Overlay label="Call" onClose={jest.fn()}>
      <ModalLayerHost>
        <Overlays hasMenu={false} />
      </ModalLayerHost>
    </Overlay>,
  );

  expect(screen.getByLabelText('Review')).toBeOnTheScreen();
});
