import { useState } from 'react';
import RadiusSlider from '../map/RadiusSlider';
import Button from '../ui/Button';
import Chip from '../ui/Chip';
import Sheet from '../ui/Sheet';

function RadiusEditor({ initialRadiusKm, onApply }) {
  const [radiusKm, setRadiusKm] = useState(initialRadiusKm);
  return (
    <>
      <RadiusSlider value={radiusKm} onChange={setRadiusKm} />
      <Button label="Show results" onPress={() => onApply(radiusKm)} />
    </>
  );
}

export default function RadiusChip({ radiusKm, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function applyRadius(nextRadiusKm) {
    setIsOpen(false);
    onChange(nextRadiusKm);
  }

  return (
    <>
      <Chip label={`Within ${radiusKm} km`} icon="map-marker-radius" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="How far?" onClose={() => setIsOpen(false)}>
          <RadiusEditor initialRadiusKm={radiusKm} onApply={applyRadius} />
        </Sheet>
      )}
    </>
  );
}
