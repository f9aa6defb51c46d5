import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../styles/tokens';
import { joinParts } from '../../utils/text';
import Avatar from '../ui/Avatar';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Typography from '../ui/Typography';

const LONG_NAME_LENGTH = 18;
const LONG_BIO_LENGTH = 70;

/** A short bio sits beside the avatar, and a long one below it. */
export default function ProfileHeader({ user }) {
  const bio = Boolean(user.bio) && <Typography color={colors.secondary}>{user.bio}</Typography>;
  const isBioLong = user.bio?.length > LONG_BIO_LENGTH;

  return (
    <Column gap="md">
      <Row gap="md">
        <View style={styles.ring}>
          <Avatar user={user} size={84} />
        </View>
        <Column isFlexible>
          <Typography variant={user.displayName.length > LONG_NAME_LENGTH ? 'heading' : 'title'}>
            {user.displayName}
          </Typography>
          <Typography variant="caption" color={colors.muted}>
            {joinParts(`@${user.handle}`, user.homeAreaName)}
          </Typography>
          {!isBioLong && bio}
        </Column>
      </Row>
      {isBioLong && bio}
    </Column>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 3, borderWidth: 2, borderColor: colors.accent, borderRadius: radii.pill },
});
