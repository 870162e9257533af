import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderView } from '../../test/render-view';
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
  fireEvent.changeText(screen.getByLabelText('Caption', { includeHiddenElements: true }), 'Cabin');

  screen.rerender(<Overlays hasMenu={false} />);

  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Cabin');
});
