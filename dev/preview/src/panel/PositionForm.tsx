import type { Position } from '@all-one/mobile/src/platform/location';
import type { ReactElement } from 'react';

const FIELDS = [
  { name: 'lat', label: 'Latitude', min: -90, max: 90 },
  { name: 'lng', label: 'Longitude', min: -180, max: 180 },
  { name: 'accuracyMeters', label: 'Accuracy (m)', min: 1, max: 100_000 },
] as const;

interface PositionFormProps {
  position: Position;
  onMove: (position: Position) => void;
}

export function PositionForm({ position, onMove }: PositionFormProps): ReactElement {
  function submitPosition(form: FormData): void {
    onMove({
      lat: Number(form.get('lat')),
      lng: Number(form.get('lng')),
      accuracyMeters: Number(form.get('accuracyMeters')),
    });
  }

  return (
    <form className="row position" action={submitPosition}>
      {FIELDS.map(({ name, label, min, max }) => (
        <label key={name} className="note">
          {label}
          <input
            type="number"
            required
            step="any"
            name={name}
            min={min}
            max={max}
            defaultValue={Number(position[name].toFixed(5))}
          />
        </label>
      ))}
      <button>Move</button>
    </form>
  );
}
