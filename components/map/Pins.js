import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { GAME_TYPE_DETAILS } from '../../constants/gameTypes';
import { colors, gameTypeColors, radii, withOpacity } from '../../styles/tokens';
import Avatar from '../ui/Avatar';
import Icon from '../ui/Icon';
import Typography from '../ui/Typography';

/** Every pin fills this frame, which is also its touch target. */
export const PIN_SIZE = { width: 44, height: 44 };

const TEARDROP_PATH = 'M22 43L10.7 30.3A16.5 16.5 0 1 1 33.3 30.3Z';

export function SessionPin({ gameType }) {
  return (
    <View style={styles.frame}>
      <Svg {...PIN_SIZE} style={StyleSheet.absoluteFill}>
        <Path
          d={TEARDROP_PATH}
          fill={gameTypeColors[gameType].accent}
          stroke={colors.page}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <Icon name={GAME_TYPE_DETAILS[gameType].icon} size={20} color={colors.page} style={styles.sessionGlyph} />
    </View>
  );
}

export function BadgePin({ icon, color }) {
  return (
    <View style={styles.frame}>
      <View style={[styles.badge, { backgroundColor: color }]}>
        <Icon name={icon} size={19} color={colors.page} />
      </View>
    </View>
  );
}

/** Initials only: Android draws a marker once, possibly before a photo has loaded. */
export function PlayerPin({ user }) {
  return (
    <View style={styles.frame}>
      <Avatar user={{ displayName: user.displayName }} size={30} style={styles.player} />
    </View>
  );
}

export function ClusterPin({ pinCount }) {
  return (
    <View style={[styles.frame, styles.halo]}>
      <View style={styles.cluster}>
        <Typography variant="bodyStrong" allowFontScaling={false}>
          {pinCount}
        </Typography>
      </View>
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  frame: { ...PIN_SIZE, ...centred },
  sessionGlyph: { marginBottom: 7 },
  badge: { ...centred, width: 34, height: 34, borderRadius: 11, borderWidth: 2, borderColor: colors.page },
  player: { borderWidth: 2, borderColor: colors.text },
  halo: { borderRadius: radii.pill, backgroundColor: withOpacity(colors.accent, 0.25) },
  cluster: { ...centred, width: 34, height: 34, borderRadius: radii.pill, backgroundColor: colors.selected },
});
