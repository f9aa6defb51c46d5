import { GAME_TYPE_DETAILS } from '../../constants/gameTypes';
import { EXPERIENCE_OPTIONS, VISIBILITY_OPTIONS } from '../../constants/sessionOptions';
import { colors, gameTypeColors } from '../../styles/tokens';
import { getOptionLabel } from '../../utils/text';
import Tag from '../ui/Tag';
import { formatInterval } from './sessionLabels';

export default function SessionTags({ session: { gameType, visibility, experienceLevel, intervalWeeks } }) {
  return (
    <>
      <Tag label={GAME_TYPE_DETAILS[gameType].label} color={gameTypeColors[gameType].accent} />
      <Tag label={getOptionLabel(VISIBILITY_OPTIONS, visibility)} />
      {experienceLevel !== 'any' && (
        <Tag label={getOptionLabel(EXPERIENCE_OPTIONS, experienceLevel)} color={colors.heading} />
      )}
      {Boolean(intervalWeeks) && <Tag label={formatInterval(intervalWeeks)} color={colors.link} />}
    </>
  );
}
