/** "1 seat", "2 seats". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatDistance(distanceKm, { isApproximate = false } = {}) {
  if (isApproximate) {
    return `about ${Math.max(1, Math.round(distanceKm))} km`;
  }
  return `${distanceKm < 10 ? distanceKm.toFixed(1) : Math.round(distanceKm)} km`;
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function getFirstName(displayName) {
  return displayName.split(/\s+/)[0];
}

export function getOptionLabel(options, value) {
  return options.find((option) => option.value === value).label;
}

/** "2–4 players", or a falsy value when neither count is known. */
export function formatPlayerRange({ minPlayers, maxPlayers }) {
  if (!maxPlayers) {
    return minPlayers && `${minPlayers}+ players`;
  }
  if (!minPlayers) {
    return `Up to ${formatCount(maxPlayers, 'player')}`;
  }
  return minPlayers === maxPlayers ? formatCount(maxPlayers, 'player') : `${minPlayers}–${maxPlayers} players`;
}
