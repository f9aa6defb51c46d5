const MAX_LINK_DEGREES = 0.35;

const getCellKey = (column, row) => `${column},${row}`;
const toCell = ({ lat, lng }) => [Math.floor(lng / MAX_LINK_DEGREES), Math.floor(lat / MAX_LINK_DEGREES)];

function getSquaredDistance(first, second) {
  const lngScale = Math.cos((first.lat * Math.PI) / 180);
  return (first.lat - second.lat) ** 2 + ((first.lng - second.lng) * lngScale) ** 2;
}

function listNeighbours(townsByCell, town) {
  const [column, row] = toCell(town);
  const offsets = [-1, 0, 1];
  return offsets
    .flatMap((dx) => offsets.flatMap((dy) => townsByCell.get(getCellKey(column + dx, row + dy)) ?? []))
    .filter((other) => other !== town && getSquaredDistance(town, other) < MAX_LINK_DEGREES ** 2);
}

/**
 * Index pairs of the relative neighbourhood graph of `towns`: two towns are linked when no third is nearer to both.
 * The preview has no road data, and draws these links in its place.
 */
export function listTownLinks(towns) {
  const nodes = towns.map(({ lat, lng }, index) => ({ lat, lng, index }));
  const townsByCell = new Map();
  for (const node of nodes) {
    const cellKey = getCellKey(...toCell(node));
    townsByCell.set(cellKey, [...(townsByCell.get(cellKey) ?? []), node]);
  }

  return nodes.flatMap((town) => {
    const neighbours = listNeighbours(townsByCell, town);
    const isBetween = (third, other) =>
      Math.max(getSquaredDistance(town, third), getSquaredDistance(third, other)) < getSquaredDistance(town, other);
    return neighbours
      .filter((other) => other.index > town.index && !neighbours.some((third) => isBetween(third, other)))
      .map((other) => [town.index, other.index]);
  });
}
