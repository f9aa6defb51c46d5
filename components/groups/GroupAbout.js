import { GAME_TYPE_DETAILS } from '../../constants/gameTypes';
import { JOIN_POLICY_OPTIONS } from '../../constants/groupOptions';
import { colors } from '../../styles/tokens';
import { formatCount, getOptionLabel, joinParts } from '../../utils/text';
import Column from '../ui/Column';
import ListRow from '../ui/ListRow';
import Typography from '../ui/Typography';

export default function GroupAbout({ group }) {
  const gameTypesText = joinParts(...group.gameTypes.map((gameType) => GAME_TYPE_DETAILS[gameType].shortLabel));
  const gameNamesText = group.gameNames.join(', ');

  return (
    <Column gap="sm">
      {Boolean(group.description) && <Typography color={colors.secondary}>{group.description}</Typography>}
      <ListRow
        icon="map-marker-radius"
        iconColor={colors.notice}
        title={`Around ${group.areaName}`}
        subtitle={joinParts(
          formatCount(group.memberCount, 'member'),
          getOptionLabel(JOIN_POLICY_OPTIONS, group.joinPolicy),
        )}
      />
      {Boolean(gameTypesText || gameNamesText) && (
        <ListRow icon="dice-multiple" title={gameTypesText || 'Games'} subtitle={gameNamesText} />
      )}
    </Column>
  );
}
