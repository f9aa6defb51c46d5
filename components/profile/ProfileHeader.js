import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../styles/tokens';
import { joinParts } from '../../utils/text';
import Avatar from '../ui/Avatar';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Typography from '../ui/Typography';

export default function ProfileHeader({ user }) {
  return (
    <Row gap="md">
      <View style={styles.ring}>
        <Avatar user={user} size={84} />
      </View>
      <Column isFlexible>
        <Typography variant="title">{user.displayName}</Typography>
        <Typography variant="caption" color={colors.muted}>
          {joinParts(`@${user.handle}`, user.homeAreaName)}
        </Typography>
        {Boolean(user.bio) && <Typography color={colors.secondary}>{user.bio}</Typography>}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 3, borderWidth: 2, borderColor: colors.accent, borderRadius: radii.pill },
});
