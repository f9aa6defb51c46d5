import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import { getFirstName } from '../../utils/text';
import Avatar from '../ui/Avatar';
import Section from '../ui/Section';
import Touchable from '../ui/Touchable';
import Typography from '../ui/Typography';

export default function MembersPreview({ group }) {
  const navigation = useNavigation();
  const showAllAction = { label: 'All members', onPress: () => navigation.push('GroupMembers', { groupId: group.id }) };

  return (
    <Section
      title={group.canSeeMembers ? `Members · ${group.memberCount}` : 'Run by'}
      action={group.canSeeMembers && showAllAction}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.members}
      >
        {group.members.map(({ user, role }) => (
          <Touchable
            key={user.id}
            aria-label={`${user.displayName}, ${role}`}
            onPress={() => navigation.push('UserProfile', { userId: user.id })}
            style={styles.member}
          >
            <Avatar user={user} size={52} />
            <Typography variant="caption" color={colors.secondary} numberOfLines={1}>
              {getFirstName(user.displayName)}
            </Typography>
            {role === 'organiser' && (
              <Typography variant="tab" color={colors.notice} numberOfLines={1}>
                Organiser
              </Typography>
            )}
          </Touchable>
        ))}
      </ScrollView>
      {!group.canSeeMembers && (
        <Typography variant="caption" color={colors.muted}>
          You’ll see the other members once you’re in.
        </Typography>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  members: { paddingHorizontal: spacing.md, gap: spacing.xs },
  member: { width: 62, alignItems: 'center', gap: 2 },
});
