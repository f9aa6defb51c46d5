import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/tokens';
import Avatar from './Avatar';

const OVERLAP = 7;

export default function AvatarStack({ users }) {
  return (
    <View style={styles.stack}>
      {users.map((user) => (
        <Avatar key={user.id} user={user} size={26} style={styles.avatar} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', paddingLeft: OVERLAP - 2 },
  avatar: { marginLeft: -OVERLAP, borderWidth: 2, borderColor: colors.card },
});
