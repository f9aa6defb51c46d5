export const mapColors = {
  land: '#121B36',
  builtUpArea: '#182245',
  park: '#12263A',
  water: '#0B2A4D',
  road: '#1D284A',
  highway: '#28345C',
  boundary: '#2E3A63',
  label: '#7F8FB0',
  majorLabel: '#B8C5D9',
  userPosition: '#3B82F6',
  userPositionHalo: '#3B82F640',
  userPositionBorder: '#FFFFFF',
};

/** The translucent fill and outline of a circle. `color` is `#RRGGBB`. */
export function getAreaColors(color) {
  return { fillColor: `${color}24`, strokeColor: `${color}80` };
}

const HIDDEN = [{ visibility: 'off' }];

/** Google Maps styling rules. Apple Maps has no such rules and uses its own dark appearance. */
export const googleMapStyle = [
  { elementType: 'geometry', stylers: [{ color: mapColors.land }] },
  { elementType: 'labels.icon', stylers: HIDDEN },
  { elementType: 'labels.text.fill', stylers: [{ color: mapColors.label }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: mapColors.land }] },
  { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: mapColors.boundary }] },
  {
    featureType: 'administrative.locality',
    elementType: 'labels.text.fill',
    stylers: [{ color: mapColors.majorLabel }],
  },
  { featureType: 'landscape.man_made', elementType: 'geometry', stylers: [{ color: mapColors.builtUpArea }] },
  { featureType: 'poi', elementType: 'labels', stylers: HIDDEN },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: mapColors.park }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: mapColors.road }] },
  { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: mapColors.highway }] },
  { featureType: 'transit.line', stylers: HIDDEN },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: mapColors.water }] },
];
